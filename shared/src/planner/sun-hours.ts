// Solar data from the NASA Langley Research Center POWER Project.
import type { Governorate } from '../geography/governorates';

export type SizingBasis = 'year' | 'winter';

const DAYS_PER_MONTH = [31, 28.25, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const DAYS_PER_YEAR = 365.25;

/** Peak sun hours (kWh/m² a day on a horizontal plane) at each capital, January to December. */
export const MONTHLY_SUN_HOURS: Record<Governorate, readonly number[]> = {
  baghdad: [3.01, 3.9, 5.15, 6.03, 7.04, 8.01, 7.61, 7.05, 6.04, 4.43, 3.34, 2.73],
  basra: [3.44, 4.39, 5.59, 6.2, 7.12, 8.05, 7.66, 7.18, 6.32, 4.87, 3.67, 3.19],
  nineveh: [2.37, 3.25, 4.48, 5.58, 6.93, 8.16, 7.86, 7.09, 5.9, 4.14, 2.94, 2.19],
  erbil: [2.26, 3.06, 4.25, 5.46, 6.81, 8.25, 7.93, 7.22, 6.02, 4.12, 2.86, 2.16],
  sulaymaniyah: [2.45, 3.23, 4.51, 5.53, 6.83, 8.23, 7.87, 7.22, 6.06, 4.26, 3.02, 2.35],
  kirkuk: [2.62, 3.5, 4.78, 5.75, 6.96, 8.19, 7.81, 7.15, 6.02, 4.3, 3.13, 2.43],
  duhok: [2.44, 3.31, 4.62, 5.65, 6.96, 8.18, 7.94, 7.2, 6, 4.22, 3, 2.22],
  saladin: [2.91, 3.86, 5.16, 6.08, 7.2, 8.14, 7.79, 7.13, 6.03, 4.41, 3.29, 2.62],
  diyala: [3.01, 3.9, 5.15, 6.03, 7.04, 8.01, 7.61, 7.05, 6.04, 4.43, 3.34, 2.73],
  anbar: [3.04, 3.98, 5.27, 6.14, 7.14, 7.98, 7.64, 7.05, 5.98, 4.42, 3.33, 2.75],
  karbala: [3.17, 4.13, 5.32, 6.14, 7.06, 7.98, 7.6, 7.07, 6.09, 4.54, 3.44, 2.91],
  najaf: [3.17, 4.13, 5.32, 6.14, 7.06, 7.98, 7.6, 7.07, 6.09, 4.54, 3.44, 2.91],
  babil: [3.17, 4.13, 5.32, 6.14, 7.06, 7.98, 7.6, 7.07, 6.09, 4.54, 3.44, 2.91],
  wasit: [3.14, 4.07, 5.33, 6.12, 7.07, 8.06, 7.69, 7.15, 6.16, 4.56, 3.44, 2.88],
  qadisiyah: [3.39, 4.36, 5.53, 6.31, 7.11, 8, 7.69, 7.15, 6.18, 4.68, 3.55, 3.1],
  muthanna: [3.27, 4.21, 5.39, 6.11, 6.94, 7.91, 7.62, 7.1, 6.15, 4.63, 3.5, 2.99],
  dhi_qar: [3.26, 4.2, 5.39, 6.07, 6.97, 7.98, 7.59, 7.11, 6.21, 4.67, 3.51, 2.98],
  maysan: [3.17, 4.14, 5.27, 5.93, 6.91, 7.96, 7.55, 7.07, 6.17, 4.65, 3.47, 2.92],
};

/** The mean of the months, weighted by their days. */
export function getYearlySunHours(governorate: Governorate): number {
  const yearTotal = MONTHLY_SUN_HOURS[governorate].reduce(
    (total, sunHours, monthIndex) => total + sunHours * (DAYS_PER_MONTH[monthIndex] ?? 0),
    0,
  );
  return yearTotal / DAYS_PER_YEAR;
}

/** Returns the sun hours that the array is sized on: the yearly mean, or the weakest month. */
export function getDesignSunHours(governorate: Governorate, basis: SizingBasis): number {
  return basis === 'year' ? getYearlySunHours(governorate) : Math.min(...MONTHLY_SUN_HOURS[governorate]);
}
