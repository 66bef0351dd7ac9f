import { OWNER_PERMISSIONS } from '@nahar/shared/stores/permissions';
import type { StoreMembership } from '@nahar/shared/stores/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { toJsonb } from '../platform/database/expressions';
import type { UserIdentity } from '../platform/server-module';
import { STORE_SUMMARY } from './store-summary';

/** Lists the user's own store first, then the stores that they work at or are invited to. */
export async function listMemberships(
  { database }: ServerContext,
  user: UserIdentity,
): Promise<StoreMembership[]> {
  const { rows } = await sql<StoreMembership>`
    with memberships (store_id, role, perms, transfer_offered) as (
      select id, 'owner', ${toJsonb(OWNER_PERMISSIONS)}, false
      from stores where owner_id = ${user.id} and status <> 'closed'
      union all
      select store_id, case when user_id is null then 'invited' else 'staff' end, perms, transfer_offered
      from staff_members where phone = ${user.phone}
    )
    select ${STORE_SUMMARY}::jsonb || jsonb_build_object('status', stores.status) as store,
      role, perms, transfer_offered
    from memberships join stores on stores.id = memberships.store_id
    order by role = 'owner' desc, stores.id
  `.execute(database);
  return rows;
}
