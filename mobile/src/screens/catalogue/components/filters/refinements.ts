import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { getWattBands, isWithinWattRange, type WattBand } from '@nahar/shared/catalogue/watt-bands';

/** Removes the filters that lose their meaning when the category changes. */
export const NO_CATEGORY_REFINEMENTS = {
  batteryType: undefined,
  minWatts: undefined,
  maxWatts: undefined,
  brand: undefined,
} satisfies ProductFilters;

/** Removes every filter except the search text, the category, the store and the sort. */
export const NO_REFINEMENTS = {
  ...NO_CATEGORY_REFINEMENTS,
  governorate: undefined,
  verified: undefined,
  inStock: undefined,
  onOffer: undefined,
  minPrice: undefined,
  maxPrice: undefined,
} satisfies ProductFilters;

export function hasRefinements(filters: ProductFilters): boolean {
  return Object.keys(filters).some((name) => name in NO_REFINEMENTS);
}

export function sumCounts(counts: Partial<Record<string, number>>): number {
  return Object.values(counts).reduce<number>((sum, count = 0) => sum + count, 0);
}

export function getExactWatts({ minWatts, maxWatts }: ProductFilters): number | undefined {
  return minWatts === maxWatts ? minWatts : undefined;
}

/** Returns the band that the watt filter equals, or that contains its exact wattage. */
export function findSelectedBand(filters: ProductFilters): WattBand | undefined {
  const exactWatts = getExactWatts(filters);
  return getWattBands(filters.category).find((band) =>
    exactWatts === undefined
      ? band.minWatts === filters.minWatts && band.maxWatts === filters.maxWatts
      : isWithinWattRange(exactWatts, band),
  );
}
