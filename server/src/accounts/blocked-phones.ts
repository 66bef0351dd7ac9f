// Carries an ordering block from a deleted account to the next account with the same phone number.
import type { ServerContext } from '../platform/context';
import { createKeyedHash } from '../platform/keyed-hash';
import type { UserIdentity } from '../platform/server-module';
import { lockUser } from './users';

function hashBlockedPhone(context: ServerContext, phone: string): string {
  return createKeyedHash(context, 'blocked-phone', phone);
}

/** Runs in the transaction that deletes `user`. */
export async function retainOrderingBlock(context: ServerContext, user: UserIdentity): Promise<void> {
  const { orderingBlocked } = await lockUser(context, user.id);
  if (!orderingBlocked) return;
  await context.database
    .insertInto('blockedPhones')
    .values({ phoneHash: hashBlockedPhone(context, user.phone) })
    .execute();
}

/** Runs in the transaction that signs `user` in. The block moves to the account, where an admin can lift it. */
export async function restoreOrderingBlock(context: ServerContext, user: UserIdentity): Promise<void> {
  const blockedPhone = await context.database
    .deleteFrom('blockedPhones')
    .where('phoneHash', '=', hashBlockedPhone(context, user.phone))
    .returning('phoneHash')
    .executeTakeFirst();
  if (!blockedPhone) return;
  await context.database
    .updateTable('users')
    .set({ orderingBlocked: true })
    .where('id', '=', user.id)
    .execute();
}
