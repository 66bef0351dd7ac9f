import { sql } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';

/** The caller's transaction has locked the user, so no store can become theirs before it ends. */
export async function assertOwnsNoStore({ database }: ServerContext, userId: string): Promise<void> {
  const store = await database
    .selectFrom('stores')
    .select('id')
    .where('ownerId', '=', userId)
    .where('status', '<>', sql.lit('closed'))
    .executeTakeFirst();
  if (store)
    throw new ApiError('owns_store', 'The user owns a store that is not closed', { storeId: store.id });
}
