import type { Language } from '../language';
import { formatIqd } from '../money/iqd';
import { UNIT_LABELS } from './labels';
import { getEffectivePrice, type PricedProduct } from './price';
import { formatSpecValue, getBatteryKwh, getSpecValue, type SpecifiedProduct } from './spec-values';
import type { SpecKey } from './specs';
import type { Category } from './types';

/** The keys of `specs` that a product card carries. */
export const CARD_SPEC_KEYS: SpecKey[] = ['volts', 'kwh', 'amps', 'crossSection'];

const CAPACITY_SPEC_KEYS: Partial<Record<Category, SpecKey>> = {
  panel: 'watts',
  battery: 'capacityAh',
  inverter: 'watts',
  controller: 'amps',
  cable: 'crossSection',
};

/** Returns the tag on a product's picture. Lithium batteries are sold by kWh, and the others by Ah. */
export function formatCapacityTag(product: SpecifiedProduct, language: Language): string | null {
  const isSoldByKwh = product.batteryType === 'lithium' && getBatteryKwh(product) !== null;
  const key = isSoldByKwh ? 'kwh' : CAPACITY_SPEC_KEYS[product.category];
  if (!key) return null;
  const value = getSpecValue(product, key);
  return value === null ? null : formatSpecValue(key, value, language);
}

/** Returns the divisor of the unit price: kWh for a battery, watts for a panel or an inverter. */
export function getUnitPriceDivisor(product: SpecifiedProduct): number | null {
  return product.category === 'battery' ? getBatteryKwh(product) : product.watts;
}

/** Returns the effective price per watt or per kWh, unrounded. */
export function getUnitPrice(product: SpecifiedProduct & PricedProduct): number | null {
  const divisor = getUnitPriceDivisor(product);
  return divisor ? getEffectivePrice(product) / divisor : null;
}

export function formatUnitPrice(
  product: SpecifiedProduct & PricedProduct,
  language: Language,
): string | null {
  const unitPrice = getUnitPrice(product);
  if (unitPrice === null) return null;
  const unit = product.category === 'battery' ? UNIT_LABELS.kilowattHour : UNIT_LABELS.watt;
  return `${formatIqd(Math.round(unitPrice), language)}/${unit[language]}`;
}
