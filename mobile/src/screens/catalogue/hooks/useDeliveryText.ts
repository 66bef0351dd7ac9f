import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import type { DeliveryTerms } from '@nahar/shared/stores/types';
import { useFormat } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';

export function useDeliveryText() {
  const t = useCatalogueText();
  const format = useFormat();

  function formatTerms({ feeIqd, days }: DeliveryTerms): string {
    const fee = feeIqd === 0 ? t('delivery.free') : format.iqd(feeIqd);
    return days === null ? fee : `${fee} · ${t('delivery.withinDays', { count: days })}`;
  }

  /** Null terms mean that the store does not deliver to `governorate`. */
  function describeDelivery(
    terms: DeliveryTerms | null,
    governorate: Governorate | null | undefined,
  ): string {
    const governorateName = governorate ? format.governorate(governorate) : '';
    if (!terms) return t('delivery.notServed', { governorate: governorateName });
    const params = { governorate: governorateName, terms: formatTerms(terms) };
    return t(governorate ? 'delivery.toGovernorate' : 'delivery.usual', params);
  }

  function describeCoverage(governorates: Governorate[]): string {
    if (governorates.length === GOVERNORATES.length) return t('home.anywhere');
    if (governorates.length <= 2) return format.list(governorates.map(format.governorate));
    return t('stores.governorates', { count: governorates.length });
  }

  return { formatTerms, describeDelivery, describeCoverage };
}
