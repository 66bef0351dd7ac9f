import { storePolicySchema } from '@nahar/shared/stores/schemas';
import { Banner } from '../../../components';
import { FormTextField } from '../../../components/forms';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { SettingsForm } from './components/SettingsForm';

export function StorePolicyScreen() {
  const t = useStoreSettingsText();
  return (
    <SettingsForm
      title={t('policy.title')}
      schema={storePolicySchema}
      getInitialValues={({ policy }) => ({ policy })}
    >
      <Banner icon="shield-check-outline" message={t('policy.guidance')} />
      <FormTextField name="policy" multiline numberOfLines={10} label={t('policy.label')} />
    </SettingsForm>
  );
}
