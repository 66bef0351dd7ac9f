import { useCountPendingOrdersQuery } from '../../../../api/ordersApi';
import { useOrderPolling } from '../../../orders/hooks/useOrderPolling';

export function usePendingOrderCount(storeId: string, enabled: boolean): number {
  return useCountPendingOrdersQuery(storeId, { ...useOrderPolling(), skip: !enabled }).currentData ?? 0;
}
