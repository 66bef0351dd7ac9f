export const MAX_APPLIANCE_COUNT = 20;
export const MAX_APPLIANCE_QTY = 50;

interface ApplianceProfile {
  watts: number;
  dayHours: number;
  nightHours: number;
  /** Starting power as a multiple of `watts`. */
  surgeFactor: number;
  /** The share of its hours in which a thermostat lets it draw power. */
  dutyCycle: number;
}

/** Typical values for an Iraqi summer. The user can change the watts and the hours. */
export const APPLIANCE_PROFILES = {
  inverterAirConditioner: { watts: 1200, dayHours: 6, nightHours: 6, surgeFactor: 1.5, dutyCycle: 1 },
  airConditioner: { watts: 2200, dayHours: 6, nightHours: 6, surgeFactor: 5, dutyCycle: 1 },
  airCooler: { watts: 300, dayHours: 8, nightHours: 8, surgeFactor: 3, dutyCycle: 1 },
  fan: { watts: 75, dayHours: 8, nightHours: 10, surgeFactor: 1, dutyCycle: 1 },
  fridge: { watts: 150, dayHours: 8, nightHours: 16, surgeFactor: 5, dutyCycle: 0.5 },
  freezer: { watts: 200, dayHours: 8, nightHours: 16, surgeFactor: 5, dutyCycle: 0.5 },
  light: { watts: 15, dayHours: 2, nightHours: 6, surgeFactor: 1, dutyCycle: 1 },
  television: { watts: 100, dayHours: 3, nightHours: 4, surgeFactor: 1, dutyCycle: 1 },
  router: { watts: 15, dayHours: 8, nightHours: 16, surgeFactor: 1, dutyCycle: 1 },
  waterPump: { watts: 370, dayHours: 1, nightHours: 0, surgeFactor: 4, dutyCycle: 1 },
  washingMachine: { watts: 500, dayHours: 1, nightHours: 0, surgeFactor: 3, dutyCycle: 1 },
  waterHeater: { watts: 2000, dayHours: 2, nightHours: 0, surgeFactor: 1, dutyCycle: 1 },
  other: { watts: 100, dayHours: 2, nightHours: 2, surgeFactor: 1, dutyCycle: 1 },
} satisfies Record<string, ApplianceProfile>;

export type ApplianceKind = keyof typeof APPLIANCE_PROFILES;

export const APPLIANCE_KINDS = Object.keys(APPLIANCE_PROFILES) as ApplianceKind[];

export interface Appliance {
  kind: ApplianceKind;
  qty: number;
  watts: number;
  dayHours: number;
  nightHours: number;
}

export function createAppliance(kind: ApplianceKind): Appliance {
  const { watts, dayHours, nightHours } = APPLIANCE_PROFILES[kind];
  return { kind, qty: 1, watts, dayHours, nightHours };
}

/** Adds one unit: to the row that still has the typical values of `kind`, or else as a new row. */
export function addAppliance(appliances: Appliance[], kind: ApplianceKind): Appliance[] {
  const added = createAppliance(kind);
  const matchKeys = ['kind', 'watts', 'dayHours', 'nightHours'] as const;
  const match = appliances.find(
    (row) => row.qty < MAX_APPLIANCE_QTY && matchKeys.every((key) => row[key] === added[key]),
  );
  if (!match) return [...appliances, added];
  return appliances.map((row) => (row === match ? { ...row, qty: row.qty + 1 } : row));
}
