import type { Category } from './types';

/** Bounds are inclusive, and are passed to `GET /products` as they are. The last band has no upper bound. */
export interface WattBand {
  key: string;
  minWatts: number;
  maxWatts?: number;
}

function createBands(lowerBounds: number[]): WattBand[] {
  return lowerBounds.map((minWatts, index) => {
    const nextLowerBound = lowerBounds[index + 1];
    if (nextLowerBound === undefined) return { key: `${minWatts}+`, minWatts };
    return { key: `${minWatts}-${nextLowerBound - 1}`, minWatts, maxWatts: nextLowerBound - 1 };
  });
}

const WATT_BANDS: Partial<Record<Category, WattBand[]>> = {
  panel: createBands([1, 400, 550, 651]),
  inverter: createBands([1, 4000, 7000, 12_000]),
};

export function getWattBands(category: Category | undefined): WattBand[] {
  return (category && WATT_BANDS[category]) ?? [];
}

export function isWithinWattRange(watts: number, range: { minWatts?: number; maxWatts?: number }): boolean {
  return watts >= (range.minWatts ?? 0) && watts <= (range.maxWatts ?? Infinity);
}
