import { profileSchema } from '@nahar/shared/accounts/schemas';
import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { useUpdateUserMutation } from '../../../api/accountApi';
import { FormGovernorateSelect, FormTextField, useSubmitErrorHandler } from '../../../components/forms';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useAuthText } from '../../../i18n/auth';
import { useAppSelector } from '../../../store/hooks';
import { selectGovernorate } from '../../../store/preferencesSlice';

/** Saves the user's name and governorate. `children` holds `ProfileFields` and a submit button. */
export function ProfileForm({ onSaved, children }: { onSaved?: () => void; children: ReactNode }) {
  const user = useCurrentUser();
  const preferredGovernorate = useAppSelector(selectGovernorate);
  const [updateUser] = useUpdateUserMutation();
  const handleSubmitError = useSubmitErrorHandler();

  return (
    <Formik
      initialValues={{ name: user?.name ?? '', governorate: user?.governorate ?? preferredGovernorate ?? '' }}
      validationSchema={profileSchema}
      onSubmit={async (values, helpers) => {
        const { error } = await updateUser(profileSchema.cast(values));
        if (error) handleSubmitError(error, helpers);
        else onSaved?.();
      }}
    >
      {children}
    </Formik>
  );
}

export function ProfileFields() {
  const t = useAuthText();
  return (
    <>
      <FormTextField name="name" label={t('name')} hint={t('nameHint')} autoComplete="name" />
      <FormGovernorateSelect name="governorate" />
    </>
  );
}
