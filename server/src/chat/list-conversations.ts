import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import type { Conversation, ConversationSide, SupportParty } from '@nahar/shared/chat/types';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { toPage } from '../platform/database/pagination';
import { selectConversations, toConversation } from './select-conversations';

interface Inbox {
  side: ConversationSide;
  scope: RawBuilder<boolean>;
  /** Conversations that meet this condition are listed first. Each group is sorted by its last message. */
  priority: RawBuilder<boolean>;
}

// The scopes repeat the predicates of the partial inbox indexes as literals, so prepared plans can use them.
export const SUPPORT_INBOX_SCOPES: Record<SupportParty, RawBuilder<boolean>> = {
  buyers: sql`store_id is null`,
  stores: sql`buyer_id is null`,
};

export function createStoreInboxScope(storeId: string): RawBuilder<boolean> {
  return sql`type = 'store' and store_id = ${storeId}`;
}

async function listInbox(
  context: ServerContext,
  { side, scope, priority }: Inbox,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  let query = selectConversations(context)
    .select(priority.as('hasPriority'))
    .where(scope)
    .where('lastMessageId', 'is not', null);
  if (cursor) {
    query = query.where(
      sql<boolean>`(${priority}, last_message_id) < (${cursor.startsWith('1')}, ${cursor.slice(1)})`,
    );
  }
  const rows = await query
    .orderBy(priority, 'desc')
    .orderBy('lastMessageId', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => `${Number(row.hasPriority)}${row.lastMessageId}`);
  return { ...page, items: page.items.map((row) => toConversation(row, side)) };
}

export function listBuyerConversations(context: ServerContext, buyerId: string, query: PageQuery) {
  const scope = sql<boolean>`buyer_id = ${buyerId}`;
  return listInbox(context, { side: 'customer', scope, priority: sql`(type = 'official')` }, query);
}

export function listStoreConversations(context: ServerContext, storeId: string, query: PageQuery) {
  const scope = createStoreInboxScope(storeId);
  return listInbox(context, { side: 'agent', scope, priority: sql`unanswered` }, query);
}

export function listSupportConversations(context: ServerContext, party: SupportParty, query: PageQuery) {
  const scope = SUPPORT_INBOX_SCOPES[party];
  return listInbox(context, { side: 'agent', scope, priority: sql`unanswered` }, query);
}
