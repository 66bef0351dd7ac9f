import type { NotificationType } from '@nahar/shared/notifications/types';
import type { Order, OrderHistoryEntry, OrderStatusEvent } from '@nahar/shared/orders/types';
import { notifyUsers } from '../notifications/notify-users';
import type { ServerContext } from '../platform/context';
import { emitToUsers } from '../platform/realtime/emit';
import { listStoreUserIds } from '../stores/access';

/** The store is notified of the steps that it did not take itself. */
function getStoreNotificationType({ status, byParty }: OrderHistoryEntry): NotificationType | null {
  if (byParty === 'store') return null;
  if (byParty === 'admin') return 'store_order_ended';
  return status === 'pending' ? 'store_order_placed' : 'store_order_cancelled';
}

/**
 * Writes the notifications for an order's latest step, and emits `order:status` after the commit.
 * A caller that has already selected the store's recipients passes them as `knownStoreUserIds`.
 */
export async function announceOrderStatus(
  context: ServerContext,
  order: Order,
  knownStoreUserIds?: string[],
): Promise<void> {
  const { id: orderId, storeId, status } = order;
  const latestEntry = order.history.at(-1) as OrderHistoryEntry;
  const storeUserIds = knownStoreUserIds ?? (await listStoreUserIds(context, storeId, 'orders'));

  const event: OrderStatusEvent = { orderId, storeId, status, at: latestEntry.at };
  emitToUsers(context, [order.buyerId, ...storeUserIds], 'order:status', event);

  const subject = {
    orderId,
    storeId,
    params: { storeName: order.store.name, orderNumber: order.number, totalIqd: order.totalIqd },
  };
  if (status !== 'pending')
    await notifyUsers(context, [order.buyerId], { ...subject, type: `order_${status}` });
  const storeNotificationType = getStoreNotificationType(latestEntry);
  if (storeNotificationType)
    await notifyUsers(context, storeUserIds, { ...subject, type: storeNotificationType });
}
