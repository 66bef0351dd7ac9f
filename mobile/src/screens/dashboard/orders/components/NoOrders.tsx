import { EmptyState } from '../../../../components';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import type { StoreOrderList } from '../hooks/useStoreOrders';

export function NoOrders({ orderList: { searchText, status, clearFilters } }: { orderList: StoreOrderList }) {
  const t = useStoreOrdersText();
  const showAllAction = { label: t('empty.showAll'), onPress: clearFilters };
  if (searchText)
    return <EmptyState icon="magnify-close" title={t('empty.noMatch')} action={showAllAction} />;
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={status && showAllAction}
    />
  );
}
