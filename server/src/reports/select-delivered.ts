import { addDays, getDayStart } from '@nahar/shared/dates/baghdad-time';
import type { DayRange } from '@nahar/shared/reports/types';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';

/** An order belongs to the Baghdad day on which it ended. */
function buildRangeCondition(storeId: string, { from, to }: DayRange): RawBuilder<boolean> {
  return sql`
    store_id = ${storeId}
    and ended_at >= ${getDayStart(from).toISOString()}
    and ended_at < ${getDayStart(addDays(to, 1)).toISOString()}
  `;
}

export function selectDeliveredOrders({ database }: ServerContext, storeId: string, range: DayRange) {
  return database
    .selectFrom('orders')
    .where(buildRangeCondition(storeId, range))
    .where('status', '=', sql.lit('delivered'));
}

export function selectDeliveredLines({ database }: ServerContext, storeId: string, range: DayRange) {
  return database.selectFrom('deliveredLines').where(buildRangeCondition(storeId, range));
}
