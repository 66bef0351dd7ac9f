import type { Order } from '@nahar/shared/orders/types';
import { useState } from 'react';
import { useListOrdersInfiniteQuery } from '../../api/ordersApi';
import { Chip, EmptyState, PagedList, Row, Screen } from '../../components';
import { useOrdersText } from '../../i18n/orders';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import { openTab } from '../../navigation/navigationRef';
import { BuyerOrderCard } from './components/BuyerOrderCard';
import { LiveBadge } from './components/LiveBadge';
import { countOrders } from './countOrders';
import { useOrderPolling } from './hooks/useOrderPolling';

const FILTERS = ['open', 'ended'] as const;

export function OrdersScreen() {
  const t = useOrdersText();
  const [status, setStatus] = useState<(typeof FILTERS)[number]>('open');
  const query = useListOrdersInfiniteQuery({ status }, useOrderPolling(status === 'open'));
  const counts = query.data?.pages[0]?.counts;

  const filterRow = (
    <Row wrap justify="between">
      <Row>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`filters.${filter}`)}
            count={counts && countOrders(counts, filter)}
            selected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </Row>
      <LiveBadge />
    </Row>
  );

  return (
    <Screen
      title={t('myOrders')}
      subtitle={t('subtitle')}
      showBack={false}
      scroll={false}
      actions={
        <>
          <CartButton />
          <InboxButton />
        </>
      }
    >
      <PagedList
        query={query}
        header={filterRow}
        renderItem={(order: Order) => <BuyerOrderCard order={order} />}
        empty={
          <EmptyState
            icon="truck-fast-outline"
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
