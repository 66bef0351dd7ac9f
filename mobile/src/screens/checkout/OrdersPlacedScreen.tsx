import type { Order } from '@nahar/shared/orders/types';
import { AsyncContent, Banner, Button, EmptyState, Row, Screen, SkeletonList } from '../../components';
import { useCheckoutText } from '../../i18n/checkout';
import { useOrdersText } from '../../i18n/orders';
import { openTab } from '../../navigation/navigationRef';
import { selectLastCheckout } from '../../store/checkoutSlice';
import { useAppSelector } from '../../store/hooks';
import { BuyerOrderCard } from '../orders/components/BuyerOrderCard';
import { useLiveOrder } from '../orders/hooks/useLiveOrder';

function PlacedOrderCard({ orderId }: { orderId: string }) {
  return (
    <AsyncContent query={useLiveOrder(orderId)} skeleton={<SkeletonList count={1} />}>
      {(order: Order) => <BuyerOrderCard order={order} />}
    </AsyncContent>
  );
}

export function OrdersPlacedScreen() {
  const t = useCheckoutText();
  const ordersText = useOrdersText();
  const orderIds = useAppSelector(selectLastCheckout)?.orderIds;
  const openOrdersAction = { label: ordersText('myOrders'), onPress: () => openTab('Orders') };

  if (!orderIds) {
    return (
      <Screen title={ordersText('myOrders')}>
        <EmptyState icon="truck-fast-outline" title={ordersText('subtitle')} action={openOrdersAction} />
      </Screen>
    );
  }

  const footer = (
    <Row wrap>
      <Button flex {...openOrdersAction} />
      <Button flex variant="secondary" label={t('placed.continueShopping')} onPress={() => openTab('Home')} />
    </Row>
  );
  return (
    <Screen title={t('placed.title')} subtitle={t('cashOnDelivery')} footer={footer}>
      <Banner tone="success" title={t('payment', { count: orderIds.length })} message={t('placed.message')} />
      {orderIds.map((orderId) => (
        <PlacedOrderCard key={orderId} orderId={orderId} />
      ))}
    </Screen>
  );
}
