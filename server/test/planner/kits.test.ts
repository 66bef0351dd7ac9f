import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { buildBattery, buildInverter, buildPanel, NEED, replaceMarket, requestKits } from './kit-fixtures';

const server = await useTestServer();

const NO_KITS = { singleStore: null, multiStore: null };
const GEL_BATTERY = { batteryType: 'gel', capacityAh: 150, specs: { volts: 12 } };

async function findKitsInOneStore({ panel = {}, battery = {}, inverter = {}, store = {} }) {
  const products = [buildPanel(panel), buildBattery(battery), buildInverter(inverter)];
  await replaceMarket(server, [{ ...store, products }]);
  return requestKits(server);
}

test('a 51.2 V battery matches a 48 V inverter', async () => {
  const { singleStore } = await findKitsInOneStore({});
  expect(singleStore).toMatchObject({
    bankVolts: 48,
    batteryWh: 5120,
    arrayWatts: 3000,
    totalIqd: 2_560_000,
  });
});

test('gel batteries are bought in whole series strings', async () => {
  const { singleStore } = await findKitsInOneStore({ battery: GEL_BATTERY });
  expect(singleStore).toMatchObject({ seriesCount: 4, battery: { qty: 8 }, batteryWh: 14_400 });
});

test('a query without leadAcidWh gets no gel kit', async () => {
  await findKitsInOneStore({ battery: GEL_BATTERY });
  const { leadAcidWh, ...lithiumNeed } = NEED;
  expect(await requestKits(server, lithiumNeed)).toEqual(NO_KITS);
});

test('a stated kWh above volts × Ah is not trusted', async () => {
  const { singleStore } = await findKitsInOneStore({ battery: { capacityAh: 50, specs: { kwh: 25.6 } } });
  expect(singleStore).toMatchObject({ battery: { qty: 2 }, batteryWh: 5120 });
});

test.each([
  ['lithium batteries would be in series', { battery: { specs: { volts: 12.8 } } }],
  ['gel batteries would need four parallel strings', { battery: { ...GEL_BATTERY, capacityAh: 50 } }],
  ['the battery states no voltage', { battery: { specs: { volts: undefined, kwh: 5.12 } } }],
  ['the inverter has no solar charger', { inverter: { specs: { solarCharger: false } } }],
  ['the inverter states no PV input', { inverter: { specs: { maxPvWatts: undefined } } }],
  ['whole panels exceed the PV input', { panel: { watts: 550 }, inverter: { specs: { maxPvWatts: 3200 } } }],
  ['the inverter is three-phase', { inverter: { specs: { phases: 3 } } }],
  ['one panel too few is in stock', { panel: { stock: 4 } }],
  ['the panels are sold as a set', { panel: { saleUnit: 'set' } }],
  ['the store does not deliver there', { store: { governorates: ['erbil'] } }],
  ['the store is suspended', { store: { status: 'suspended' } }],
])('no kit is offered when %s', async (_reason, market) => {
  expect(await findKitsInOneStore(market)).toEqual(NO_KITS);
});

test('no kit is offered once an order takes its last inverter', async () => {
  const { singleStore } = await findKitsInOneStore({ inverter: { stock: 1 } });
  await server.createOrder({ product: singleStore.inverter.product });
  expect(await requestKits(server)).toEqual(NO_KITS);
});

test('no kit is offered once an admin hides its inverter', async () => {
  const { singleStore } = await findKitsInOneStore({});
  const admin = await server.createAdmin();
  await admin.patch(`/admin/products/${singleStore.inverter.product.id}`, {
    hidden: true,
    reason: 'مواصفات غير صحيحة',
  });
  expect(await requestKits(server)).toEqual(NO_KITS);
});

test("a store's new price changes the kit's total", async () => {
  const owner = await server.createUser();
  const { singleStore } = await findKitsInOneStore({ store: { owner } });
  const { id, storeId, priceIqd } = singleStore.inverter.product;
  await owner.patch(`/stores/${storeId}/products/${id}`, { priceIqd: priceIqd + 50_000 });
  expect((await requestKits(server)).singleStore.totalIqd).toBe(singleStore.totalIqd + 50_000);
});

test('a second store is not used when its delivery fee cancels the saving', async () => {
  await replaceMarket(server, [
    { products: [buildPanel(), buildBattery(), buildInverter()] },
    { deliveryFeeIqd: 25_000, products: [buildInverter({ priceIqd: 775_000 })] },
  ]);
  expect(await requestKits(server)).toMatchObject({ singleStore: { totalIqd: 2_560_000 }, multiStore: null });
});

test("a kit's total equals the checkout quote for its lines", async () => {
  await replaceMarket(server, [
    { products: [buildPanel({ offerPriceIqd: 140_000 }), buildBattery()] },
    { deliveryOverrides: { basra: { feeIqd: 35_000, days: 2 } }, products: [buildInverter()] },
  ]);
  const { multiStore: kit } = await requestKits(server);
  const items = [kit.panel, kit.battery, kit.inverter].map(({ product, qty }) => ({
    productId: product.id,
    qty,
  }));
  const quote = await server.guest.post('/orders/quote', { items, governorate: 'basra' });
  expect(kit).toMatchObject({ deliveryFeeIqd: 45_000, totalIqd: quote.totalIqd });
});
