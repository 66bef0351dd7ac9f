import { STAR_VALUES, type RatingSummary } from './types';

export function summarizeRatings(groups: readonly { stars: number; count: number }[]): RatingSummary {
  const starCounts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  let ratingCount = 0;
  let starTotal = 0;
  for (const stars of STAR_VALUES) {
    const count = groups.find((group) => group.stars === stars)?.count ?? 0;
    starCounts[stars] = count;
    ratingCount += count;
    starTotal += stars * count;
  }
  return { ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount, ratingCount, starCounts };
}
