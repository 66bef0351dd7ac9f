import type { BatteryType } from '@nahar/shared/catalogue/types';

/** Lithium iron phosphate packs are rated 12.8, 25.6 and 51.2 V, and belong to the 12, 24 and 48 V classes. */
export const VOLTAGE_CLASSES = [
  { volts: 12, bankVolts: 12 },
  { volts: 12.8, bankVolts: 12 },
  { volts: 24, bankVolts: 24 },
  { volts: 25.6, bankVolts: 24 },
  { volts: 48, bankVolts: 48 },
  { volts: 51.2, bankVolts: 48 },
];

const BANK_VOLTS = [12, 24, 48];
const LEAD_ACID_VOLTS = [2, 6, 12, 24, 48];
const MAX_LITHIUM_STRING_COUNT = 8;
/** More parallel strings of lead-acid batteries charge unevenly. */
const MAX_LEAD_ACID_STRING_COUNT = 3;

/** A safe way to build a bank of `bankVolts` from identical batteries of `volts`. */
interface BatteryWiring {
  batteryType: BatteryType;
  volts: number;
  bankVolts: number;
  seriesCount: number;
  maxStringCount: number;
}

/** Never in series: a listing does not say whether the pack's BMS withstands the string's voltage. */
function listLithiumWirings(): BatteryWiring[] {
  return VOLTAGE_CLASSES.map((voltageClass) => ({
    ...voltageClass,
    batteryType: 'lithium',
    seriesCount: 1,
    maxStringCount: MAX_LITHIUM_STRING_COUNT,
  }));
}

function listLeadAcidWirings(batteryType: BatteryType): BatteryWiring[] {
  return BANK_VOLTS.flatMap((bankVolts) =>
    LEAD_ACID_VOLTS.filter((volts) => volts <= bankVolts).map((volts) => ({
      batteryType,
      volts,
      bankVolts,
      seriesCount: bankVolts / volts,
      maxStringCount: MAX_LEAD_ACID_STRING_COUNT,
    })),
  );
}

export const BATTERY_WIRINGS = [
  ...listLithiumWirings(),
  ...listLeadAcidWirings('gel'),
  ...listLeadAcidWirings('lead_acid'),
];
