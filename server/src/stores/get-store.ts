import type { User } from '@nahar/shared/accounts/types';
import type { Store } from '@nahar/shared/stores/types';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { findStoreRole, meetsRequirement } from './access';
import { STORE_COLUMNS } from './store-rows';

/** Anyone can read an approved store. Its members and admins can also read it in other statuses. */
export async function getStore(context: ServerContext, user: User | null, storeId: string): Promise<Store> {
  const store = await context.database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Store'));
  const role = user ? await findStoreRole(context, storeId, user.id) : undefined;
  if (user?.role === 'admin' || meetsRequirement(role, 'owner')) return store;
  if (store.status !== 'approved' && !meetsRequirement(role, 'member')) throw createNotFoundError('Store');

  const { licencePhotoUrl, statusReason, ...publicStore } = store;
  return publicStore;
}
