import { isOrderOpen } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { Badge, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOrderFormat } from '../hooks/useOrderFormat';
import { OrderAgainButton } from './OrderAgainButton';
import { OrderCard } from './OrderCard';

export function BuyerOrderCard({ order }: { order: Order }) {
  const format = useOrderFormat();
  const navigation = useAppNavigation();
  const isOpen = isOrderOpen(order.status);
  return (
    <OrderCard
      order={order}
      counterparty={{ icon: 'storefront-outline', label: isolateText(order.store.name) }}
      time={
        <Text variant="caption" tone="muted">
          {format.dateTime(order.createdAt)}
        </Text>
      }
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      {isOpen && order.expectedDay ? (
        <Badge icon="truck-fast-outline" label={format.expectedDay(order.expectedDay)} />
      ) : null}
      {!isOpen && <OrderAgainButton compact order={order} />}
    </OrderCard>
  );
}
