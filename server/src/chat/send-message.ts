import { randomUUID } from 'node:crypto';
import type { User } from '@nahar/shared/accounts/types';
import type { SendMessageInput } from '@nahar/shared/chat/schemas';
import { getOppositeSide, type Message } from '@nahar/shared/chat/types';
import { sql, type Insertable } from 'kysely';
import { assertPhotosUsable } from '../media/assert-photos-usable';
import { ApiError, createFieldError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { runTransaction } from '../platform/database/transaction';
import { readAttachments } from './attachments';
import { getReplyStoreId, readCannedReply } from './canned-replies';
import { authorizeConversation, emitToMembers, type AuthorizedConversation } from './members';
import { enqueueChatPush } from './push-chat-message';
import { selectMessages } from './select-messages';

type NewMessage = Omit<Insertable<Tables['messages']>, 'conversationId' | 'sequence'>;

/** Requires the conversation's row lock, which makes sequence order equal commit order. */
async function appendMessage(
  context: ServerContext,
  conversation: AuthorizedConversation,
  values: NewMessage,
): Promise<Message> {
  const sequence = sql<number>`(select message_count + 1 from conversations where id = ${conversation.id})`;
  const { id } = await context.database
    .with('inserted', (query) =>
      query
        .insertInto('messages')
        .values({ ...values, conversationId: conversation.id, sequence })
        .returning(['id', 'sequence', 'createdAt']),
    )
    .updateTable('conversations')
    .from('inserted')
    .set(({ ref }) => ({
      messageCount: ref('inserted.sequence'),
      lastMessageId: ref('inserted.id'),
      lastMessageAt: ref('inserted.createdAt'),
    }))
    .where('conversations.id', '=', conversation.id)
    .returning('inserted.id')
    .executeTakeFirstOrThrow();
  const message = await selectMessages(context, conversation.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await emitToMembers(context, conversation, 'message:new', message);
  return message;
}

/** The exchange needs no person, so it changes neither the unread counts nor `unanswered`. */
async function appendCannedExchange(
  context: ServerContext,
  conversation: AuthorizedConversation,
  values: NewMessage,
  cannedReplyId: string,
): Promise<Message> {
  if (conversation.side !== 'customer') throw createFieldError('cannedReplyId', 'invalid');
  const { question, answer } = await readCannedReply(context, getReplyStoreId(conversation), cannedReplyId);
  const message = await appendMessage(context, conversation, { ...values, text: question });
  await appendMessage(context, conversation, {
    clientId: randomUUID(),
    side: 'agent',
    text: answer,
    automatic: true,
  });
  return message;
}

async function notifyRecipients(context: ServerContext, conversation: AuthorizedConversation): Promise<void> {
  const recipientSide = getOppositeSide(conversation.side);
  const unreadColumn = `${recipientSide}UnreadCount` as const;
  await context.database
    .updateTable('conversations')
    .set('unanswered', recipientSide === 'agent')
    .set(unreadColumn, conversation[unreadColumn] + 1)
    .where('id', '=', conversation.id)
    .execute();
  await enqueueChatPush(context, conversation, recipientSide);
}

/** Stores and delivers a message. A repeated `clientId` returns the stored message and delivers nothing. */
export function sendMessage(context: ServerContext, user: User, input: SendMessageInput): Promise<Message> {
  const { conversationId, clientId, text, photoUrl, productId, orderId, cannedReplyId } = input;
  return runTransaction(context, async (transaction) => {
    const conversation = await authorizeConversation(transaction, user, conversationId, { lock: true });
    const { side } = conversation;
    const storedMessage = await selectMessages(transaction, conversationId)
      .where(({ and }) => and({ clientId, side }))
      .executeTakeFirst();
    if (storedMessage) return storedMessage;

    if (conversation.isStoreClosed) throw new ApiError('forbidden', 'The store is closed');
    await readAttachments(transaction, conversation, input);
    await assertPhotosUsable(transaction, {
      userId: user.id,
      kind: 'chat',
      field: 'photoUrl',
      urls: [photoUrl],
    });

    const values = { clientId, side, senderId: user.id, text, photoUrl, productId, orderId };
    if (cannedReplyId) return appendCannedExchange(transaction, conversation, values, cannedReplyId);
    const message = await appendMessage(transaction, conversation, values);
    await notifyRecipients(transaction, conversation);
    return message;
  });
}
