import type { AdminOverview } from '@nahar/shared/admin/types';
import { STORE_STATUSES } from '@nahar/shared/stores/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { IS_ORDER_OVERDUE } from './find-orders';

export function getOverview({ database }: ServerContext): Promise<AdminOverview> {
  const storeCounts = sql<AdminOverview['storeCounts']>`(
    select json_object_agg(statuses.status, (select count(*) from stores where status = statuses.status))
    from unnest(${STORE_STATUSES}::text[]) as statuses (status)
  )`;
  return database
    .selectNoFrom([
      storeCounts.as('storeCounts'),
      sql<number>`(select count(*) from orders where ${IS_ORDER_OVERDUE})`.as('overdueOrderCount'),
      sql<number>`(select count(*) from products where hidden_reason is not null)`.as('hiddenProductCount'),
      sql<number>`(select count(*) from users where ordering_blocked and not deleted)`.as(
        'blockedBuyerCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
