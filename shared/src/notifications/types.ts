import type { Page } from '../api/pagination';
import type { OrderStatus } from '../orders/status';

export type NotificationType =
  | `order_${Exclude<OrderStatus, 'pending'>}`
  | 'store_order_placed'
  | 'store_order_cancelled'
  | 'store_order_ended'
  | 'store_approved'
  | 'store_rejected'
  | 'store_suspended'
  | 'store_reinstated'
  | 'store_verified'
  | 'store_unverified'
  | 'store_transfer_offered'
  | 'store_transferred'
  | 'staff_invited'
  | 'staff_removed'
  | 'product_hidden'
  | 'review_received'
  | 'review_replied'
  | 'application_received';

/** Values for the notification's text. They never identify a buyer, so account deletion leaves no trace. */
export interface NotificationParams {
  storeName: string;
  orderNumber?: number;
  totalIqd?: number;
  productTitle?: string;
  reason?: string | null;
}

/** Also the payload of the `notification:new` socket event. */
export interface AppNotification {
  id: string;
  type: NotificationType;
  params: NotificationParams;
  orderId: string | null;
  storeId: string;
  read: boolean;
  createdAt: string;
}

export interface NotificationPage extends Page<AppNotification> {
  unreadCount: number;
}
