import { randomUUID } from 'node:crypto';
import { LIMITS } from '@nahar/shared/limits';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import {
  createStoreChat,
  emitMessage,
  listMessages,
  markRead,
  sendMessage,
  trySendMessage,
} from '../support/chat';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

async function sendNumberedMessages(user, conversation, count) {
  const socket = await user.connectSocket();
  const texts = Array.from({ length: count }, (_, index) => String(index + 1));
  const acknowledgements = await Promise.all(
    texts.map((text) => emitMessage(socket, conversation, { text })),
  );
  return acknowledgements.map(({ message }) => message);
}

function getTexts(messages) {
  return messages.map(({ text }) => text);
}

describe('sending', () => {
  test('delivers to the buyer, the owner and chat staff without a join', async () => {
    const { conversation, store, owner, buyer } = await createStoreChat(server);
    const members = [buyer, owner, await server.createStaff(store, ['chat'])];
    const sockets = await Promise.all(members.map((member) => member.connectSocket()));
    const message = await sendMessage(buyer, conversation, { text: 'هل اللوح متوفر؟' });
    expect(message).toMatchObject({
      conversationId: conversation.id,
      text: 'هل اللوح متوفر؟',
      automatic: false,
    });
    for (const socket of sockets) await expect.poll(() => socket.getEvents('message:new')).toEqual([message]);
  });

  test('delivers a message of the maximum length through another server instance', async () => {
    const otherServer = await startTestServer({ environment: { DATABASE_URL: server.settings.databaseUrl } });
    onTestFinished(() => otherServer.stop());
    const { conversation, owner, buyer } = await createStoreChat(server);
    const ownerSocket = await createApiClient(otherServer.url, owner.accessToken).connectSocket();
    const message = await sendMessage(buyer, conversation, { text: 'ﷺ'.repeat(LIMITS.messageLength) });
    await expect.poll(() => ownerSocket.getEvents('message:new')).toEqual([message]);
  });

  test('concurrent resends store and deliver one message', async () => {
    const { conversation, owner, buyer } = await createStoreChat(server);
    const ownerSocket = await owner.connectSocket();
    const clientId = randomUUID();
    const copies = await Promise.all(
      Array.from({ length: 8 }, () => sendMessage(buyer, conversation, { clientId })),
    );
    const nextMessage = await sendMessage(buyer, conversation);
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    await expect.poll(() => ownerSocket.getEvents('message:new')).toEqual([copies[0], nextMessage]);
  });

  test('stores markup and SQL as text', async () => {
    const { conversation, buyer } = await createStoreChat(server);
    const text = `<b>"x"</b>'); drop table messages; --\n{{count}} 😀`;
    await sendMessage(buyer, conversation, { text });
    expect(getTexts(await listMessages(buyer, conversation))).toEqual([text]);
  });

  test.each([
    ['text over the limit', { text: 'ن'.repeat(LIMITS.messageLength + 1) }, { text: 'max_length:2000' }],
    ['blank text', { text: ' \n\u200f' }, { text: 'required' }],
    ['a clientId that is not a UUID', { clientId: '1' }, { clientId: 'invalid' }],
  ])('rejects %s', async (_description, fields, expectedIssues) => {
    const { conversation, buyer } = await createStoreChat(server);
    const { error } = await trySendMessage(buyer, conversation, fields);
    expect(error).toMatchObject({ code: 'invalid_input', details: { fields: expectedIssues } });
  });
});

describe('listing', async () => {
  const { conversation, buyer } = await createStoreChat(server);
  const messages = await sendNumberedMessages(buyer, conversation, 5);
  const path = `/conversations/${conversation.id}/messages`;

  test('pages newest first', async () => {
    const firstPage = await buyer.get(`${path}?limit=3`);
    const secondPage = await buyer.get(`${path}?limit=3&cursor=${firstPage.nextCursor}`);
    expect(getTexts([...firstPage.items, ...secondPage.items])).toEqual(['5', '4', '3', '2', '1']);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('pages the messages after an id oldest first', async () => {
    const firstPage = await buyer.get(`${path}?limit=2&after=${messages[1].id}`);
    const secondPage = await buyer.get(
      `${path}?limit=2&after=${messages[1].id}&cursor=${firstPage.nextCursor}`,
    );
    expect(getTexts([...firstPage.items, ...secondPage.items])).toEqual(['3', '4', '5']);
  });

  test("rejects another conversation's message as `after`", async () => {
    const otherChat = await createStoreChat(server, { buyer });
    const { id } = await sendMessage(buyer, otherChat.conversation);
    expect((await buyer.request('GET', `${path}?after=${id}`)).body.error.details.fields).toEqual({
      after: 'invalid',
    });
  });
});

test('a reader that follows `after` skips nothing while both sides write at once', async () => {
  const { conversation, owner, buyer } = await createStoreChat(server);
  const received = [await sendMessage(buyer, conversation)];
  let isWriting = true;
  const writers = [buyer, buyer, owner, owner].map((user) => sendNumberedMessages(user, conversation, 20));
  const writing = Promise.all(writers).finally(() => (isWriting = false));
  const readNewMessages = async () =>
    received.push(...(await listMessages(owner, conversation, `limit=100&after=${received.at(-1).id}`)));

  while (isWriting) await readNewMessages();
  await writing;
  await readNewMessages();

  expect(received.map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 81 }, (_, index) => index + 1),
  );
});

describe('read marks', () => {
  async function createUnreadChat() {
    const chat = await createStoreChat(server);
    await sendNumberedMessages(chat.owner, chat.conversation, 3);
    return chat;
  }

  async function listReadMarks(user, conversation) {
    return (await listMessages(user, conversation)).reverse().map(({ read }) => read);
  }

  test('cover the messages up to the given sequence', async () => {
    const { conversation, owner, buyer } = await createUnreadChat();
    await markRead(buyer, conversation, 2);
    expect(await listReadMarks(owner, conversation)).toEqual([true, true, false]);
    expect(await buyer.get('/conversations/counts')).toEqual({ unreadCount: 1 });
  });

  test('never move backwards', async () => {
    const { conversation, owner, buyer } = await createUnreadChat();
    await markRead(buyer, conversation, 3);
    await markRead(buyer, conversation, 1);
    expect(await listReadMarks(owner, conversation)).toEqual([true, true, true]);
  });

  test('do not cover future messages', async () => {
    const { conversation, owner, buyer } = await createUnreadChat();
    await markRead(buyer, conversation, Number.MAX_SAFE_INTEGER);
    await sendMessage(owner, conversation);
    expect(await listReadMarks(owner, conversation)).toEqual([true, true, true, false]);
  });

  test('are announced to the sender', async () => {
    const { conversation, owner, buyer } = await createUnreadChat();
    const ownerSocket = await owner.connectSocket();
    await markRead(buyer, conversation, 3);
    await expect
      .poll(() => ownerSocket.getEvents('conversation:read'))
      .toEqual([{ conversationId: conversation.id, side: 'customer', sequence: 3 }]);
  });
});

test('the typing sign reaches the opposite side only', async () => {
  const { conversation, owner, buyer } = await createStoreChat(server);
  const [buyerSocket, ownerSocket] = [await buyer.connectSocket(), await owner.connectSocket()];
  await buyerSocket.emitWithAck('conversation:typing', { conversationId: conversation.id });
  await expect
    .poll(() => ownerSocket.getEvents('conversation:typing'))
    .toEqual([{ conversationId: conversation.id, side: 'customer' }]);
  expect(buyerSocket.getEvents('conversation:typing')).toEqual([]);
});
