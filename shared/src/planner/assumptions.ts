/** The adjustable inputs of the energy balance. */
export const DEFAULT_ASSUMPTIONS = {
  acVolts: 220,
  /** Added to the day and night energy. */
  loadMarginPercent: 0,
  /** The share of the array's rated output that is left after heat, dust, cable and inverter losses. */
  performancePercent: 80,
  batteryEfficiencyPercent: 90,
  lithiumDischargePercent: 80,
  /** Applies to gel batteries too. */
  leadAcidDischargePercent: 50,
  /** Added to the peak load. */
  inverterMarginPercent: 25,
  /** How far the array may exceed the inverter's rated output. */
  arrayOversizePercent: 30,
};

export type Assumptions = typeof DEFAULT_ASSUMPTIONS;

export const ASSUMPTION_KEYS = Object.keys(DEFAULT_ASSUMPTIONS) as (keyof Assumptions)[];
