import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { getIds } from './listing-client';

const server = await useTestServer();

async function createOffer(productFields, storeFields = {}) {
  return server.createProduct(await server.createStore(storeFields), productFields);
}

const getDetail = (product) => server.guest.get(`/products/${product.id}?governorate=basra`);

test("a product carries its store and the governorate's delivery terms", async () => {
  const { hiddenReason, ...product } = await createOffer(
    { specs: { voc: 52.7 } },
    { deliveryOverrides: { basra: { feeIqd: 25_000, days: 3 } } },
  );
  expect(await getDetail(product)).toMatchObject({
    ...product,
    store: { id: product.storeId },
    delivery: { feeIqd: 25_000, days: 3 },
  });
});

test.each([
  ['an archived product', { active: false }, {}],
  ["a pending store's product", {}, { status: 'pending' }],
])('%s is not found', async (_, productFields, storeFields) => {
  const product = await createOffer(productFields, storeFields);
  expect((await server.guest.request('GET', `/products/${product.id}`)).code).toBe('not_found');
});

test('model keys match after folding case, spaces, dashes and digits', async () => {
  const product = await createOffer({ modelKey: 'JKM585N-72HL4' });
  const sameItem = await createOffer({ modelKey: 'jkm ٥٨٥n–72 hl4' });
  expect(getIds((await getDetail(product)).sameModel)).toEqual([sameItem.id]);
});

test('another category or sale unit is another item', async () => {
  const product = await createOffer({ category: 'cable', modelKey: 'PV1-F', saleUnit: 'metre' });
  await createOffer({ category: 'cable', modelKey: 'PV1-F', saleUnit: 'roll' });
  await createOffer({ category: 'accessory', modelKey: 'PV1-F', saleUnit: 'metre' });
  expect((await getDetail(product)).sameModel).toEqual([]);
});

test('an empty model key matches nothing', async () => {
  const product = await createOffer({ modelKey: ' - ' });
  await createOffer({ modelKey: '-' });
  expect((await getDetail(product)).sameModel).toEqual([]);
});

test("the store's own listings and unapproved stores' are not other offers", async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { modelKey: 'OWN-1' });
  await server.createProduct(store, { modelKey: 'OWN-1' });
  await createOffer({ modelKey: 'OWN-1' }, { status: 'suspended' });
  expect((await getDetail(product)).sameModel).toEqual([]);
});

test('offers are ranked by effective price plus delivery', async () => {
  const modelKey = 'RANK-1';
  const product = await createOffer({ modelKey, priceIqd: 200_000 });
  const highFee = await createOffer(
    { modelKey, priceIqd: 100_000 },
    { deliveryOverrides: { basra: { feeIqd: 60_000, days: null } } },
  );
  const discounted = await createOffer({ modelKey, priceIqd: 190_000, offerPriceIqd: 120_000 });
  expect(getIds((await getDetail(product)).sameModel)).toEqual(getIds([discounted, highFee]));
});

test('a sold-out or undeliverable offer comes after a costlier one that can be ordered', async () => {
  const modelKey = 'CHEAP-1';
  const product = await createOffer({ modelKey, priceIqd: 200_000 });
  await createOffer({ modelKey, priceIqd: 100_000, stock: 0 });
  await createOffer({ modelKey, priceIqd: 110_000 }, { governorates: ['erbil'] });
  const orderable = await createOffer({ modelKey, priceIqd: 190_000 });
  expect((await getDetail(product)).sameModel).toMatchObject([
    { id: orderable.id },
    { stock: 0 },
    { delivery: null },
  ]);
});

test('products by ids keep the requested order and omit unlisted ones', async () => {
  const [first, archived, last] = [
    await createOffer({}),
    await createOffer({ active: false }),
    await createOffer({}),
  ];
  const { items } = await server.guest.get(`/products/by-ids?ids=${getIds([last, archived, first])}`);
  expect(getIds(items)).toEqual(getIds([last, first]));
});
