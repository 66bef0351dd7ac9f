import { formatPhoneForInput } from '@nahar/shared/phone/format-phone';
import { storeApplicationSchema } from '@nahar/shared/stores/schemas';
import type { Store } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { formatNumber } from '@nahar/shared/text/numbers';
import { Formik, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { useApplyForStoreMutation, useResubmitApplicationMutation } from '../../../api/storesApi';
import { Banner, Screen } from '../../../components';
import {
  FormGovernorateMultiSelect,
  FormSubmitButton,
  FormTextField,
  useSubmitErrorHandler,
} from '../../../components/forms';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useStoreApplicationText } from '../../../i18n/storeApplication';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { DiscardGuard } from '../../../navigation/DiscardGuard';
import { FormPhotoField } from '../../photos/FormPhotoField';
import { ApplicationSteps } from './ApplicationSteps';
import { WithdrawButton } from './WithdrawButton';

/** A new application, or the correction of `rejectedStore`. */
export function ApplicationForm({ rejectedStore }: { rejectedStore?: Store }) {
  const t = useStoreApplicationText();
  const settingsText = useStoreSettingsText();
  const user = useCurrentUser();
  const handleSubmitError = useSubmitErrorHandler();
  const [applyForStore, application] = useApplyForStoreMutation();
  const [resubmitApplication, resubmission] = useResubmitApplicationMutation();
  const [isUploading, setIsUploading] = useState(false);
  // The form stays on screen after a successful submit, until the refetched store replaces it.
  const isSent = application.isSuccess || resubmission.isSuccess;

  const initialValues = {
    name: rejectedStore?.name ?? '',
    licencePhotoUrl: rejectedStore?.licencePhotoUrl ?? null,
    contactPhone: formatPhoneForInput(rejectedStore?.contactPhone ?? user?.phone ?? ''),
    governorates: rejectedStore?.governorates ?? (user?.governorate ? [user.governorate] : []),
    deliveryFeeIqd: rejectedStore ? formatNumber(rejectedStore.deliveryFeeIqd) : '',
  };

  async function sendApplication(values: typeof initialValues, helpers: FormikHelpers<typeof initialValues>) {
    const input = storeApplicationSchema.cast(values);
    const { error } = await (rejectedStore
      ? resubmitApplication({ ...input, storeId: rejectedStore.id })
      : applyForStore(input));
    if (error) handleSubmitError(error, helpers);
  }

  const submitButton = (
    <FormSubmitButton
      label={t(rejectedStore ? 'resubmit' : 'submit')}
      disabled={isUploading}
      loading={isSent}
    />
  );
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={storeApplicationSchema}
      onSubmit={sendApplication}
    >
      {({ dirty }) => (
        <Screen title={t('title')} subtitle={t('subtitle')} footer={submitButton}>
          {rejectedStore ? (
            <Banner
              tone="error"
              title={t('rejected')}
              message={isolateText(rejectedStore.statusReason ?? '')}
            />
          ) : (
            <ApplicationSteps completedCount={0} />
          )}
          <FormTextField name="name" label={settingsText('fields.name')} hint={t('nameHint')} />
          <FormPhotoField
            name="licencePhotoUrl"
            kind="licence"
            shape="wide"
            label={t('licence')}
            hint={t('licenceHint')}
            onPendingChange={setIsUploading}
          />
          <FormTextField
            name="contactPhone"
            kind="phone"
            label={settingsText('fields.contactPhone')}
            hint={settingsText('fields.contactPhoneHint')}
          />
          <FormGovernorateMultiSelect name="governorates" label={settingsText('fields.governorates')} />
          <FormTextField
            name="deliveryFeeIqd"
            kind="money"
            label={settingsText('fields.deliveryFee')}
            hint={settingsText('fields.deliveryFeeHint')}
          />
          {rejectedStore && <WithdrawButton store={rejectedStore} />}
          <DiscardGuard hasChanges={(dirty || isUploading) && !isSent} />
        </Screen>
      )}
    </Formik>
  );
}
