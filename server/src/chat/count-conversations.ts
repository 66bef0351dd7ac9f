import type { StoreChatCounts, SupportCounts } from '@nahar/shared/chat/types';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { createStoreInboxScope, SUPPORT_INBOX_SCOPES } from './list-conversations';

async function countUnanswered({ database }: ServerContext, scope: RawBuilder<boolean>): Promise<number> {
  const { count } = await database
    .selectFrom('conversations')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(scope)
    .where('unanswered', '=', sql.lit(true))
    .executeTakeFirstOrThrow();
  return count;
}

async function countCustomerUnread({ database }: ServerContext, scope: RawBuilder<boolean>): Promise<number> {
  const { count } = await database
    .selectFrom('conversations')
    .select(({ fn }) => fn.sum<number | null>('customerUnreadCount').as('count'))
    .where(scope)
    .executeTakeFirstOrThrow();
  return count ?? 0;
}

export function countBuyerUnreadMessages(context: ServerContext, buyerId: string): Promise<number> {
  return countCustomerUnread(context, sql`buyer_id = ${buyerId}`);
}

export async function countStoreChats(context: ServerContext, storeId: string): Promise<StoreChatCounts> {
  return {
    unansweredCount: await countUnanswered(context, createStoreInboxScope(storeId)),
    supportUnreadCount: await countCustomerUnread(context, sql`buyer_id is null and store_id = ${storeId}`),
  };
}

export async function countUnansweredSupportThreads(context: ServerContext): Promise<SupportCounts> {
  return {
    buyers: await countUnanswered(context, SUPPORT_INBOX_SCOPES.buyers),
    stores: await countUnanswered(context, SUPPORT_INBOX_SCOPES.stores),
  };
}
