import type { Governorate } from '../geography/governorates';
import type { Assumptions } from './assumptions';
import type { Load } from './load';
import { MONTHLY_SUN_HOURS } from './sun-hours';

/** An inverter supplies this multiple of its rating for the seconds that a motor takes to start. */
const INVERTER_SURGE_FACTOR = 2;
/** The highest discharge power of a battery, in watts per Wh of capacity. */
const LITHIUM_C_RATE = 1;
const LEAD_ACID_C_RATE = 0.25;

const SIZE_STEP = 10;
const INVERTER_STEP_WATTS = 100;
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Minimum ratings. A system needs one of the two battery capacities; `leadAcidWh` covers gel too. */
export interface SystemSize {
  arrayWatts: number;
  inverterWatts: number;
  lithiumWh: number;
  leadAcidWh: number;
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step - FLOATING_POINT_TOLERANCE) * step;
}

function addPercent(value: number, percent: number): number {
  return value * (1 + percent / 100);
}

/** Returns the energy that the array must deliver each day: the load, its margin and the battery's losses. */
export function calculateRequiredWh({ dayWh, nightWh }: Load, assumptions: Assumptions): number {
  const rechargeWh = nightWh / (assumptions.batteryEfficiencyPercent / 100);
  return addPercent(dayWh + rechargeWh, assumptions.loadMarginPercent);
}

/** The battery stores the night's energy, and carries the peak load alone when a cloud passes. */
function calculateBatteryWh(
  load: Load,
  assumptions: Assumptions,
  dischargePercent: number,
  cRate: number,
): number {
  const capacityForEnergyWh =
    addPercent(load.nightWh, assumptions.loadMarginPercent) / (dischargePercent / 100);
  const capacityForPowerWh = load.peakWatts / cRate;
  const efficiency = assumptions.batteryEfficiencyPercent / 100;
  return roundUp(Math.max(capacityForEnergyWh, capacityForPowerWh) / efficiency, SIZE_STEP);
}

export function calculateSystemSize(load: Load, sunHours: number, assumptions: Assumptions): SystemSize {
  const dailyWhPerWatt = sunHours * (assumptions.performancePercent / 100);
  const arrayWatts = roundUp(calculateRequiredWh(load, assumptions) / dailyWhPerWatt, SIZE_STEP);
  const inverterWatts = Math.max(
    addPercent(load.peakWatts, assumptions.inverterMarginPercent),
    load.surgeWatts / INVERTER_SURGE_FACTOR,
    arrayWatts / addPercent(1, assumptions.arrayOversizePercent),
  );
  return {
    arrayWatts,
    inverterWatts: roundUp(inverterWatts, INVERTER_STEP_WATTS),
    lithiumWh: calculateBatteryWh(load, assumptions, assumptions.lithiumDischargePercent, LITHIUM_C_RATE),
    leadAcidWh: calculateBatteryWh(load, assumptions, assumptions.leadAcidDischargePercent, LEAD_ACID_C_RATE),
  };
}

/** Returns the array's output on an average day of each month, January to December. */
export function calculateMonthlyOutputWh(
  arrayWatts: number,
  governorate: Governorate,
  { performancePercent }: Assumptions,
): number[] {
  return MONTHLY_SUN_HOURS[governorate].map((sunHours) => arrayWatts * sunHours * (performancePercent / 100));
}

/** Returns the share of `requiredWh` that `outputWh` covers, in whole percent rounded down. */
export function calculateCoveragePercent(outputWh: number, requiredWh: number): number {
  return Math.floor((outputWh / requiredWh) * 100 + FLOATING_POINT_TOLERANCE);
}
