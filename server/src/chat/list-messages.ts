import type { Page } from '@nahar/shared/api/pagination';
import type { MessagesQuery } from '@nahar/shared/chat/schemas';
import type { Message } from '@nahar/shared/chat/types';
import { createFieldError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { toPage } from '../platform/database/pagination';
import { selectMessages } from './select-messages';

/** Lists messages newest first or, with `after`, the later ones oldest first. The cursor is a message id. */
export async function listMessages(
  context: ServerContext,
  conversationId: string,
  { after, cursor, limit }: MessagesQuery,
): Promise<Page<Message>> {
  let query = selectMessages(context, conversationId);
  const boundaryId = cursor ?? after;
  if (boundaryId) {
    const boundary = await query
      .where('id', '=', boundaryId)
      .executeTakeFirstOrThrow(() => createFieldError(cursor ? 'cursor' : 'after', 'invalid'));
    query = query.where('sequence', after ? '>' : '<', boundary.sequence);
  }
  const messages = await query
    .orderBy('sequence', after ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(messages, limit, (message) => message.id);
}
