import type { Store } from '@nahar/shared/stores/types';
import type { Updateable } from 'kysely';
import { emitAccountChanged } from '../accounts/users';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import type { Tables } from '../platform/database/tables';

/** A store as its owner and admins see it. */
export type PrivateStore = Required<Store>;

export const STORE_LISTING_COLUMNS = [
  'stores.id',
  'stores.name',
  'stores.verified',
  'stores.logoUrl',
  'stores.coverUrl',
  'stores.about',
  'stores.ratingAvg',
  'stores.ratingCount',
  'stores.governorates',
  'stores.deliveryFeeIqd',
  'stores.deliveryOverrides',
] as const;

export const STORE_COLUMNS = [
  ...STORE_LISTING_COLUMNS,
  'stores.ownerId',
  'stores.status',
  'stores.statusReason',
  'stores.licencePhotoUrl',
  'stores.contactPhone',
  'stores.policy',
  'stores.createdAt',
] as const;

/** Waits for the store's running checkouts and blocks new ones until the transaction ends. */
export function lockStore({ database }: ServerContext, storeId: string): Promise<PrivateStore> {
  return database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('id', '=', storeId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Store'));
}

/** Repeats the route's access check under the lock, because a transfer or closure may have come between. */
export async function lockOwnedStore(
  context: ServerContext,
  storeId: string,
  ownerId: string,
): Promise<PrivateStore> {
  const store = await lockStore(context, storeId);
  if (store.status === 'closed') throw createNotFoundError('Store');
  if (store.ownerId !== ownerId) throw new ApiError('forbidden', 'Store access "owner" is required');
  return store;
}

/** Updates a store and emits `account:changed` to its owner, staff and invited users. */
export async function updateStore(
  context: ServerContext,
  storeId: string,
  changes: Updateable<Tables['stores']>,
): Promise<PrivateStore> {
  const store = await context.database
    .updateTable('stores')
    .set(changes)
    .where('id', '=', storeId)
    .returning(STORE_COLUMNS)
    .executeTakeFirstOrThrow();
  const staffUsers = await context.database
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.phone', 'staffMembers.phone')
    .select('users.id')
    .where('storeId', '=', storeId)
    .execute();
  emitAccountChanged(context, [store.ownerId, ...staffUsers.map(({ id }) => id)]);
  return store;
}
