import { describe, expect, test } from 'vitest';
import { revokeAdmin } from '../../src/accounts/admin-role';
import {
  createStoreChat,
  emitMessage,
  listMessages,
  runOnSocket,
  sendMessage,
  trySendMessage,
} from '../support/chat';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

function setStoreStatus(store, status) {
  return server.database.updateTable('stores').set({ status }).where('id', '=', store.id).execute();
}

/** A socket delivers in order, so any earlier event has arrived once `memberSocket` has it and a round trip ends. */
async function waitForDelivery(memberSocket, socket, conversation) {
  await expect.poll(() => memberSocket.getEvents('message:new')).not.toEqual([]);
  await socket.emitWithAck('conversation:join', { conversationId: conversation.id });
}

describe('opening a conversation', () => {
  test('concurrent requests return one conversation per buyer and store', async () => {
    const [store, buyer] = [await server.createStore(), await server.createUser()];
    const chats = await Promise.all(
      Array.from({ length: 8 }, () => createStoreChat(server, { store, buyer })),
    );
    expect(new Set(chats.map(({ conversation }) => conversation.id)).size).toBe(1);
  });

  test('a buyer has one support thread', async () => {
    const buyer = await server.createUser();
    const thread = await buyer.post('/conversations', { type: 'official' });
    expect(thread).toMatchObject({ type: 'official', buyerId: buyer.id, storeId: null, lastMessageAt: null });
    expect(await buyer.post('/conversations', { type: 'official', storeId: null })).toEqual(thread);
  });

  test("the owner and chat staff share the store's support thread", async () => {
    const store = await server.createStore({ status: 'pending' });
    const staff = await server.createStaff(store, ['chat']);
    const body = { type: 'official', storeId: store.id };
    const thread = await store.owner.post('/conversations', body);
    expect(thread).toMatchObject({ buyerId: null, storeId: store.id, side: 'customer' });
    expect(await staff.post('/conversations', body)).toEqual(thread);
  });

  test("an unrelated user cannot open a store's support thread", async () => {
    const [store, unrelatedUser] = [await server.createStore(), await server.createUser()];
    const { code } = await unrelatedUser.request('POST', '/conversations', {
      type: 'official',
      storeId: store.id,
    });
    expect(code).toBe('not_found');
    expect(
      await server.database
        .selectFrom('conversations')
        .select('id')
        .where('storeId', '=', store.id)
        .execute(),
    ).toEqual([]);
  });

  test.each(['pending', 'rejected', 'suspended', 'closed'])('a %s store is not found', async (status) => {
    const [store, buyer] = [await server.createStore({ status }), await server.createUser()];
    expect((await buyer.request('POST', '/conversations', { type: 'store', storeId: store.id })).code).toBe(
      'not_found',
    );
  });

  test('a buyer with an order can still reach a suspended store', async () => {
    const { store, buyer } = await server.createOrder({ status: 'shipped' });
    await setStoreStatus(store, 'suspended');
    const { conversation } = await createStoreChat(server, { store, buyer });
    expect(await sendMessage(buyer, conversation)).toMatchObject({ sequence: 1 });
  });

  test('an owner cannot write to their own store', async () => {
    const store = await server.createStore();
    expect(
      (await store.owner.request('POST', '/conversations', { type: 'store', storeId: store.id })).code,
    ).toBe('forbidden');
  });

  test('a store can write first to a buyer who ordered from it', async () => {
    const { store, buyer } = await server.createOrder();
    const conversation = await store.owner.post('/conversations', {
      type: 'store',
      storeId: store.id,
      buyerId: buyer.id,
    });
    expect(conversation).toMatchObject({ buyerId: buyer.id, side: 'agent' });
  });

  test('a store cannot write first to anyone else', async () => {
    const [store, user] = [await server.createStore(), await server.createUser()];
    const body = { type: 'store', storeId: store.id, buyerId: user.id };
    expect((await store.owner.request('POST', '/conversations', body)).code).toBe('not_found');
  });
});

