import type { StoreSettingsInput } from '@nahar/shared/stores/schemas';
import type { Store } from '@nahar/shared/stores/types';
import type { Schema } from '@nahar/shared/validation/yup';
import { Formik, type FormikHelpers, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useGetOwnedStoreQuery, useUpdateStoreSettingsMutation } from '../../../../api/storesApi';
import { AsyncContent, Screen, showToast } from '../../../../components';
import { FormSubmitButton, useSubmitErrorHandler } from '../../../../components/forms';
import { useCommonText } from '../../../../i18n';
import { DiscardGuard } from '../../../../navigation/DiscardGuard';
import { useDashboardNavigation } from '../../navigation';
import { useDashboardStore } from '../../useDashboardStore';

interface SettingsFormProps {
  title: string;
  schema: Schema<StoreSettingsInput>;
  getInitialValues: (store: Store) => FormikValues;
  /** Holds Save until a picked photo has been uploaded. */
  isUploading?: boolean;
  children: ReactNode;
}

/** A screen that loads the store, edits the settings in `schema`, and closes once they are saved. */
export function SettingsForm({
  title,
  schema,
  getInitialValues,
  isUploading = false,
  children,
}: SettingsFormProps) {
  const common = useCommonText();
  const navigation = useDashboardNavigation();
  const handleSubmitError = useSubmitErrorHandler();
  const { storeId, store } = useDashboardStore();
  const query = useGetOwnedStoreQuery(storeId);
  const [updateSettings] = useUpdateStoreSettingsMutation();

  async function saveSettings(values: FormikValues, helpers: FormikHelpers<FormikValues>) {
    const { error } = await updateSettings({ ...schema.cast(values), storeId });
    if (error) return handleSubmitError(error, helpers);
    showToast({ tone: 'success', message: common('saved') });
    navigation.goBack();
  }

  if (!query.data) {
    return (
      <Screen title={title} subtitle={store.name}>
        <AsyncContent query={query}>{() => null}</AsyncContent>
      </Screen>
    );
  }

  const saveButton = <FormSubmitButton label={common('save')} disabled={isUploading} />;
  return (
    <Formik initialValues={getInitialValues(query.data)} validationSchema={schema} onSubmit={saveSettings}>
      {({ dirty, isSubmitting }) => (
        <Screen title={title} subtitle={store.name} footer={saveButton}>
          {children}
          <DiscardGuard hasChanges={(dirty || isUploading) && !isSubmitting} />
        </Screen>
      )}
    </Formik>
  );
}
