import { OVERDUE_AFTER_DAYS } from '@nahar/shared/admin/types';
import type { Order } from '@nahar/shared/orders/types';
import { useState } from 'react';
import { useListAdminOrdersInfiniteQuery } from '../../../api/adminApi';
import { Banner, EmptyState, ListRow, SearchField, Text } from '../../../components';
import type { Column } from '../../../components/data';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCommonText, useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { OrderCard } from '../../orders/components/OrderCard';
import { OrderStatusBadge } from '../../orders/components/OrderStatusBadge';
import { AdminListScreen } from '../components/AdminListScreen';
import { useDetailSelection } from '../hooks/useDetailSelection';
import type { AdminScreenProps } from '../navigation';
import { AdminOrderDetail } from './AdminOrderDetail';

export function AdminOrdersScreen({ route }: AdminScreenProps<'AdminOrders'>) {
  const t = useAdminText();
  const common = useCommonText();
  const format = useFormat();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useListAdminOrdersInfiniteQuery({ q });
  const orderId = route.params?.orderId;
  const { openDetail, closeDetail } = useDetailSelection({
    paramName: 'orderId',
    selectedId: orderId,
    defaultId: query.currentData?.pages[0]?.items[0]?.id,
    filterKey: q,
  });
  const emptyKey = q ? 'noMatch' : 'noneOverdue';

  const secondaryColumns: Column<Order>[] = [
    {
      key: 'buyer',
      title: t('labels.buyer'),
      render: ({ buyerName }) => buyerName ?? t('orders.formerBuyer'),
    },
    { key: 'total', title: common('total'), render: ({ totalIqd }) => format.iqd(totalIqd) },
    { key: 'createdAt', title: t('orders.placed'), render: ({ createdAt }) => format.timeAgo(createdAt) },
  ];
  const columns: Column<Order>[] = [
    {
      key: 'order',
      title: t('orders.order'),
      render: ({ number, store }) => <ListRow title={String(number)} subtitle={store.name} />,
    },
    ...(orderId ? [] : secondaryColumns),
    {
      key: 'status',
      title: t('labels.status'),
      width: 120,
      render: ({ status }) => <OrderStatusBadge status={status} />,
    },
  ];
  const overdueRule = t('orders.overdueRule', {
    pendingDays: common('days', { count: OVERDUE_AFTER_DAYS.pending }),
    openDays: common('days', { count: OVERDUE_AFTER_DAYS.open }),
  });
  const filters = (
    <>
      <SearchField
        inputMode="tel"
        label={t('orders.search')}
        value={searchText}
        onChangeText={setSearchText}
        ltr={searchText !== ''}
      />
      {!q && <Banner icon="clock-outline" title={t('orders.overdue')} message={overdueRule} />}
    </>
  );

  function renderCard(order: Order) {
    const time = (
      <Text variant="caption" tone="muted">
        {format.timeAgo(order.createdAt)}
      </Text>
    );
    return (
      <OrderCard
        order={order}
        counterparty={{ icon: 'storefront-outline', label: order.store.name }}
        time={time}
        onPress={() => openDetail(order)}
      />
    );
  }

  return (
    <AdminListScreen
      title={t('sections.AdminOrders')}
      query={query}
      columns={columns}
      renderCard={renderCard}
      filters={filters}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t(`orders.${emptyKey}.title`)}
          message={t(`orders.${emptyKey}.message`)}
        />
      }
      selectedId={orderId}
      onSelect={openDetail}
      detail={orderId && <AdminOrderDetail key={orderId} orderId={orderId} onClose={closeDetail} />}
    />
  );
}
