import type { Order } from '@nahar/shared/orders/types';
import { PagedList } from '../../../components';
import { useStoreOrdersText } from '../../../i18n/storeOrders';
import { useIsWide } from '../../../theme';
import { DashboardTabScreen } from '../components/DashboardTabScreen';
import { useDashboardNavigation, type DashboardScreenProps } from '../navigation';
import { NoOrders } from './components/NoOrders';
import { OfflineNotice } from './components/OfflineNotice';
import { OrderFilters } from './components/OrderFilters';
import { OrderSplitView } from './components/OrderSplitView';
import { StoreOrderCard } from './components/StoreOrderCard';
import { StoreOrderDetail } from './components/StoreOrderDetail';
import { useStoreOrders } from './hooks/useStoreOrders';

function OrderCardList() {
  const t = useStoreOrdersText();
  const navigation = useDashboardNavigation();
  const orderList = useStoreOrders();

  /** Pushing keeps the list's filters and scroll position, and makes the system's Back return to it. */
  function openOrder(orderId: string) {
    navigation.push('DashboardTabs', { screen: 'StoreOrders', params: { orderId } });
  }

  return (
    <DashboardTabScreen title={t('title')} scroll={false}>
      <PagedList
        query={orderList.query}
        header={
          <>
            <OrderFilters orderList={orderList} />
            <OfflineNotice />
          </>
        }
        empty={<NoOrders orderList={orderList} />}
        renderItem={(order: Order, index) => (
          <StoreOrderCard order={order} isFirst={index === 0} onPress={() => openOrder(order.id)} />
        )}
      />
    </DashboardTabScreen>
  );
}

export function StoreOrdersScreen({ route, navigation }: DashboardScreenProps<'StoreOrders'>) {
  const t = useStoreOrdersText();
  const isWide = useIsWide();
  const orderId = route.params?.orderId;

  function selectOrder(selectedOrderId: string | undefined) {
    navigation.setParams({ orderId: selectedOrderId });
  }

  /** An order that was opened by a link has no list beneath it. */
  function closeOrder() {
    const stackNavigation = navigation.getParent();
    if (stackNavigation && stackNavigation.getState().index > 0) stackNavigation.goBack();
    else selectOrder(undefined);
  }

  if (isWide) {
    return (
      <DashboardTabScreen title={t('title')} scroll={false} width="full">
        <OrderSplitView orderId={orderId} onSelect={selectOrder} />
      </DashboardTabScreen>
    );
  }
  return orderId ? (
    <StoreOrderDetail key={orderId} layout="screen" orderId={orderId} onClose={closeOrder} />
  ) : (
    <OrderCardList />
  );
}