describe.each([
  ['an unrelated user', () => server.createUser(), 'not_found'],
  ["another store's owner", async () => (await server.createStore()).owner, 'not_found'],
  ['an admin', () => server.createAdmin(), 'not_found'],
  ['staff without the chat permission', (store) => server.createStaff(store, ['orders']), 'forbidden'],
])('%s', async (_role, createOutsider, expectedCode) => {
  const { conversation, store, buyer } = await createStoreChat(server);
  const outsider = await createOutsider(store);
  const message = await sendMessage(buyer, conversation);

  test.each(['', '/messages', '/orders', '/attachments', '/canned-replies'])(
    'cannot GET /conversations/:id%s',
    async (path) => {
      expect((await outsider.request('GET', `/conversations/${conversation.id}${path}`)).code).toBe(
        expectedCode,
      );
    },
  );

  test("cannot open it by the buyer's id", async () => {
    const body = { type: 'store', storeId: store.id, buyerId: buyer.id };
    expect((await outsider.request('POST', '/conversations', body)).code).toBe(expectedCode);
  });

  test.each(['conversation:join', 'conversation:read', 'conversation:typing'])(
    'cannot emit %s',
    async (eventName) => {
      const payload = { conversationId: conversation.id, sequence: 1 };
      const { error } = await runOnSocket(outsider, (socket) => socket.emitWithAck(eventName, payload));
      expect(error.code).toBe(expectedCode);
    },
  );

  test('cannot write', async () => {
    expect((await trySendMessage(outsider, conversation)).error.code).toBe(expectedCode);
    expect(await listMessages(buyer, conversation)).toEqual([message]);
  });
});

test('joining is acknowledged with an empty object for a member', async () => {
  const { conversation, buyer } = await createStoreChat(server);
  const payload = { conversationId: conversation.id };
  expect(await runOnSocket(buyer, (socket) => socket.emitWithAck('conversation:join', payload))).toEqual({});
});

describe.each([
  ['removed staff', (store, staff) => store.owner.delete(`/stores/${store.id}/staff/${staff.memberId}`)],
  [
    'staff who lose the chat permission',
    (store, staff) =>
      store.owner.patch(`/stores/${store.id}/staff/${staff.memberId}`, {
        perms: { orders: true, products: false, chat: false, reports: false },
      }),
  ],
])('%s', (_role, revokeAccess) => {
  async function createRevokedSocket() {
    const chat = await createStoreChat(server);
    const staff = await server.createStaff(chat.store, ['chat']);
    const socket = await staff.connectSocket();
    await socket.emitWithAck('conversation:join', { conversationId: chat.conversation.id });
    await revokeAccess(chat.store, staff);
    return { ...chat, socket };
  }

  test('stop receiving on a socket that is already open', async () => {
    const { conversation, buyer, owner, socket } = await createRevokedSocket();
    const ownerSocket = await owner.connectSocket();
    await sendMessage(buyer, conversation);
    await waitForDelivery(ownerSocket, socket, conversation);
    expect(socket.getEvents('message:new')).toEqual([]);
  });

  test('cannot write on a socket that is already open', async () => {
    const { conversation, socket } = await createRevokedSocket();
    expect((await emitMessage(socket, conversation)).error.code).toMatch(/^(not_found|forbidden)$/);
  });
});

test('a revoked admin stops receiving support messages', async () => {
  const [admin, buyer] = [await server.createAdmin(), await server.createUser()];
  const thread = await buyer.post('/conversations', { type: 'official' });
  const [adminSocket, buyerSocket] = [await admin.connectSocket(), await buyer.connectSocket()];
  await revokeAdmin(server.database, admin.phone);
  await emitMessage(buyerSocket, thread);
  await waitForDelivery(buyerSocket, adminSocket, thread);
  expect(adminSocket.getEvents('message:new')).toEqual([]);
});

test("a closed store's conversation is read-only", async () => {
  const { conversation, store, buyer } = await createStoreChat(server);
  const message = await sendMessage(buyer, conversation);
  await setStoreStatus(store, 'closed');
  expect((await trySendMessage(buyer, conversation)).error.code).toBe('forbidden');
  expect(await listMessages(buyer, conversation)).toEqual([message]);
});
