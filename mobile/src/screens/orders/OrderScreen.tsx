import { isOrderOpen, listNextStatuses } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { AsyncContent, Button, getVisibleData, Row, Screen } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOrdersText } from '../../i18n/orders';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BuyerOrderDetail } from './components/BuyerOrderDetail';
import { CancelOrderButton } from './components/CancelOrderButton';
import { LiveBadge } from './components/LiveBadge';
import { OrderAgainButton } from './components/OrderAgainButton';
import { OrderSkeleton } from './components/OrderSkeleton';
import { useLiveOrder } from './hooks/useLiveOrder';

function BuyerActions({ order }: { order: Order }) {
  const t = useOrdersText();
  const navigation = useAppNavigation();
  return (
    <Row wrap>
      <Button
        flex
        icon="chat-processing-outline"
        label={t('chatWithStore')}
        onPress={() => navigation.navigate('NewConversation', { storeId: order.storeId, orderId: order.id })}
      />
      {listNextStatuses(order.status, 'buyer').includes('cancelled') && (
        <CancelOrderButton orderId={order.id} />
      )}
      {!isOrderOpen(order.status) && <OrderAgainButton flex order={order} />}
    </Row>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const t = useOrdersText();
  const user = useCurrentUser();
  const query = useLiveOrder(route.params.orderId);
  const order = getVisibleData<Order>(query);
  const isBuyer = order?.buyerId === user?.id;

  return (
    <Screen
      title={order ? t('orderNumber', { number: order.number }) : t('order')}
      subtitle={order?.store.name}
      actions={order && isOrderOpen(order.status) && <LiveBadge />}
      footer={order && isBuyer && <BuyerActions order={order} />}
      onRefresh={query.refetch}
    >
      <AsyncContent query={query} skeleton={<OrderSkeleton />}>
        {(loadedOrder: Order) => <BuyerOrderDetail order={loadedOrder} isBuyer={isBuyer} />}
      </AsyncContent>
    </Screen>
  );
}
