import { isOrderOpen } from '@nahar/shared/orders/status';
import { ordersApi, useGetOrderQuery } from '../../../api/ordersApi';
import { useOrderPolling } from './useOrderPolling';

/** Reads an order, and polls it until it ends. */
export function useLiveOrder(orderId: string) {
  const { currentData: order } = ordersApi.endpoints.getOrder.useQueryState(orderId);
  return useGetOrderQuery(orderId, useOrderPolling(order !== undefined && isOrderOpen(order.status)));
}
