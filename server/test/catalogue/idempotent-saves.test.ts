import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const CABLE = { category: 'cable', title: 'كيبل 6 ملم', priceIqd: 2000, stock: 10 };
const HEADERS = { 'idempotency-key': 'key-1' };

const postProduct = (store, body) =>
  store.owner.request('POST', `/stores/${store.id}/products`, body, HEADERS);
const patchProduct = (store, product, body) =>
  store.owner.request('PATCH', `/stores/${store.id}/products/${product.id}`, body, HEADERS);

test('concurrent repeats of a new product add it once', async () => {
  const store = await server.createStore();
  const responses = await Promise.all([1, 2, 3].map(() => postProduct(store, CABLE)));
  const { items } = await store.owner.get(`/stores/${store.id}/products`);
  expect(items).toHaveLength(1);
  expect(responses.map(({ body }) => body)).toEqual([items[0], items[0], items[0]]);
});

test('a repeated stockDelta is applied once', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { stock: 10 });
  await patchProduct(store, product, { stockDelta: -7 });
  expect((await patchProduct(store, product, { stockDelta: -7 })).body.stock).toBe(3);
});

test('the same key with another body is key_reused', async () => {
  const store = await server.createStore();
  await postProduct(store, CABLE);
  expect((await postProduct(store, { ...CABLE, stock: 11 })).code).toBe('key_reused');
});

test('the same key and body for another product is key_reused', async () => {
  const store = await server.createStore();
  await patchProduct(store, await server.createProduct(store), { stockDelta: 5 });
  const response = await patchProduct(store, await server.createProduct(store), { stockDelta: 5 });
  expect(response.code).toBe('key_reused');
});

test('a key belongs to its store', async () => {
  const otherStore = await server.createStore();
  await postProduct(await server.createStore(), CABLE);
  expect((await postProduct(otherStore, CABLE)).body.storeId).toBe(otherStore.id);
});
