import { isLaterStatus } from '@nahar/shared/orders/status';
import type { Order, OrderPage, OrderStatusEvent } from '@nahar/shared/orders/types';
import type { RootState } from '../store/rootReducer';
import type { AppDispatch } from '../store/store';
import { ordersApi } from './ordersApi';

type OrderMove = Omit<OrderStatusEvent, 'storeId'>;

/** The event does not name who made the move; the refetch that follows it does. */
function advanceOrder(order: Order, { orderId, status, at }: OrderMove): void {
  if (order.id !== orderId || !isLaterStatus(status, order.status)) return;
  order.status = status;
  order.history.push({
    status,
    at,
    byUserId: '',
    byName: null,
    byParty: status === 'cancelled' ? 'buyer' : 'store',
  });
}

/** Applies a move to every cached copy of its order, ahead of the refetch. Ignores a late event. */
export function advanceCachedOrder(event: OrderMove) {
  return (dispatch: AppDispatch, getState: () => RootState): void => {
    const { updateQueryData, selectCachedArgsForQuery } = ordersApi.util;
    const advanceList = ({ pages }: { pages: OrderPage[] }) => {
      for (const order of pages.flatMap((page) => page.items)) advanceOrder(order, event);
    };

    dispatch(updateQueryData('getOrder', event.orderId, (order) => advanceOrder(order, event)));
    for (const endpointName of ['listOrders', 'listStoreOrders'] as const) {
      for (const filters of selectCachedArgsForQuery(getState(), endpointName)) {
        dispatch(updateQueryData(endpointName, filters, advanceList));
      }
    }
  };
}
