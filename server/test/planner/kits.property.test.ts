import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { buildBattery, buildInverter, buildPanel, replaceMarket, requestKits } from './kit-fixtures';

const server = await useTestServer();

const MARKET_COUNT = 40;
const NEEDS_PER_MARKET = 5;

function createOfferFields(minThousands, maxThousands) {
  const price = fc.integer({ min: minThousands, max: maxThousands }).map((thousands) => thousands * 1000);
  return {
    priceIqd: price,
    offerPriceIqd: fc.option(price, { freq: 2 }),
    stock: fc.constantFrom(0, 1, 4, 8, 30, 30),
  };
}

const panels = fc
  .record({ ...createOfferFields(120, 160), watts: fc.constantFrom(410, 550, 600, 700) })
  .map(buildPanel);
const batteries = fc
  .record({
    ...createOfferFields(300, 400),
    capacityAh: fc.constantFrom(100, 200),
    model: fc.constantFrom(
      ['lithium', 12.8],
      ['lithium', 25.6],
      ['lithium', 48],
      ['lithium', 51.2],
      ['gel', 12],
      ['lead_acid', 6],
    ),
  })
  .map(({ model: [batteryType, volts], ...offer }) =>
    buildBattery({ ...offer, batteryType, specs: { volts } }),
  );
const inverters = fc
  .record({
    ...createOfferFields(700, 800),
    watts: fc.constantFrom(3000, 5000, 6000),
    specs: fc.record({
      batteryVolts: fc.constantFrom(24, 48, 48, 51.2, undefined),
      maxPvWatts: fc.constantFrom(3000, 3300, 3600, 4200, 6500, undefined),
      solarCharger: fc.constantFrom(true, true, true, true, false),
    }),
  })
  .map(buildInverter);
const fees = fc.constantFrom(0, 10_000, 40_000, 150_000);
const stores = fc.record({
  status: fc.constantFrom('approved', 'approved', 'approved', 'approved', 'pending'),
  governorates: fc.constantFrom(['basra'], ['basra', 'erbil'], ['basra', 'erbil']),
  deliveryFeeIqd: fees,
  deliveryOverrides: fc.record(
    { basra: fc.record({ feeIqd: fc.option(fees), days: fc.constant(2) }) },
    { requiredKeys: [] },
  ),
  products: fc
    .tuple(...[panels, batteries, inverters].map((products) => fc.array(products, { maxLength: 3 })))
    .map((lists) => lists.flat()),
});
/** Each product gets a SKU that is unique in its market, which identifies it in a response. */
const markets = fc.array(stores, { minLength: 2, maxLength: 5 }).map((market) =>
  market.map((store, storeIndex) => ({
    ...store,
    products: store.products.map((product, index) => ({ ...product, sku: `S${storeIndex}P${index}` })),
  })),
);
const needs = fc.record({
  governorate: fc.constantFrom('basra', 'erbil'),
  arrayWatts: fc.integer({ min: 2400, max: 3700 }),
  inverterWatts: fc.constantFrom(2000, 3000, 5000),
  lithiumWh: fc.integer({ min: 2000, max: 22_000 }),
  leadAcidWh: fc.integer({ min: 3000, max: 20_000 }),
});

/** Lists every product that can be ordered to the governorate, in every quantity in stock. */
function listOrderableLines(market, governorate) {
  return market
    .filter((store) => store.status === 'approved' && store.governorates.includes(governorate))
    .flatMap((store) => store.products.map((product) => ({ ...product, store })))
    .flatMap((product) =>
      Array.from({ length: product.stock }, (_, index) => ({ ...product, qty: index + 1 })),
    );
}

function getVoltageClass(volts) {
  return Math.round(volts / 12) * 12;
}

function isBankValid({ batteryType, capacityAh, specs: { volts }, qty }, bankVolts, need) {
  const energyWh = qty * Math.round(volts * capacityAh);
  if (batteryType === 'lithium')
    return getVoltageClass(volts) === bankVolts && qty <= 8 && energyWh >= need.lithiumWh;
  const stringCount = (qty * volts) / bankVolts;
  return [1, 2, 3].includes(stringCount) && energyWh >= need.leadAcidWh;
}

function calculateTotal(lines, governorate) {
  const goods = lines.map(
    ({ qty, priceIqd, offerPriceIqd }) => qty * Math.min(priceIqd, offerPriceIqd ?? priceIqd),
  );
  const deliveryFees = [...new Set(lines.map((line) => line.store))].map(
    (store) => store.deliveryOverrides[governorate]?.feeIqd ?? store.deliveryFeeIqd,
  );
  return [...goods, ...deliveryFees].reduce((total, amount) => total + amount);
}

/** The brute-force oracle: every combination of lines that meets the need and matches in voltage. */
function listValidKits(market, need) {
  const lines = listOrderableLines(market, need.governorate);
  const listLines = (category) => lines.filter((line) => line.category === category);
  const kits = [];
  for (const inverter of listLines('inverter')) {
    const { solarCharger, maxPvWatts = 0, batteryVolts } = inverter.specs;
    if (inverter.qty > 1 || !solarCharger || inverter.watts < need.inverterWatts) continue;
    for (const panel of listLines('panel')) {
      const arrayWatts = panel.qty * panel.watts;
      if (arrayWatts < need.arrayWatts || arrayWatts > maxPvWatts) continue;
      for (const battery of listLines('battery')) {
        if (isBankValid(battery, getVoltageClass(batteryVolts), need)) kits.push([panel, battery, inverter]);
      }
    }
  }
  return kits.map((kitLines) => ({
    lines: kitLines.map(({ sku, qty }) => ({ sku, qty })),
    storeCount: new Set(kitLines.map((line) => line.store)).size,
    totalIqd: calculateTotal(kitLines, need.governorate),
  }));
}

function getLowestTotal(kits) {
  return kits.reduce((lowest, kit) => Math.min(lowest, kit.totalIqd), Infinity);
}

function expectCheapestOf(actual, validKits) {
  if (validKits.length === 0) return expect(actual).toBeNull();
  const lowestTotal = getLowestTotal(validKits);
  const lines = [actual.panel, actual.battery, actual.inverter].map(({ product, qty }) => ({
    sku: product.sku,
    qty,
  }));
  expect(actual.totalIqd).toBe(lowestTotal);
  expect(validKits.filter((kit) => kit.totalIqd === lowestTotal).map((kit) => kit.lines)).toContainEqual(
    lines,
  );
}

test('every kit meets the need, matches in voltage and is the cheapest of its kind', async () => {
  const outcomes = new Set();
  const needLists = fc.array(needs, { minLength: NEEDS_PER_MARKET, maxLength: NEEDS_PER_MARKET });
  await fc.assert(
    fc.asyncProperty(markets, needLists, async (market, needList) => {
      await replaceMarket(server, market);
      for (const need of needList) {
        const { singleStore, multiStore } = await requestKits(server, need);
        const validKits = listValidKits(market, need);
        const singleStoreKits = validKits.filter((kit) => kit.storeCount === 1);
        const singleStoreTotal = getLowestTotal(singleStoreKits);
        expectCheapestOf(singleStore, singleStoreKits);
        expectCheapestOf(
          multiStore,
          validKits.filter((kit) => kit.storeCount > 1 && kit.totalIqd < singleStoreTotal),
        );
        outcomes.add(`${singleStore !== null},${multiStore !== null}`);
      }
    }),
    { seed: 7, numRuns: MARKET_COUNT, endOnFailure: true },
  );
  // Guards the generators: each kind of kit was both present and absent, in all four combinations.
  expect(outcomes.size).toBe(4);
});
