import { isLaterStatus, type OrderStatus } from '@nahar/shared/orders/status';
import type { Order, OrderHistoryEntry } from '@nahar/shared/orders/types';

const DELIVERY_STATUSES = ['confirmed', 'shipped', 'delivered'] as const;

export type TimelineStep =
  | { state: 'done' | 'current'; status: OrderStatus; entry: OrderHistoryEntry }
  | { state: 'upcoming'; status: (typeof DELIVERY_STATUSES)[number] };

/** Lists the steps that an order has taken, then those that remain until its delivery. */
export function listTimelineSteps(order: Order): TimelineStep[] {
  const reachedSteps = order.history.map((entry): TimelineStep => ({
    state: entry.status === order.status ? 'current' : 'done',
    status: entry.status,
    entry,
  }));
  const upcomingSteps = DELIVERY_STATUSES.filter((status) => isLaterStatus(status, order.status)).map(
    (status): TimelineStep => ({ state: 'upcoming', status }),
  );
  return [...reachedSteps, ...upcomingSteps];
}
