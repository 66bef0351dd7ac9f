import type { OrderStatusFilter } from '@nahar/shared/orders/schemas';
import { useState } from 'react';
import { useListStoreOrdersInfiniteQuery } from '../../../../api/ordersApi';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useOrderPolling } from '../../../orders/hooks/useOrderPolling';
import { useDashboardStore } from '../../useDashboardStore';

export function useStoreOrders() {
  const { storeId } = useDashboardStore();
  const [status, setStatus] = useState<OrderStatusFilter | undefined>('open');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListStoreOrdersInfiniteQuery({ storeId, status, q }, useOrderPolling());

  /** A new search starts across every status. */
  function changeSearchText(text: string) {
    if (searchText === '') setStatus(undefined);
    setSearchText(text);
  }

  function clearFilters() {
    setStatus(undefined);
    setSearchText('');
  }

  return {
    query,
    filterKey: `${status}:${q}`,
    status,
    setStatus,
    searchText,
    changeSearchText,
    clearFilters,
  };
}

export type StoreOrderList = ReturnType<typeof useStoreOrders>;
