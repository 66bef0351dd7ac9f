import { APPLIANCE_PROFILES, type Appliance } from './appliances';

/** One day's demand at the sockets. */
export interface Load {
  dayWh: number;
  nightWh: number;
  peakWatts: number;
  /** The peak while the hardest motor starts. */
  surgeWatts: number;
}

export interface AmpereUsage {
  dayAmps: number;
  dayHours: number;
  nightAmps: number;
  nightHours: number;
}

export function calculateAmpereLoad(usage: AmpereUsage, acVolts: number): Load {
  const dayWatts = usage.dayHours > 0 ? usage.dayAmps * acVolts : 0;
  const nightWatts = usage.nightHours > 0 ? usage.nightAmps * acVolts : 0;
  const peakWatts = Math.max(dayWatts, nightWatts);
  return {
    dayWh: dayWatts * usage.dayHours,
    nightWh: nightWatts * usage.nightHours,
    peakWatts,
    surgeWatts: peakWatts,
  };
}

/** Assumes that the period's appliances can all run at once, and that motors start one at a time. */
function calculatePeriodLoad(appliances: Appliance[], period: 'dayHours' | 'nightHours') {
  let energyWh = 0;
  let peakWatts = 0;
  let extraStartingWatts = 0;
  for (const { kind, qty, watts, [period]: hours } of appliances) {
    if (hours === 0) continue;
    const { surgeFactor, dutyCycle } = APPLIANCE_PROFILES[kind];
    energyWh += qty * watts * hours * dutyCycle;
    peakWatts += qty * watts;
    extraStartingWatts = Math.max(extraStartingWatts, watts * (surgeFactor - 1));
  }
  return { energyWh, peakWatts, surgeWatts: peakWatts + extraStartingWatts };
}

export function calculateApplianceLoad(appliances: Appliance[]): Load {
  const day = calculatePeriodLoad(appliances, 'dayHours');
  const night = calculatePeriodLoad(appliances, 'nightHours');
  return {
    dayWh: day.energyWh,
    nightWh: night.energyWh,
    peakWatts: Math.max(day.peakWatts, night.peakWatts),
    surgeWatts: Math.max(day.surgeWatts, night.surgeWatts),
  };
}
