import { expect, test } from 'vitest';
import { formatCapacityTag, formatUnitPrice } from '../../src/catalogue/capacity';
import { listSpecRows } from '../../src/catalogue/spec-values';
import { isolateLtr } from '../../src/text/bidi';

const DEFAULTS = {
  watts: null,
  batteryType: null,
  capacityAh: null,
  specs: {},
  priceIqd: 300_000,
  offerPriceIqd: null,
};
const PANEL = { ...DEFAULTS, category: 'panel', watts: 600, offerPriceIqd: 150_000 };
const GEL_BATTERY = {
  ...DEFAULTS,
  category: 'battery',
  batteryType: 'gel',
  capacityAh: 200,
  specs: { volts: 12 },
};
const LITHIUM_BATTERY = { ...GEL_BATTERY, batteryType: 'lithium', capacityAh: 100, specs: { volts: 51.2 } };

test.each([
  ['a panel', '600 W', PANEL],
  ['a gel battery', '200 Ah', GEL_BATTERY],
  ['a lithium battery', '5.12 kWh', LITHIUM_BATTERY],
  ['a lithium battery without volts', '100 Ah', { ...LITHIUM_BATTERY, specs: {} }],
  ['an accessory', null, { ...DEFAULTS, category: 'accessory' }],
])('the capacity tag of %s is %s', (_, expectedTag, product) => {
  expect(formatCapacityTag(product, 'en')).toBe(expectedTag);
});

test('a Latin unit is isolated in Arabic', () => {
  expect(formatCapacityTag(LITHIUM_BATTERY, 'ar')).toBe(isolateLtr('5.12 kWh'));
});

test.each([
  ['a panel on offer', '250 IQD/W', PANEL],
  ['a battery', '125,000 IQD/kWh', GEL_BATTERY],
  ['a battery without volts', null, { ...GEL_BATTERY, specs: {} }],
])('the unit price of %s is %s', (_, expectedText, product) => {
  expect(formatUnitPrice(product, 'en')).toBe(expectedText);
});

test("spec rows list the category's specs before the extra rows", () => {
  const rows = listSpecRows({ ...PANEL, specs: { Origin: 'China', bifacial: false } }, 'en');
  expect(rows.map(({ label, text }) => `${label}: ${text}`)).toEqual([
    'Power: 600 W',
    'Bifacial: No',
    'Origin: China',
  ]);
});
