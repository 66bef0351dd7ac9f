import { addDays, getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { ORDER_STATUSES } from '@nahar/shared/orders/status';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

function moveOrder(user, order, status, fields = { reason: 'سبب' }) {
  return user.request('POST', `/orders/${order.id}/status`, { status, ...fields });
}

describe('of every pair of statuses', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store, { stock: 1000 });
  const buyer = await server.createUser();
  const storeMoves = [
    'pending>confirmed',
    'pending>rejected',
    'confirmed>shipped',
    'confirmed>undelivered',
    'shipped>delivered',
    'shipped>undelivered',
  ];

  test.each([
    ['the buyer', buyer, ['pending>cancelled']],
    ['the owner', store.owner, storeMoves],
    ['orders staff', await server.createStaff(store, ['orders']), storeMoves],
    ['other staff', await server.createStaff(store, ['products', 'chat', 'reports']), []],
    [
      'an admin',
      await server.createAdmin(),
      ['pending>rejected', 'confirmed>undelivered', 'shipped>undelivered'],
    ],
    ["another store's owner", (await server.createStore()).owner, []],
    ['another buyer', await server.createUser(), []],
    ['a guest', server.guest, []],
  ])('%s can make only the expected moves', async (_userKind, user, expectedMoves) => {
    const successfulMoves = [];
    for (const from of ORDER_STATUSES) {
      let { order } = await server.createOrder({ store, product, buyer, status: from });
      for (const to of ORDER_STATUSES) {
        const { status } = await moveOrder(user, order, to);
        expect([200, 401, 403, 404, 409]).toContain(status);
        if (status !== 200) continue;
        successfulMoves.push(`${from}>${to}`);
        ({ order } = await server.createOrder({ store, product, buyer, status: from }));
      }
      expect((await buyer.get(`/orders/${order.id}`)).status).toBe(from);
    }
    expect(successfulMoves).toEqual(expectedMoves);
  });
});

test.each([
  ['rejected', 100],
  ['cancelled', 100],
  ['undelivered', 100],
  ['delivered', 96],
])('a %s order of 4 units leaves a stock of %i', async (status, expectedStock) => {
  const { product } = await server.createOrder({ qty: 4, status });
  expect(await server.getStock(product)).toBe(expectedStock);
});

test('when the buyer cancels while the store rejects, one wins and stock returns once', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store);
  for (let round = 0; round < 10; round++) {
    const { order, buyer } = await server.createOrder({ store, product, qty: 5 });
    const responses = await Promise.all([
      moveOrder(buyer, order, 'cancelled'),
      moveOrder(store.owner, order, 'rejected'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await server.getStock(product)).toBe(100);
  }
});

test('confirming a cancelled order gives invalid_move with the current status', async () => {
  const { order, store } = await server.createOrder({ status: 'cancelled' });
  expect((await moveOrder(store.owner, order, 'confirmed')).body.error).toMatchObject({
    code: 'invalid_move',
    details: { status: 'cancelled' },
  });
});

test.each([
  ['pending', 'rejected'],
  ['shipped', 'undelivered'],
])('moving from %s to %s requires a reason', async (from, to) => {
  const { order, store } = await server.createOrder({ status: from });
  expect((await moveOrder(store.owner, order, to, { reason: ' ' })).body.error.details.fields).toEqual({
    reason: 'required',
  });
});

test("confirming sets the expected day from the store's delivery time", async () => {
  const store = await server.createStore({ deliveryOverrides: { basra: { feeIqd: null, days: 3 } } });
  const { order } = await server.createOrder({ store, status: 'confirmed' });
  expect(order.expectedDay).toBe(addDays(getBaghdadDay(order.history.at(-1).at), 3));
});

test('the buyer sees the driver and the day given at shipping', async () => {
  const { order, store, buyer } = await server.createOrder({ status: 'confirmed' });
  const expectedDay = addDays(getBaghdadDay(), 1);
  await moveOrder(store.owner, order, 'shipped', {
    driverName: 'علي',
    driverPhone: '٠٧٨٠١٢٣٤٥٦٧',
    expectedDay,
  });
  expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({
    driverName: 'علي',
    driverPhone: '+9647801234567',
    expectedDay,
  });
});

test('the store sees who took each step, and the buyer does not', async () => {
  const { order, store, buyer } = await server.createOrder({ status: 'confirmed' });
  expect((await store.owner.get(`/orders/${order.id}`)).history[1].byName).toBe(store.owner.name);
  expect((await buyer.get(`/orders/${order.id}`)).history[1].byName).toBeNull();
});
