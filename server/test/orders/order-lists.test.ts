import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const {
  order: delivered,
  store,
  product,
  buyer,
} = await server.createOrder({ status: 'delivered', phone: '07705556666' });
const { order: shipped } = await server.createOrder({
  store,
  product,
  buyer,
  status: 'shipped',
  phone: '07705556666',
});
const { order: pending } = await server.createOrder({ store, product, phone: '07809876543' });
await server.createOrder();

async function listStoreOrderIds(query) {
  const { items } = await store.owner.get(`/stores/${store.id}/orders?${new URLSearchParams(query)}`);
  return items.map(({ id }) => id);
}

test("a buyer's list holds their own orders, newest first", async () => {
  expect((await buyer.get('/orders')).items.map(({ id }) => id)).toEqual([shipped.id, delivered.id]);
});

test.each([
  ['open', [pending, shipped]],
  ['ended', [delivered]],
  ['shipped', [shipped]],
  ['rejected', []],
])("the store's list filters by status %s", async (status, expectedOrders) => {
  expect(await listStoreOrderIds({ status })).toEqual(expectedOrders.map(({ id }) => id));
});

test('the counts ignore the status filter', async () => {
  const { counts } = await store.owner.get(`/stores/${store.id}/orders?status=pending`);
  expect(counts).toEqual({
    pending: 1,
    confirmed: 0,
    shipped: 1,
    delivered: 1,
    rejected: 0,
    cancelled: 0,
    undelivered: 0,
  });
});

test.each([
  String(pending.number),
  `#${pending.number}`,
  '٠٧٨٠ ٩٨٧ ٦٥٤٣',
  '+9647809876543',
  '0780 98',
  '6543',
])('searching "%s" finds the order', async (q) => {
  expect(await listStoreOrderIds({ q })).toEqual([pending.id]);
});

test('a search never reaches the log', async () => {
  await listStoreOrderIds({ q: '07809876543' });
  expect(server.logLines.join('')).not.toContain('7809876543');
});

test('pages continue from the cursor and end with null', async () => {
  const firstPage = await store.owner.get(`/stores/${store.id}/orders?limit=2`);
  const lastPage = await store.owner.get(`/stores/${store.id}/orders?limit=2&cursor=${firstPage.nextCursor}`);
  expect(lastPage).toMatchObject({ items: [{ id: delivered.id }], nextCursor: null });
});

test("another store's owner cannot read an order", async () => {
  const { owner } = await server.createStore();
  expect((await owner.request('GET', `/orders/${pending.id}`)).code).toBe('not_found');
});

test('staff without the orders permission cannot read an order', async () => {
  const staff = await server.createStaff(store, ['chat']);
  expect((await staff.request('GET', `/orders/${pending.id}`)).code).toBe('forbidden');
});

describe('a search whose digits match in several ways', async () => {
  const otherStore = await server.createStore();
  const createOrder = async (options) => (await server.createOrder({ store: otherStore, ...options })).order;
  const prefixMatch = await createOrder({ phone: '07811110000' });
  const suffixMatch = await createOrder({ phone: '07700000781', status: 'delivered' });
  const doubleMatch = await createOrder({ phone: '07810000781' });
  await createOrder({ phone: '07707810000' });
  const page = await otherStore.owner.get(`/stores/${otherStore.id}/orders?q=781`);

  test('lists each order once', () => {
    expect(page.items.map(({ id }) => id)).toEqual([doubleMatch.id, suffixMatch.id, prefixMatch.id]);
  });

  test('counts each order once', () => {
    expect(page.counts).toMatchObject({ pending: 2, delivered: 1 });
  });
});

test("an order is found and counted by its number after its buyer's phone is erased", async () => {
  const { order, store: orderStore } = await server.createOrder({ status: 'delivered' });
  await server.database.updateTable('orders').set({ phone: null }).where('id', '=', order.id).execute();
  expect(await orderStore.owner.get(`/stores/${orderStore.id}/orders?q=${order.number}`)).toMatchObject({
    items: [{ id: order.id }],
    counts: { delivered: 1 },
  });
});

test("the counts for one buyer leave out the store's other orders", async () => {
  const { counts } = await store.owner.get(`/stores/${store.id}/orders?buyerId=${pending.buyerId}`);
  expect(counts).toMatchObject({ pending: 1, shipped: 0, delivered: 0 });
});
