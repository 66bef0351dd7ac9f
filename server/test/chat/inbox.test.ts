import { describe, expect, test } from 'vitest';
import { createStoreChat, sendMessage } from '../support/chat';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

/** Pages through an inbox two conversations at a time. */
async function listInboxIds(user, path) {
  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await user.get(`${path}?limit=2&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

async function createActiveChat({ isAnswered = false, ...parties } = {}) {
  const chat = await createStoreChat(server, parties);
  await sendMessage(chat.buyer, chat.conversation);
  if (isAnswered) await sendMessage(chat.owner, chat.conversation, { text: 'أهلاً بك' });
  return chat;
}

describe("a buyer's inbox", () => {
  test('pins official support above the latest store conversations', async () => {
    const buyer = await server.createUser();
    const supportThread = await buyer.post('/conversations', { type: 'official' });
    await sendMessage(buyer, supportThread);
    const [olderChat, newerChat] = [await createActiveChat({ buyer }), await createActiveChat({ buyer })];
    expect(await listInboxIds(buyer, '/conversations')).toEqual([
      supportThread.id,
      newerChat.conversation.id,
      olderChat.conversation.id,
    ]);
  });

  test('shows the last message and the unread count', async () => {
    const { buyer, store } = await createActiveChat({ isAnswered: true });
    expect((await buyer.get('/conversations')).items).toMatchObject([
      { store: { name: store.name }, unreadCount: 1, lastMessage: { side: 'agent', text: 'أهلاً بك' } },
    ]);
  });
});

describe("a store's inbox", () => {
  test('lists unanswered conversations first, each once across pages', async () => {
    const store = await server.createStore();
    const ids = [];
    for (const isAnswered of [false, true, false, true, false]) {
      ids.push((await createActiveChat({ store, isAnswered })).conversation.id);
    }
    expect(await listInboxIds(store.owner, `/stores/${store.id}/conversations`)).toEqual(
      [4, 2, 0, 3, 1].map((index) => ids[index]),
    );
  });

  test('omits a conversation without messages', async () => {
    const { store, owner } = await createStoreChat(server);
    expect(await listInboxIds(owner, `/stores/${store.id}/conversations`)).toEqual([]);
  });

  test("counts unanswered buyers apart from the store's support thread", async () => {
    const { store, owner } = await createActiveChat();
    const supportThread = await owner.post('/conversations', { type: 'official', storeId: store.id });
    await sendMessage(await server.createAdmin(), supportThread);
    await sendMessage(owner, supportThread);
    expect(await owner.get(`/stores/${store.id}/conversations/counts`)).toEqual({
      unansweredCount: 1,
      supportUnreadCount: 1,
    });
  });

  test('lets the store mark a conversation as needing no reply', async () => {
    const { conversation, owner } = await createActiveChat();
    await owner.post(`/conversations/${conversation.id}/answered`);
    expect((await owner.get(`/conversations/${conversation.id}`)).unanswered).toBe(false);
  });

  test('does not let the buyer mark it', async () => {
    const { conversation, buyer } = await createActiveChat();
    expect((await buyer.request('POST', `/conversations/${conversation.id}/answered`)).code).toBe(
      'forbidden',
    );
  });
});

test('the support inbox keeps buyers and stores apart', async () => {
  const admin = await server.createAdmin();
  const { store, owner, buyer } = await createActiveChat();
  const buyerThread = await buyer.post('/conversations', { type: 'official' });
  const storeThread = await owner.post('/conversations', { type: 'official', storeId: store.id });
  await sendMessage(buyer, buyerThread);
  await sendMessage(owner, storeThread);
  expect((await admin.get('/admin/conversations?party=buyers')).items[0].id).toBe(buyerThread.id);
  expect((await admin.get('/admin/conversations?party=stores')).items[0].id).toBe(storeThread.id);
});

test("an admin's reply lowers the count of unanswered support threads", async () => {
  const [admin, buyer] = [await server.createAdmin(), await server.createUser()];
  const thread = await buyer.post('/conversations', { type: 'official' });
  await sendMessage(buyer, thread);
  const counts = await admin.get('/admin/conversations/counts');
  await sendMessage(admin, thread);
  expect(await admin.get('/admin/conversations/counts')).toEqual({ ...counts, buyers: counts.buyers - 1 });
});
