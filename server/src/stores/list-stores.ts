import type { Page } from '@nahar/shared/api/pagination';
import type { StoreDirectoryQuery } from '@nahar/shared/stores/schemas';
import type { StoreListing } from '@nahar/shared/stores/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { toPage } from '../platform/database/pagination';
import { findStoreIdsByName } from './find-store-ids-by-name';
import { STORE_LISTING_COLUMNS } from './store-rows';

/** Lists approved stores: verified ones first, then by rating weighted by its review count. */
export async function listStores(
  context: ServerContext,
  { q, verified, governorate, cursor, limit }: StoreDirectoryQuery,
): Promise<Page<StoreListing>> {
  let stores = context.database
    .selectFrom('stores')
    .select(STORE_LISTING_COLUMNS)
    .where('status', '=', sql.lit('approved'));
  if (q) stores = stores.where(equalsAny('id', await findStoreIdsByName(context, q)));
  if (verified) stores = stores.where('verified', '=', true);
  if (governorate) stores = stores.where(sql<boolean>`${governorate} = any(governorates)`);
  if (cursor) {
    stores = stores.where(
      sql<boolean>`(directory_rank, id) < (select directory_rank, id from stores where id = ${cursor})`,
    );
  }
  const rows = await stores
    .orderBy('directoryRank', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (store) => store.id);
}
