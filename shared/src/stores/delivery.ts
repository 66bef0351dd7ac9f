import type { Governorate } from '../geography/governorates';
import type { DeliveryTerms, StoreDeliverySettings } from './types';

/** Returns the store's fee and days for a governorate, or null when it does not deliver there. */
export function getDeliveryTerms(
  store: StoreDeliverySettings,
  governorate: Governorate | null | undefined,
): DeliveryTerms | null {
  if (!governorate) return { feeIqd: store.deliveryFeeIqd, days: null };
  if (!store.governorates.includes(governorate)) return null;
  const override = store.deliveryOverrides[governorate];
  return { feeIqd: override?.feeIqd ?? store.deliveryFeeIqd, days: override?.days ?? null };
}
