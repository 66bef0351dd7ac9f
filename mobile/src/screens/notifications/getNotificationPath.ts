import type { NotificationType } from '@nahar/shared/notifications/types';

/** A notification, or the data of a push message. */
export interface NotificationTarget {
  type?: string;
  orderId?: string | null;
  storeId?: string;
  conversationId?: string;
}

/** Returns the path of the screen that a notification opens. */
export function getNotificationPath({
  type = '',
  orderId,
  storeId,
  conversationId,
}: NotificationTarget): string {
  if (conversationId) return `/chats/${conversationId}`;
  const order = `/orders/${orderId}`;
  const dashboard = `/dashboard/${storeId}`;
  const reviews = `/reviews?storeId=${storeId}`;
  const paths: Record<string, string> = {
    order_confirmed: order,
    order_shipped: order,
    order_delivered: order,
    order_rejected: order,
    order_cancelled: order,
    order_undelivered: order,
    store_order_placed: dashboard + order,
    store_order_cancelled: dashboard + order,
    store_order_ended: dashboard + order,
    store_approved: dashboard,
    store_rejected: '/open-store',
    store_suspended: dashboard,
    store_reinstated: dashboard,
    store_verified: dashboard,
    store_unverified: dashboard,
    store_transfer_offered: '/profile',
    store_transferred: '/profile',
    staff_invited: '/profile',
    staff_removed: '/profile',
    product_hidden: `${dashboard}/products`,
    review_received: reviews,
    review_replied: reviews,
    application_received: `/admin/applications/${storeId}`,
  } satisfies Record<NotificationType, string>;
  return paths[type] ?? '/notifications';
}
