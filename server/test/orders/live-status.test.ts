import { describe, expect, test } from 'vitest';
import { moveOrder } from '../../src/orders/move-order';
import { runTransaction } from '../../src/platform/database/transaction';
import { createApiClient } from '../support/api-client';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const secondServer = await useTestServer({ environment: { DATABASE_URL: server.settings.databaseUrl } });

function getStatuses(socket) {
  return socket.getEvents('order:status').map(({ status }) => status);
}

/** Resolves once every event emitted to the user before this call has arrived. */
async function flushEvents(user, socket) {
  await user.post('/notifications/read');
  await expect.poll(() => socket.getEvents('notification:read')).not.toEqual([]);
}

describe('order:status', () => {
  test('reaches the buyer, the owner and orders staff on another server, in order', async () => {
    const [store, buyer] = [await server.createStore(), await server.createUser()];
    const users = [buyer, store.owner, await server.createStaff(store, ['orders'])];
    const sockets = await Promise.all(
      users.map((user) => createApiClient(secondServer.url, user.accessToken).connectSocket()),
    );
    const { order } = await server.createOrder({ store, buyer, status: 'delivered' });
    const expectedEvents = order.history.map(({ status, at }) => ({
      orderId: order.id,
      storeId: store.id,
      status,
      at,
    }));
    for (const socket of sockets)
      await expect.poll(() => socket.getEvents('order:status')).toEqual(expectedEvents);
  });

  test('does not reach staff without the orders permission', async () => {
    const store = await server.createStore();
    const staff = await server.createStaff(store, ['chat']);
    const socket = await staff.connectSocket();
    await server.createOrder({ store });
    await flushEvents(staff, socket);
    expect(getStatuses(socket)).toEqual([]);
  });

  test('is not sent for a transaction that rolls back', async () => {
    const { order, store, buyer } = await server.createOrder();
    const socket = await buyer.connectSocket();
    const failingTransaction = runTransaction(server.context, async (transaction) => {
      await moveOrder(transaction, store.owner, order.id, { status: 'confirmed' });
      throw new Error('rollback');
    });
    await expect(failingTransaction).rejects.toThrow('rollback');
    await flushEvents(buyer, socket);
    expect(getStatuses(socket)).not.toContain('confirmed');
  });
});
