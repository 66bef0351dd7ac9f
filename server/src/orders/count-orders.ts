import { OPEN_ORDER_STATUSES, ORDER_STATUSES } from '@nahar/shared/orders/status';
import type { OrderStatusCounts } from '@nahar/shared/orders/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import {
  buildStatusCondition,
  listSearchConditions,
  selectPartyOrders,
  type OrderScope,
} from './filter-orders';

/** Selects partial counts, of which several may have the same status. */
function selectStatusCounts(context: ServerContext, scope: OrderScope) {
  const counts = selectPartyOrders(context, scope)
    .select(['status', sql<number>`count(*)`.as('count')])
    .groupBy('status');
  if (scope.q) {
    // Each branch is an index-only scan. With `or`, PostgreSQL would read the table row of every match.
    return listSearchConditions(scope.q)
      .map((condition) => counts.where(condition))
      .reduce((union, branch) => union.unionAll(branch));
  }
  if (!scope.storeId || scope.buyerId) return counts;

  // Most of a store's orders have ended, and those are already counted by day.
  const endedCounts = context.database
    .selectFrom('dailyOrderTotals')
    .select(['status', sql<number>`sum(order_count)`.as('count')])
    .where('storeId', '=', scope.storeId)
    .groupBy('status');
  return counts.where(buildStatusCondition(OPEN_ORDER_STATUSES)).unionAll(endedCounts);
}

export async function countOrdersByStatus(
  context: ServerContext,
  scope: OrderScope,
): Promise<OrderStatusCounts> {
  const rows = await selectStatusCounts(context, scope).execute();
  const entries = ORDER_STATUSES.map((status) => [
    status,
    rows.filter((row) => row.status === status).reduce((sum, row) => sum + row.count, 0),
  ]);
  return Object.fromEntries(entries);
}
