import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { readPdfText } from './report-fixtures';

const server = await useTestServer();
const { order, store, buyer } = await server.createOrder({
  qty: 8,
  phone: '+9647801234567',
  status: 'confirmed',
});

function getSlipPath(storeId, orderId) {
  return `/stores/${storeId}/orders/${orderId}/slip`;
}

test("the slip has the order's number, address, phone and the cash to collect", async () => {
  const staff = await server.createStaff(store, ['orders']);
  const text = await readPdfText(await staff.get(getSlipPath(store.id, order.id)));
  for (const expected of [String(order.number), 'الكوت', '0780 123 4567', 'المطلوب', '1,210,000']) {
    expect(text).toContain(expected);
  }
});

test('the slip of an ended order asks for no cash', async () => {
  const { order: rejectedOrder } = await server.createOrder({ store, status: 'rejected' });
  const text = await readPdfText(await store.owner.get(getSlipPath(store.id, rejectedOrder.id)));
  expect(text).toContain('مرفوض');
  expect(text).not.toContain('المطلوب');
});

test.each([
  ['the buyer', () => buyer],
  ['staff without the orders permission', () => server.createStaff(store, ['reports', 'products', 'chat'])],
])('%s cannot download the slip', async (_name, createClient) => {
  const client = await createClient();
  expect((await client.request('GET', getSlipPath(store.id, order.id))).code).toBe('forbidden');
});

test("another store's order is not_found under one's own store", async () => {
  const otherStore = await server.createStore();
  expect((await otherStore.owner.request('GET', getSlipPath(otherStore.id, order.id))).code).toBe(
    'not_found',
  );
});
