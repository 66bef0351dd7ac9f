import { getUnitPriceDivisor } from './capacity';
import type { SpecifiedProduct } from './spec-values';
import type { Category, Product } from './types';

export interface PriceRange {
  minIqd: number;
  maxIqd: number;
}

export interface PriceWarning extends PriceRange {
  field: 'priceIqd' | 'offerPriceIqd';
  direction: 'low' | 'high';
}

type CheckedProduct = Pick<Product, 'category' | 'priceIqd'> &
  Partial<SpecifiedProduct & Pick<Product, 'offerPriceIqd' | 'saleUnit'>>;

/** The ranges are wide on purpose: they catch a price in dollars or one with three zeros too few or too many. */
const ITEM_PRICE_RANGES: Record<Category, PriceRange> = {
  panel: { minIqd: 5000, maxIqd: 2_000_000 },
  battery: { minIqd: 10_000, maxIqd: 50_000_000 },
  inverter: { minIqd: 25_000, maxIqd: 50_000_000 },
  controller: { minIqd: 5000, maxIqd: 5_000_000 },
  cable: { minIqd: 500, maxIqd: 1_500_000 },
  accessory: { minIqd: 500, maxIqd: 5_000_000 },
};

/** Per watt, or per kWh for batteries. */
const UNIT_PRICE_RANGES: Partial<Record<Category, PriceRange>> = {
  panel: { minIqd: 50, maxIqd: 2000 },
  battery: { minIqd: 20_000, maxIqd: 2_000_000 },
  inverter: { minIqd: 15, maxIqd: 2000 },
};

function getPlausibleRange({
  category,
  watts = null,
  capacityAh = null,
  specs = {},
}: CheckedProduct): PriceRange {
  const unitRange = UNIT_PRICE_RANGES[category];
  const divisor = getUnitPriceDivisor({ category, watts, capacityAh, specs, batteryType: null });
  if (!unitRange || !divisor) return ITEM_PRICE_RANGES[category];
  return { minIqd: Math.round(unitRange.minIqd * divisor), maxIqd: Math.round(unitRange.maxIqd * divisor) };
}

/** Returns the first price that is far outside the category's range, or null. A set or a roll has no upper bound. */
export function findImplausiblePrice(product: CheckedProduct): PriceWarning | null {
  const range = getPlausibleRange(product);
  const isBulkUnit = product.saleUnit === 'set' || product.saleUnit === 'roll';
  if (product.priceIqd < range.minIqd) return { ...range, field: 'priceIqd', direction: 'low' };
  if (product.priceIqd > range.maxIqd && !isBulkUnit)
    return { ...range, field: 'priceIqd', direction: 'high' };
  if ((product.offerPriceIqd ?? Infinity) < range.minIqd)
    return { ...range, field: 'offerPriceIqd', direction: 'low' };
  return null;
}
