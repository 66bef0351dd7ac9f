import type { Page } from '@nahar/shared/api/pagination';
import type { CannedReplyInput } from '@nahar/shared/chat/schemas';
import { CANNED_REPLY_LIMITS, type CannedReply } from '@nahar/shared/chat/types';
import { createNotFoundError, createSizeError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { acquireAdvisoryLock, runTransaction } from '../platform/database/transaction';
import type { ConversationParties } from './members';

/** The store that owns the replies, or null for official support. */
type OwnerStoreId = string | null;

/** A store's support thread offers official support's replies, not the store's own. */
export function getReplyStoreId({ type, storeId }: ConversationParties): OwnerStoreId {
  return type === 'store' ? storeId : null;
}

function createMissingReplyError() {
  return createNotFoundError('Canned reply');
}

/** The count limit keeps the list within one page. */
export async function listCannedReplies(
  { database }: ServerContext,
  storeId: OwnerStoreId,
): Promise<Page<CannedReply>> {
  const items = await database
    .selectFrom('cannedReplies')
    .selectAll()
    .where(({ and }) => and({ storeId }))
    .orderBy('id')
    .execute();
  return { items, nextCursor: null };
}

export function readCannedReply({ database }: ServerContext, storeId: OwnerStoreId, id: string) {
  return database
    .selectFrom('cannedReplies')
    .select(['question', 'answer'])
    .where(({ and }) => and({ id, storeId }))
    .executeTakeFirstOrThrow(createMissingReplyError);
}

export function createCannedReply(
  context: ServerContext,
  storeId: OwnerStoreId,
  input: CannedReplyInput,
): Promise<CannedReply> {
  return runTransaction(context, async (transaction) => {
    await acquireAdvisoryLock(transaction, `canned-replies:${storeId}`);
    const { items } = await listCannedReplies(transaction, storeId);
    if (items.length >= CANNED_REPLY_LIMITS.count) {
      throw createSizeError('cannedReplyCount', CANNED_REPLY_LIMITS.count);
    }
    return transaction.database
      .insertInto('cannedReplies')
      .values({ ...input, storeId })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function updateCannedReply(
  { database }: ServerContext,
  storeId: OwnerStoreId,
  id: string,
  input: CannedReplyInput,
): Promise<CannedReply> {
  return database
    .updateTable('cannedReplies')
    .set(input)
    .where(({ and }) => and({ id, storeId }))
    .returningAll()
    .executeTakeFirstOrThrow(createMissingReplyError);
}

export function deleteCannedReply(
  { database }: ServerContext,
  storeId: OwnerStoreId,
  id: string,
): Promise<CannedReply> {
  return database
    .deleteFrom('cannedReplies')
    .where(({ and }) => and({ id, storeId }))
    .returningAll()
    .executeTakeFirstOrThrow(createMissingReplyError);
}
