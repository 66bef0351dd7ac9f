import { addDays, getDayStart } from '@nahar/shared/dates/baghdad-time';
import type { DayRange } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';

/** An order belongs to the Baghdad day on which it ended. */
export function selectEndedOrders({ database }: ServerContext, storeId: string, { from, to }: DayRange) {
  return database
    .selectFrom('orders')
    .where('orders.storeId', '=', storeId)
    .where('orders.endedAt', '>=', getDayStart(from).toISOString())
    .where('orders.endedAt', '<', getDayStart(addDays(to, 1)).toISOString());
}

export function selectDeliveredOrders(context: ServerContext, storeId: string, range: DayRange) {
  return selectEndedOrders(context, storeId, range).where('orders.status', '=', sql.lit('delivered'));
}
