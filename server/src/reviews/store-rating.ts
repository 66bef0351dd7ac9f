import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';

/** Recomputes a store's rating from its visible reviews. Call it in the transaction that changed them. */
export async function updateStoreRating({ database }: ServerContext, storeId: string): Promise<void> {
  // A separate statement takes the lock, so that the update's snapshot includes the previous holder's review.
  await database.selectFrom('stores').select('id').where('id', '=', storeId).forNoKeyUpdate().execute();
  await sql`
    update stores set (rating_avg, rating_count) = (
      select coalesce(avg(stars), 0), count(*) from reviews where store_id = ${storeId} and hidden_reason is null
    )
    where id = ${storeId}
  `.execute(database);
}
