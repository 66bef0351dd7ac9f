import type { Order } from '@nahar/shared/orders/types';
import type { ReactNode } from 'react';
import { Price, Stack, Text, useLayoutWidth } from '../../../../components';
import type { Column } from '../../../../components/data';
import { PagedTable } from '../../../../components/data/PagedTable';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { OrderStatusBadge } from '../../../orders/components/OrderStatusBadge';
import { useOrderFormat } from '../../../orders/hooks/useOrderFormat';
import type { StoreOrderList } from '../hooks/useStoreOrders';
import { NoOrders } from './NoOrders';
import { WaitingTime } from './WaitingTime';

/** A narrower table keeps only the essential columns. */
const MIN_FULL_TABLE_WIDTH = 520;
const ESSENTIAL_COLUMN_KEYS = ['number', 'status'];

interface OrderTableProps {
  orderList: StoreOrderList;
  header: ReactNode;
  selectedOrderId: string | undefined;
  onSelect: (orderId: string) => void;
}

function useOrderColumns(): Column<Order>[] {
  const t = useStoreOrdersText();
  const format = useOrderFormat();
  return [
    {
      key: 'number',
      title: t('columns.number'),
      render: (order) => (
        <>
          <Text variant="small" weight="bold">
            {order.number}
          </Text>
          <WaitingTime order={order} />
        </>
      ),
    },
    {
      key: 'buyer',
      title: t('columns.buyer'),
      render: (order) => (
        <>
          <Text variant="label" numberOfLines={1} userText>
            {order.buyerName ?? t('formerBuyer')}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {format.area(order.address)}
          </Text>
        </>
      ),
    },
    {
      key: 'total',
      title: t('columns.total'),
      render: (order) => <Price size="small" amountIqd={order.totalIqd} />,
    },
    {
      key: 'status',
      title: t('columns.status'),
      render: (order) => <OrderStatusBadge status={order.status} />,
    },
  ];
}

export function OrderTable({ orderList, header, selectedOrderId, onSelect }: OrderTableProps) {
  const t = useStoreOrdersText();
  const [width, handleLayout] = useLayoutWidth(MIN_FULL_TABLE_WIDTH);
  const columns = useOrderColumns().filter(
    ({ key }) => width >= MIN_FULL_TABLE_WIDTH || ESSENTIAL_COLUMN_KEYS.includes(key),
  );
  return (
    <Stack flex padding="lg" onLayout={handleLayout}>
      {header}
      <PagedTable
        label={t('title')}
        query={orderList.query}
        columns={columns}
        empty={<NoOrders orderList={orderList} />}
        selectedId={selectedOrderId}
        onSelect={(order) => onSelect(order.id)}
      />
    </Stack>
  );
}
