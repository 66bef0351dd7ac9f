import { storeDeliverySchema } from '@nahar/shared/stores/schemas';
import { FormGovernorateMultiSelect, FormTextField } from '../../../components/forms';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { DeliveryOverrideFields } from './components/DeliveryOverrideFields';
import { SettingsForm } from './components/SettingsForm';
import { toDeliveryFormValues } from './deliveryFormValues';

export function StoreDeliveryScreen() {
  const t = useStoreSettingsText();
  return (
    <SettingsForm
      title={t('delivery.title')}
      schema={storeDeliverySchema}
      getInitialValues={toDeliveryFormValues}
    >
      <FormTextField
        name="deliveryFeeIqd"
        kind="money"
        label={t('fields.deliveryFee')}
        hint={t('fields.deliveryFeeHint')}
      />
      <FormGovernorateMultiSelect name="governorates" label={t('fields.governorates')} />
      <DeliveryOverrideFields />
    </SettingsForm>
  );
}
