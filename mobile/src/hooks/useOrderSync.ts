import { advanceCachedOrder } from '../api/advanceCachedOrder';
import { ordersApi } from '../api/ordersApi';
import { useAppDispatch } from '../store/hooks';
import { useSocketEvent } from './useSocketEvent';

export function useOrderSync(): void {
  const dispatch = useAppDispatch();
  useSocketEvent('order:status', (event) => {
    dispatch(advanceCachedOrder(event));
    dispatch(ordersApi.util.invalidateTags([{ type: 'Order', id: event.orderId }, 'OrderList']));
  });
}
