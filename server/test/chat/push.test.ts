import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pushChatMessageJob } from '../../src/chat/push-chat-message';
import { createStoreChat, markRead, sendMessage } from '../support/chat';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

/** Returns a function that lists the pushes sent to the new device. */
async function registerDevice(user) {
  const token = randomUUID();
  await user.post('/me/push-tokens', { token });
  return () => server.push.messages.filter(({ tokens }) => tokens.includes(token));
}

test('a message is pushed to the opposite side with its conversation id', async () => {
  const { conversation, store, owner, buyer } = await createStoreChat(server);
  const listPushes = await registerDevice(buyer);
  await sendMessage(owner, conversation, { text: 'طلبك جاهز' });
  await expect
    .poll(listPushes)
    .toMatchObject([{ title: store.name, body: 'طلبك جاهز', data: { conversationId: conversation.id } }]);
});

test.each([
  ['an unread message', 1, async () => undefined],
  ['a message that was read', 0, ({ buyer, conversation }) => markRead(buyer, conversation, 1)],
  ['a user who turned chat push off', 0, ({ buyer }) => buyer.patch('/me', { pushChat: false })],
])('the push job for %s sends %i', async (_description, expectedCount, prepareChat) => {
  const chat = await createStoreChat(server);
  await sendMessage(chat.owner, chat.conversation);
  const listPushes = await registerDevice(chat.buyer);
  await prepareChat(chat);
  const payload = { conversationId: chat.conversation.id, userId: chat.buyer.id, side: 'customer' };
  await pushChatMessageJob.run(server.context, payload, { isLast: true });
  expect(listPushes()).toHaveLength(expectedCount);
});
