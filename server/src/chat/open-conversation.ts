import type { User } from '@nahar/shared/accounts/types';
import type { OpenConversationInput } from '@nahar/shared/chat/schemas';
import type { Conversation } from '@nahar/shared/chat/types';
import { lockUser } from '../accounts/users';
import { ApiError, createFieldError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { findStoreRole } from '../stores/access';
import { authorizeConversation, type ConversationParties } from './members';
import { readConversation } from './select-conversations';

function resolveParties(user: User, { type, storeId, buyerId }: OpenConversationInput): ConversationParties {
  if (type === 'official') return { type, storeId: storeId ?? null, buyerId: storeId ? null : user.id };
  if (!storeId) throw createFieldError('storeId', 'required');
  return { type, storeId, buyerId: buyerId ?? user.id };
}

/** Also locks the buyer, so that account deletion cannot miss the new conversation. */
async function hasOrdered({ database }: ServerContext, buyerId: string, storeId: string): Promise<boolean> {
  const order = await database
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.buyerId')
    .select('orders.id')
    .where('orders.buyerId', '=', buyerId)
    .where('orders.storeId', '=', storeId)
    .where('users.deleted', '=', false)
    .limit(1)
    .forShare('users')
    .executeTakeFirst();
  return order !== undefined;
}

/** Anyone may write to a listed store. An order lets either party write first, even during a suspension. */
async function assertCanStart(
  context: ServerContext,
  user: User,
  { buyerId, storeId }: ConversationParties,
): Promise<void> {
  if (!storeId) return;
  const role = await findStoreRole(context, storeId, user.id);
  if (!role || role.status === 'closed') throw createNotFoundError('Store');
  if (!buyerId || (await hasOrdered(context, buyerId, storeId))) return;
  if (buyerId !== user.id) throw createNotFoundError('Conversation');
  if (role.isOwner) throw new ApiError('forbidden', 'An owner cannot write to their own store');
  if (role.status !== 'approved') throw createNotFoundError('Store');
}

async function findOrCreateConversation(
  context: ServerContext,
  user: User,
  parties: ConversationParties,
): Promise<{ id: string }> {
  const conversationQuery = context.database
    .selectFrom('conversations')
    .select('id')
    .where(({ and }) => and(parties));
  const existing = await conversationQuery.executeTakeFirst();
  if (existing) return existing;

  await lockUser(context, user.id);
  await assertCanStart(context, user, parties);
  await context.database
    .insertInto('conversations')
    .values(parties)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return conversationQuery.executeTakeFirstOrThrow();
}

/** Returns the existing or new conversation. For a user who is not a member, the insert is rolled back. */
export function openConversation(
  context: ServerContext,
  user: User,
  input: OpenConversationInput,
): Promise<Conversation> {
  return runTransaction(context, async (transaction) => {
    const { id } = await findOrCreateConversation(transaction, user, resolveParties(user, input));
    return readConversation(transaction, await authorizeConversation(transaction, user, id));
  });
}
