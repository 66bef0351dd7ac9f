const INTERVAL_COUNT = 4;
const ROUND_MULTIPLIERS = [1, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns five evenly spaced round values from zero to at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = maxValue > 0 ? maxValue / INTERVAL_COUNT : 1;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = ROUND_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => index * multiplier * magnitude);
}
