import type { Governorate } from '@nahar/shared/geography/governorates';
import { calculateAmpereLoad, calculateApplianceLoad, type Load } from '@nahar/shared/planner/load';
import { ampereUsageSchema } from '@nahar/shared/planner/schemas';
import {
  calculateCoveragePercent,
  calculateMonthlyOutputWh,
  calculateRequiredWh,
  calculateSystemSize,
  type SystemSize,
} from '@nahar/shared/planner/sizing';
import { getDesignSunHours } from '@nahar/shared/planner/sun-hours';
import type { PlannerInput } from '../../store/plannerSlice';

interface Demand {
  load: Load;
  /** The hours a day that have a load. Null for appliances, which each have their own hours. */
  poweredHours: number | null;
}

export interface Plan extends Demand {
  governorate: Governorate;
  size: SystemSize;
  requiredWh: number;
  months: { monthIndex: number; outputWh: number; coveragePercent: number }[];
}

/** Returns null while a field is invalid. */
export function calculateDemand({ mode, usage, appliances, assumptions }: PlannerInput): Demand | null {
  if (mode === 'appliances') return { load: calculateApplianceLoad(appliances), poweredHours: null };
  if (!ampereUsageSchema.isValidSync(usage)) return null;
  const ampereUsage = ampereUsageSchema.cast(usage);
  const load = calculateAmpereLoad(ampereUsage, assumptions.acVolts);
  const dayHours = load.dayWh > 0 ? ampereUsage.dayHours : 0;
  const nightHours = load.nightWh > 0 ? ampereUsage.nightHours : 0;
  return { load, poweredHours: dayHours + nightHours };
}

/** Returns null for a demand of less than 1 Wh a day. */
export function createPlan(
  demand: Demand,
  governorate: Governorate,
  { basis, assumptions }: PlannerInput,
): Plan | null {
  const requiredWh = calculateRequiredWh(demand.load, assumptions);
  if (requiredWh < 1) return null;
  const size = calculateSystemSize(demand.load, getDesignSunHours(governorate, basis), assumptions);
  const months = calculateMonthlyOutputWh(size.arrayWatts, governorate, assumptions).map(
    (outputWh, monthIndex) => ({
      monthIndex,
      outputWh,
      coveragePercent: calculateCoveragePercent(outputWh, requiredWh),
    }),
  );
  return { ...demand, governorate, size, requiredWh, months };
}
