import type { User } from '@nahar/shared/accounts/types';
import type { MarkReadInput } from '@nahar/shared/chat/schemas';
import type { ReadEvent } from '@nahar/shared/chat/types';
import { sql } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { authorizeConversation, emitToMembers, type AuthorizedConversation } from './members';

/** Advances the read position of the user's side. Messages after `sequence` stay unread. */
export function markConversationRead(
  context: ServerContext,
  user: User,
  input: MarkReadInput,
): Promise<void> {
  const { conversationId } = input;
  return runTransaction(context, async (transaction) => {
    const conversation = await authorizeConversation(transaction, user, conversationId, { lock: true });
    const { side } = conversation;
    const sequence = Math.min(input.sequence, conversation.messageCount);
    if (sequence <= conversation[`${side}ReadSequence`]) return;

    const unreadCount = sql<number>`(
      select least(count(*), ${conversation[`${side}UnreadCount`]}) from messages
      where conversation_id = ${conversationId} and sequence > ${sequence} and side <> ${side} and not automatic
    )`;
    await transaction.database
      .updateTable('conversations')
      .set(`${side}ReadSequence`, sequence)
      .set(`${side}UnreadCount`, unreadCount)
      .where('id', '=', conversationId)
      .execute();
    const event: ReadEvent = { conversationId, side, sequence };
    await emitToMembers(transaction, conversation, 'conversation:read', event);
  });
}

/** Takes a conversation out of the unanswered group without a message, as after a closing "thank you". */
export async function markConversationAnswered(
  context: ServerContext,
  conversation: AuthorizedConversation,
): Promise<void> {
  const conversationId = conversation.id;
  if (conversation.side !== 'agent') throw new ApiError('forbidden', 'The side "agent" is required');
  await context.database
    .updateTable('conversations')
    .set('unanswered', false)
    .where('id', '=', conversationId)
    .execute();
  await emitToMembers(context, conversation, 'conversation:answered', { conversationId });
}
