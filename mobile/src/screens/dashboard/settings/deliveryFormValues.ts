import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import type { StoreDeliverySettings } from '@nahar/shared/stores/types';
import { formatNumber } from '@nahar/shared/text/numbers';

/** Numbers are held as typed. `deliveryOverrides` has an entry for every governorate, served or not. */
export interface DeliveryFormValues {
  governorates: Governorate[];
  deliveryFeeIqd: string;
  deliveryOverrides: Record<string, { feeIqd: string; days: string }>;
}

function formatOptionalNumber(value: number | null | undefined): string {
  return value == null ? '' : formatNumber(value);
}

export function toDeliveryFormValues(store: StoreDeliverySettings): DeliveryFormValues {
  const overrideEntries = GOVERNORATES.map((governorate) => {
    const { feeIqd, days } = store.deliveryOverrides[governorate] ?? {};
    return [governorate, { feeIqd: formatOptionalNumber(feeIqd), days: formatOptionalNumber(days) }] as const;
  });
  return {
    governorates: store.governorates,
    deliveryFeeIqd: formatNumber(store.deliveryFeeIqd),
    deliveryOverrides: Object.fromEntries(overrideEntries),
  };
}
