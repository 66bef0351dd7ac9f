import { expect, test } from 'vitest';
import { findImplausiblePrice } from '../../src/catalogue/implausible-price';

const INVERTER = { category: 'inverter', watts: 6000, priceIqd: 1_450_000 };

test('a market price raises no warning', () => {
  expect(findImplausiblePrice(INVERTER)).toBeNull();
});

test.each([
  ['a price in dollars', { priceIqd: 1100 }, { field: 'priceIqd', direction: 'low' }],
  ['a price with three zeros too many', { priceIqd: 650_000_000 }, { field: 'priceIqd', direction: 'high' }],
  [
    'an offer with three zeros too few',
    { offerPriceIqd: 1350 },
    { field: 'offerPriceIqd', direction: 'low' },
  ],
  [
    'a price in dollars without a capacity',
    { priceIqd: 1100, watts: null },
    { field: 'priceIqd', direction: 'low' },
  ],
])('%s raises a warning', (_, fields, expectedWarning) => {
  expect(findImplausiblePrice({ ...INVERTER, ...fields })).toMatchObject(expectedWarning);
});

test('a set may cost many times one piece', () => {
  expect(
    findImplausiblePrice({ category: 'panel', watts: 585, saleUnit: 'set', priceIqd: 5_400_000 }),
  ).toBeNull();
});
