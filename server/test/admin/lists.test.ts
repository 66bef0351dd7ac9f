import { expect, test } from 'vitest';
import { subtractFromNow } from '../../src/platform/database/expressions';
import { useTestServer } from '../support/use-test-server';

const SECONDS_PER_DAY = 86_400;

const server = await useTestServer();
const admin = await server.createAdmin();
const buyer = await server.createUser({ phone: '+9647801234567' });
const store = await server.createStore({ name: 'أنوار البصرة', contactPhone: '+9647511234567' });
const olderApplication = await server.createStore({ status: 'pending' });
const newerApplication = await server.createStore({ status: 'pending' });

async function createBackdatedOrder(status, ageDays) {
  const { order } = await server.createOrder({ store, status });
  const createdAt = subtractFromNow(ageDays * SECONDS_PER_DAY);
  await server.database.updateTable('orders').set({ createdAt }).where('id', '=', order.id).execute();
  return order;
}

const { order: recentOrder } = await server.createOrder({ store, buyer });
const overdueOrders = [await createBackdatedOrder('shipped', 8), await createBackdatedOrder('pending', 2)];
await createBackdatedOrder('confirmed', 2);
await createBackdatedOrder('delivered', 30);

test.each([
  ['applications, oldest first', '/admin/stores?status=pending', [olderApplication, newerApplication]],
  ['a store by folded name', '/admin/stores?q=انوار', [store]],
  ['a store by phone', '/admin/stores?q=0751 123 4567', [store]],
  ['overdue orders, oldest first', '/admin/orders', overdueOrders],
  ['an order by number', `/admin/orders?q=${recentOrder.number}`, [recentOrder]],
  ['an order by Arabic-Indic number', '/admin/orders?q=الطلب ١٠٠٠١', [recentOrder]],
  ["orders by their buyer's phone", '/admin/orders?q=07801234567', [recentOrder]],
  ['no order for an oversized number', `/admin/orders?q=${'9'.repeat(30)}`, []],
  ['a buyer by Arabic-Indic phone', '/admin/buyers?q=٠٧٨٠١٢٣٤٥٦٧', [buyer]],
  ['no buyer for a partial phone', '/admin/buyers?q=0780', []],
])('lists %s', async (_description, path, expectedItems) => {
  const { items } = await admin.get(path);
  expect(items.map(({ id }) => id)).toEqual(expectedItems.map(({ id }) => id));
});

test('pages the applications by cursor', async () => {
  const { nextCursor } = await admin.get('/admin/stores?status=pending&limit=1');
  expect(await admin.get(`/admin/stores?status=pending&cursor=${nextCursor}`)).toMatchObject({
    items: [{ id: newerApplication.id }],
    nextCursor: null,
  });
});

test('the overview counts what is waiting', async () => {
  expect(await admin.get('/admin/overview')).toEqual({
    storeCounts: { pending: 2, approved: 1, rejected: 0, suspended: 0, closed: 0 },
    overdueOrderCount: 2,
    hiddenProductCount: 0,
    blockedBuyerCount: 0,
  });
});
