import { afterEach, describe, expect, test, vi } from 'vitest';
import { pushNotificationJob } from '../../src/notifications/push-notification';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

afterEach(() => vi.restoreAllMocks());

async function listNotificationTypes(user) {
  return (await user.get('/notifications')).items.map(({ type }) => type);
}

async function createBuyerWithDevice(fields = {}) {
  const buyer = await server.createUser(fields);
  await buyer.post('/me/push-tokens', { token: buyer.id });
  return buyer;
}

function listPushes(buyer) {
  return server.push.messages.filter(({ tokens }) => tokens.includes(buyer.id));
}

async function runPushJob(order) {
  const { id } = await server.database
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', order.buyerId)
    .executeTakeFirstOrThrow();
  await pushNotificationJob.run(server.context, { notificationId: id });
}

describe('the inbox', () => {
  test('has a notification for every status change of an order', async () => {
    const { buyer, order } = await server.createOrder({ status: 'delivered' });
    const expectedItems = ['order_delivered', 'order_shipped', 'order_confirmed'].map((type) => ({
      type,
      orderId: order.id,
    }));
    expect(await buyer.get('/notifications')).toMatchObject({ items: expectedItems, unreadCount: 3 });
  });

  test('tells the owner and orders staff, and no other staff, of a new order and its cancellation', async () => {
    const store = await server.createStore();
    const [ordersStaff, chatStaff] = [
      await server.createStaff(store, ['orders']),
      await server.createStaff(store, ['chat']),
    ];
    await server.createOrder({ store, status: 'cancelled' });
    const expectedTypes = ['store_order_cancelled', 'store_order_placed'];
    expect(await Promise.all([store.owner, ordersStaff, chatStaff].map(listNotificationTypes))).toEqual([
      expectedTypes,
      expectedTypes,
      [],
    ]);
  });

  test('marks only the given notifications as read', async () => {
    const { buyer } = await server.createOrder({ status: 'shipped' });
    const { items } = await buyer.get('/notifications');
    await buyer.post('/notifications/read', { ids: [items[0].id] });
    expect(await buyer.get('/notifications')).toMatchObject({
      items: [{ read: true }, { read: false }],
      unreadCount: 1,
    });
  });
});

describe('push', () => {
  test("is sent in the reader's language with the order's id", async () => {
    const buyer = await createBuyerWithDevice({ language: 'en' });
    const { order } = await server.createOrder({ buyer, status: 'confirmed' });
    await expect
      .poll(() => listPushes(buyer))
      .toMatchObject([{ title: `Order ${order.number} is confirmed`, data: { orderId: order.id } }]);
  });

  test('is retried after a gateway failure, which does not fail the order', async () => {
    const buyer = await createBuyerWithDevice();
    const send = vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('gateway down'));
    const { order } = await server.createOrder({ buyer, status: 'confirmed' });
    expect(order.status).toBe('confirmed');
    await expect.poll(() => listPushes(buyer)).toHaveLength(1);
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('is not sent to a user who turned it off', async () => {
    const buyer = await createBuyerWithDevice({ pushOrders: false });
    await runPushJob((await server.createOrder({ buyer, status: 'confirmed' })).order);
    expect(listPushes(buyer)).toEqual([]);
  });

  test('is not sent to a device that signed out', async () => {
    const buyer = await createBuyerWithDevice();
    const { order, store } = await server.createOrder({ buyer });
    await buyer.post('/auth/sign-out', { refreshToken: buyer.refreshToken });
    await runPushJob(await store.owner.post(`/orders/${order.id}/status`, { status: 'confirmed' }));
    expect(listPushes(buyer)).toEqual([]);
  });

  test('is not sent to a device that another account has registered since', async () => {
    const [buyer, nextUser] = [await createBuyerWithDevice(), await server.createUser()];
    await nextUser.post('/me/push-tokens', { token: buyer.id });
    await runPushJob((await server.createOrder({ buyer, status: 'confirmed' })).order);
    expect(listPushes(buyer)).toEqual([]);
  });
});
