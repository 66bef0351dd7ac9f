import type { OrderStatusFilter } from '@nahar/shared/orders/schemas';
import { isOrderOpen, ORDER_STATUSES } from '@nahar/shared/orders/status';
import type { OrderStatusCounts } from '@nahar/shared/orders/types';

/** Sums the counts of the statuses that `filter` matches; of all statuses without a filter. */
export function countOrders(counts: OrderStatusCounts, filter: OrderStatusFilter | undefined): number {
  return ORDER_STATUSES.filter(
    (status) => !filter || filter === status || filter === (isOrderOpen(status) ? 'open' : 'ended'),
  ).reduce((sum, status) => sum + counts[status], 0);
}
