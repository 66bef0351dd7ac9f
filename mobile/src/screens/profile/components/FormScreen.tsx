import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Screen } from '../../../components';
import { FormSubmitButton } from '../../../components/forms';
import { useCommonText } from '../../../i18n';
import { DiscardGuard } from '../../../navigation/DiscardGuard';

/** A screen for the enclosing Formik form, with Save pinned at the bottom. */
export function FormScreen({ title, children }: { title: string; children: ReactNode }) {
  const common = useCommonText();
  const { dirty, isSubmitting } = useFormikContext();
  return (
    <Screen title={title} footer={<FormSubmitButton label={common('save')} />}>
      {children}
      <DiscardGuard hasChanges={dirty && !isSubmitting} />
    </Screen>
  );
}
