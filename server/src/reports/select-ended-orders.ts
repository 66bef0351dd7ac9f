import { addDays, getDayStart } from '@nahar/shared/dates/baghdad-time';
import type { DayRange } from '@nahar/shared/reports/types';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';

/** An order belongs to the Baghdad day on which it ended. */
function buildRangeCondition(
  table: 'orders' | 'deliveredLines',
  storeId: string,
  { from, to }: DayRange,
): RawBuilder<boolean> {
  const endedAt = sql.ref(`${table}.endedAt`);
  return sql`
    ${sql.ref(`${table}.storeId`)} = ${storeId}
    and ${endedAt} >= ${getDayStart(from).toISOString()}
    and ${endedAt} < ${getDayStart(addDays(to, 1)).toISOString()}
  `;
}

export function selectEndedOrders({ database }: ServerContext, storeId: string, range: DayRange) {
  return database.selectFrom('orders').where(buildRangeCondition('orders', storeId, range));
}

export function selectDeliveredOrders(context: ServerContext, storeId: string, range: DayRange) {
  return selectEndedOrders(context, storeId, range).where('orders.status', '=', sql.lit('delivered'));
}

export function selectDeliveredLines({ database }: ServerContext, storeId: string, range: DayRange) {
  return database.selectFrom('deliveredLines').where(buildRangeCondition('deliveredLines', storeId, range));
}
