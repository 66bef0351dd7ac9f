import { GOVERNORATES } from '@nahar/shared/geography/governorates';
import { getDeliveryTerms } from '@nahar/shared/stores/delivery';
import type { Store } from '@nahar/shared/stores/types';
import { CollapsibleSection, SpecRows, Text } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useDeliveryText } from '../../hooks/useDeliveryText';

export function StoreTerms({ store }: { store: Store }) {
  const t = useCatalogueText();
  const format = useFormat();
  const { formatTerms } = useDeliveryText();
  const deliveryRows = GOVERNORATES.flatMap((governorate) => {
    const terms = getDeliveryTerms(store, governorate);
    return terms ? [{ label: format.governorate(governorate), value: formatTerms(terms) }] : [];
  });

  return (
    <>
      <CollapsibleSection title={t('store.policy')}>
        <Text variant="small" tone="secondary" userText selectable>
          {store.policy || t('store.noPolicy')}
        </Text>
      </CollapsibleSection>
      <CollapsibleSection title={t('store.governorates')}>
        <SpecRows rows={deliveryRows} />
      </CollapsibleSection>
    </>
  );
}
