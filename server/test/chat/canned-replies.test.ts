import { randomUUID } from 'node:crypto';
import { cannedReplySchema } from '@nahar/shared/chat/schemas';
import { suggestCannedReplies } from '@nahar/shared/chat/suggest-canned-replies';
import { CANNED_REPLY_LIMITS } from '@nahar/shared/chat/types';
import { describe, expect, test } from 'vitest';
import { SUPPORT_ANSWERS } from '../../content/answers/support-answers';
import { installAnswers } from '../../src/chat/install-answers';
import { createStoreChat, listMessages, sendMessage, trySendMessage } from '../support/chat';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();
const { items: installedAnswers } = await admin.get('/admin/canned-replies');

const REPLY = { question: 'متى الدوام؟', answer: 'من التاسعة إلى الخامسة.' };

async function createChatWithReply() {
  const chat = await createStoreChat(server);
  const reply = await chat.owner.post(`/stores/${chat.store.id}/canned-replies`, REPLY);
  return { ...chat, reply };
}

describe('a canned question', () => {
  test('gets its answer at once, marked as automatic', async () => {
    const { conversation, buyer, reply } = await createChatWithReply();
    await sendMessage(buyer, conversation, { cannedReplyId: reply.id });
    expect(await listMessages(buyer, conversation)).toMatchObject([
      { side: 'agent', text: REPLY.answer, automatic: true, senderId: null },
      { side: 'customer', text: REPLY.question, automatic: false },
    ]);
  });

  test('is answered once when it is resent', async () => {
    const { conversation, buyer, reply } = await createChatWithReply();
    const fields = { cannedReplyId: reply.id, clientId: randomUUID() };
    await sendMessage(buyer, conversation, fields);
    await sendMessage(buyer, conversation, fields);
    expect(await listMessages(buyer, conversation)).toHaveLength(2);
  });

  test('does not wait for a person', async () => {
    const { conversation, owner, buyer, reply } = await createChatWithReply();
    await sendMessage(buyer, conversation, { cannedReplyId: reply.id });
    expect(await owner.get(`/conversations/${conversation.id}`)).toMatchObject({
      unanswered: false,
      unreadCount: 0,
    });
  });

  test('leaves an earlier typed question unanswered', async () => {
    const { conversation, owner, buyer, reply } = await createChatWithReply();
    await sendMessage(buyer, conversation);
    await sendMessage(buyer, conversation, { cannedReplyId: reply.id });
    expect(await owner.get(`/conversations/${conversation.id}`)).toMatchObject({
      unanswered: true,
      unreadCount: 1,
    });
  });

  test('of another store is not found', async () => {
    const { reply } = await createChatWithReply();
    const { conversation, buyer } = await createStoreChat(server);
    expect((await trySendMessage(buyer, conversation, { cannedReplyId: reply.id })).error.code).toBe(
      'not_found',
    );
  });
});

describe("a store's editor", () => {
  test('changes what the conversation offers', async () => {
    const { conversation, store, owner, buyer, reply } = await createChatWithReply();
    await owner.put(`/stores/${store.id}/canned-replies/${reply.id}`, { ...REPLY, answer: 'كل يوم.' });
    const { items } = await buyer.get(`/conversations/${conversation.id}/canned-replies`);
    expect(items).toMatchObject([{ scope: 'store', storeId: store.id, answer: 'كل يوم.' }]);
  });

  test.each(['PUT', 'DELETE'])("cannot %s another store's reply or an official one", async (method) => {
    const { reply } = await createChatWithReply();
    const store = await server.createStore();
    for (const { id } of [reply, installedAnswers.at(-1)]) {
      expect(
        (await store.owner.request(method, `/stores/${store.id}/canned-replies/${id}`, REPLY)).code,
      ).toBe('not_found');
    }
  });

  test('rejects only the replies over the count limit', async () => {
    const store = await server.createStore();
    const addReply = () => store.owner.request('POST', `/stores/${store.id}/canned-replies`, REPLY);
    const responses = await Promise.all(Array.from({ length: CANNED_REPLY_LIMITS.count + 1 }, addReply));
    expect(responses.map(({ code }) => code).filter(Boolean)).toEqual(['too_large']);
  });
});

describe('the shipped answers', () => {
  test('are present in a fresh database, in order and valid for the editor', () => {
    const expectedAnswers = SUPPORT_ANSWERS.map((answer) =>
      cannedReplySchema.validateSync(answer, { stripUnknown: true }),
    );
    expect(installedAnswers).toMatchObject(expectedAnswers);
  });

  test("keep an admin's edit and deletion at the next start", async () => {
    const [editedAnswer, deletedAnswer, ...otherAnswers] = installedAnswers;
    await admin.put(`/admin/canned-replies/${editedAnswer.id}`, REPLY);
    await admin.delete(`/admin/canned-replies/${deletedAnswer.id}`);
    await installAnswers(server.context);
    expect((await admin.get('/admin/canned-replies')).items).toMatchObject([REPLY, ...otherAnswers]);
  });

  test("record an admin's changes in the log", async () => {
    const { id } = await admin.post('/admin/canned-replies', REPLY);
    await admin.delete(`/admin/canned-replies/${id}`);
    expect((await admin.get('/admin/log?limit=2')).items).toMatchObject([
      { action: 'answer_deleted', label: REPLY.question },
      { action: 'answer_created', label: REPLY.question },
    ]);
  });

  test.each([
    ['شوكت يوصل الطلب', 'delivery-time'],
    ['اكو تقسيط؟', 'cash-payment'],
    ['اريد الغي الطلب', 'cancel-order'],
    ['بيها كفاله لو لا', 'warranty'],
    ['شكد اجرة التوصيل', 'delivery-fee'],
    ['عندي ١٠ امبير شكد احتاج', 'system-size'],
    ['احسن انفرتر', 'choose-inverter'],
    ['الألواح', 'choose-panels'],
    ['الواح', 'choose-panels'],
    ['Delete my account', 'delete-account'],
  ])('suggest for "%s" the answer %s', (draft, expectedKey) => {
    expect(suggestCannedReplies(SUPPORT_ANSWERS, draft)[0].key).toBe(expectedKey);
  });
});
