import { EmptyState } from '../../../../components';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { countOrders } from '../../../orders/countOrders';
import type { StoreOrderList } from '../hooks/useStoreOrders';

export function NoOrders({ orderList: { query, searchText, clearFilters } }: { orderList: StoreOrderList }) {
  const t = useStoreOrdersText();
  const showAllAction = { label: t('empty.showAll'), onPress: clearFilters };
  if (searchText)
    return <EmptyState icon="magnify-close" title={t('empty.noMatch')} action={showAllAction} />;

  const counts = query.currentData?.pages[0]?.counts;
  const hasOrders = counts && countOrders(counts, undefined) > 0;
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t(hasOrders ? 'empty.title' : 'empty.noneYet')}
      message={t('empty.message')}
      action={hasOrders ? showAllAction : undefined}
    />
  );
}
