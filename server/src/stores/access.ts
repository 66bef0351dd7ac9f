import type { User } from '@nahar/shared/accounts/types';
import type { StorePermission, StorePermissions, StoreStatus } from '@nahar/shared/stores/types';
import { sql, type RawBuilder } from 'kysely';
import { requireUser } from '../accounts/access';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import type { AccessRule } from '../platform/http/route';

export type StoreRequirement = StorePermission | 'member' | 'owner';

export interface StoreRole {
  status: StoreStatus;
  isOwner: boolean;
  /** Null unless the user is staff who accepted the invitation. */
  perms: StorePermissions | null;
}

/** Returns what the user is to the store, or undefined when the store does not exist. */
export function findStoreRole(
  { database }: ServerContext,
  storeId: string,
  userId: string,
): Promise<StoreRole | undefined> {
  return database
    .selectFrom('stores')
    .leftJoin('staffMembers', (join) =>
      join.onRef('staffMembers.storeId', '=', 'stores.id').on('staffMembers.userId', '=', userId),
    )
    .select(['stores.status', 'staffMembers.perms', sql<boolean>`stores.owner_id = ${userId}`.as('isOwner')])
    .where('stores.id', '=', storeId)
    .executeTakeFirst();
}

export function meetsRequirement(role: StoreRole | undefined, requirement: StoreRequirement): boolean {
  if (!role || role.status === 'closed') return false;
  if (role.isOwner) return true;
  if (!role.perms || requirement === 'owner') return false;
  return requirement === 'member' || role.perms[requirement];
}

/** Guards a route whose path has `:storeId`. An outsider gets `not_found` for a store that buyers cannot see. */
export function requireStore(requirement: StoreRequirement): AccessRule<User> {
  return {
    name: `store:${requirement}`,
    async authorize(context, request) {
      const user = await requireUser.authorize(context, request);
      const role = await findStoreRole(context, request.params.storeId ?? '', user.id);
      if (meetsRequirement(role, requirement)) return user;
      const canSeeStore =
        role && (role.status === 'approved' || user.role === 'admin' || meetsRequirement(role, 'member'));
      throw canSeeStore
        ? new ApiError('forbidden', `Store access "${requirement}" is required`)
        : createNotFoundError('Store');
    },
  };
}

/** Selects the owner and the staff who hold a permission: the recipients of its events and notifications. */
export function selectStoreUserIds(storeId: string, permission: StorePermission): RawBuilder<{ id: string }> {
  return sql`
    select owner_id as id from stores where id = ${storeId}
    union
    select user_id from staff_members
    where store_id = ${storeId} and user_id is not null and (perms ->> ${permission})::boolean
  `;
}

export async function listStoreUserIds(
  { database }: ServerContext,
  storeId: string,
  permission: StorePermission,
): Promise<string[]> {
  const { rows } = await selectStoreUserIds(storeId, permission).execute(database);
  return rows.map(({ id }) => id);
}
