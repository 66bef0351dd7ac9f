import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { GOVERNORATES } from '../../src/geography/governorates';
import { addAppliance, createAppliance } from '../../src/planner/appliances';
import { DEFAULT_ASSUMPTIONS } from '../../src/planner/assumptions';
import { calculateAmpereLoad, calculateApplianceLoad } from '../../src/planner/load';
import { ampereUsageSchema } from '../../src/planner/schemas';
import {
  calculateCoveragePercent,
  calculateMonthlyOutputWh,
  calculateRequiredWh,
  calculateSystemSize,
} from '../../src/planner/sizing';
import { getDesignSunHours } from '../../src/planner/sun-hours';

const BAGHDAD_SUN_HOURS = getDesignSunHours('baghdad', 'year');
const HOME_USAGE = { dayAmps: 10, dayHours: 8, nightAmps: 6, nightHours: 8 };

function getRelativeError(actual, expected) {
  return Math.abs(actual - expected) / expected;
}

function calculateBaghdadSize(load) {
  return calculateSystemSize(load, BAGHDAD_SUN_HOURS, DEFAULT_ASSUMPTIONS);
}

// Worked examples 1 and 2 of the battery sizing article by Qbits.
describe.each([
  {
    name: 'outage_8h',
    load: { dayWh: 3000, nightWh: 8142, peakWatts: 8142 / 8, surgeWatts: 8142 / 8 },
    loadMarginPercent: 0,
    sunHours: 5.09,
    expected: { lithiumWh: 11_310, arrayWatts: 2960 },
  },
  {
    name: 'outage_2h',
    load: calculateApplianceLoad([{ kind: 'other', qty: 1, watts: 497, dayHours: 0, nightHours: 2 }]),
    loadMarginPercent: 15,
    sunHours: 5.56,
    expected: { lithiumWh: 1590, arrayWatts: 290 },
  },
])('published example $name', ({ load, loadMarginPercent, sunHours, expected }) => {
  const size = calculateSystemSize(load, sunHours, { ...DEFAULT_ASSUMPTIONS, loadMarginPercent });

  test.each(['lithiumWh', 'arrayWatts'])('%s is within one percent', (rating) => {
    expect(getRelativeError(size[rating], expected[rating])).toBeLessThan(0.01);
  });
});

describe('system size', () => {
  test('matches the home that the design course works through', () => {
    expect(calculateBaghdadSize(calculateAmpereLoad(HOME_USAGE, 220))).toEqual({
      arrayWatts: 6840,
      inverterWatts: 5300,
      lithiumWh: 14_670,
      leadAcidWh: 23_470,
    });
  });

  test('a day-only load still gets a battery that can carry its peak', () => {
    const size = calculateBaghdadSize(calculateAmpereLoad({ ...HOME_USAGE, nightHours: 0 }, 220));
    expect(size).toMatchObject({ lithiumWh: 2450, leadAcidWh: 9780 });
  });

  test('the inverter covers the start of a conventional air conditioner', () => {
    const airConditioner = { ...createAppliance('airConditioner'), dayHours: 1, nightHours: 0 };
    expect(calculateBaghdadSize(calculateApplianceLoad([airConditioner])).inverterWatts).toBe(5500);
  });

  test('an array sized for winter covers every month', () => {
    const amps = fc.integer({ min: 1, max: 200 });
    const hours = fc.integer({ min: 1, max: 12 });
    const usages = fc.record({ dayAmps: amps, nightAmps: amps, dayHours: hours, nightHours: hours });
    fc.assert(
      fc.property(usages, fc.constantFrom(...GOVERNORATES), (usage, governorate) => {
        const load = calculateAmpereLoad(usage, 220);
        const size = calculateSystemSize(load, getDesignSunHours(governorate, 'winter'), DEFAULT_ASSUMPTIONS);
        const outputsWh = calculateMonthlyOutputWh(size.arrayWatts, governorate, DEFAULT_ASSUMPTIONS);
        const requiredWh = calculateRequiredWh(load, DEFAULT_ASSUMPTIONS);
        expect(calculateCoveragePercent(Math.min(...outputsWh), requiredWh)).toBeGreaterThanOrEqual(100);
      }),
      { seed: 7 },
    );
  });

  test.each([
    ['baghdad', 5.37],
    ['basra', 5.64],
    ['erbil', 5.04],
  ])('the yearly mean of %s is %f sun hours', (governorate, expected) => {
    expect(getDesignSunHours(governorate, 'year')).toBeCloseTo(expected, 2);
  });
});

describe('appliance load', () => {
  test('a fridge draws power for half of its hours', () => {
    expect(calculateApplianceLoad([createAppliance('fridge')])).toMatchObject({ dayWh: 600, nightWh: 1200 });
  });

  test('adding an unedited appliance again raises its quantity', () => {
    expect(addAppliance([createAppliance('fan')], 'fan')).toEqual([{ ...createAppliance('fan'), qty: 2 }]);
  });

  test('adding an appliance beside an edited one makes a new row', () => {
    const editedFan = { ...createAppliance('fan'), watts: 40 };
    expect(addAppliance([editedFan], 'fan')).toEqual([editedFan, createAppliance('fan')]);
  });

  test('a day appliance and a night appliance do not add up in the peak', () => {
    const load = calculateApplianceLoad([
      { kind: 'other', qty: 2, watts: 500, dayHours: 2, nightHours: 0 },
      { kind: 'other', qty: 1, watts: 800, dayHours: 0, nightHours: 2 },
    ]);
    expect(load.peakWatts).toBe(1000);
  });
});

describe('usage input', () => {
  test('accepts Arabic-Indic digits and the Arabic decimal separator', () => {
    expect(ampereUsageSchema.validateSync({ ...HOME_USAGE, dayAmps: '٧٫٥' }).dayAmps).toBe(7.5);
  });

  test('limits the night to the hours that the day leaves', () => {
    expect(() => ampereUsageSchema.validateSync({ ...HOME_USAGE, dayHours: '١٠', nightHours: 15 })).toThrow(
      'max:14',
    );
  });
});
