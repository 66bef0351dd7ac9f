import type { AdminStoresQuery } from '@nahar/shared/admin/schemas';
import type { AdminStore, AdminStoreDetail } from '@nahar/shared/admin/types';
import type { Page } from '@nahar/shared/api/pagination';
import { parsePhone } from '@nahar/shared/phone/parse-phone';
import { sql } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { selectPage } from '../platform/database/pagination';
import { findStoreIdsByName } from '../stores/find-store-ids-by-name';
import { STORE_COLUMNS } from '../stores/store-rows';

function selectAdminStores({ database }: ServerContext) {
  return database
    .selectFrom('stores')
    .innerJoin('users', 'users.id', 'stores.ownerId')
    .select([...STORE_COLUMNS, 'stores.submittedAt', 'users.name as ownerName', 'users.phone as ownerPhone']);
}

/** `q` is a store's name, or the phone number of the store or its owner. Applications come oldest first. */
export async function listAdminStores(
  context: ServerContext,
  query: AdminStoresQuery,
): Promise<Page<AdminStore>> {
  const { q = '', status } = query;
  const { phone } = parsePhone(q);
  let stores = selectAdminStores(context);
  if (status) stores = stores.where('stores.status', '=', status);
  if (phone) stores = stores.where(sql<boolean>`${phone} in (users.phone, stores.contact_phone)`);
  else if (q) stores = stores.where(equalsAny('stores.id', await findStoreIdsByName(context, q)));
  return status === 'pending'
    ? selectPage(stores, 'stores.id', query, 'asc')
    : selectPage(stores, 'stores.id', query);
}

export function getAdminStore(context: ServerContext, storeId: string): Promise<AdminStoreDetail> {
  return selectAdminStores(context)
    .select([
      sql<number>`(select count(*) from products where store_id = stores.id and active)`.as(
        'activeProductCount',
      ),
      sql<number>`(select count(*) from orders where store_id = stores.id and status = 'pending')`.as(
        'pendingOrderCount',
      ),
    ])
    .where('stores.id', '=', storeId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Store'));
}
