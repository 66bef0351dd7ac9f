import type { Order, OrderItem } from '@nahar/shared/orders/types';
import { Fragment, type ReactNode } from 'react';
import { Card, Divider, Stack } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useOrdersText } from '../../../i18n/orders';
import { AmountRow } from './AmountRow';
import { OrderItemRow } from './OrderItemRow';

interface OrderItemsCardProps {
  order: Order;
  renderItem?: (item: OrderItem) => ReactNode;
}

export function OrderItemsCard({ order, renderItem }: OrderItemsCardProps) {
  const t = useOrdersText();
  const common = useCommonText();
  return (
    <Card>
      {order.items.map((item) => (
        <Fragment key={item.productId}>
          {renderItem ? renderItem(item) : <OrderItemRow item={item} />}
        </Fragment>
      ))}
      <Divider />
      <Stack gap="xs">
        <AmountRow label={t('subtotal')} amountIqd={order.subtotalIqd} />
        <AmountRow label={t('deliveryFee')} amountIqd={order.deliveryFeeIqd} />
        <AmountRow isTotal label={common('total')} amountIqd={order.totalIqd} />
      </Stack>
    </Card>
  );
}
