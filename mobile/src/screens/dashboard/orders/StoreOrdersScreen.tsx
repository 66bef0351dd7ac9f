import type { Order } from '@nahar/shared/orders/types';
import { EmptyState, PagedList } from '../../../components';
import { SplitView } from '../../../components/data';
import { useStoreOrdersText } from '../../../i18n/storeOrders';
import { useIsWide } from '../../../theme';
import { DashboardTabScreen } from '../components/DashboardTabScreen';
import { useDashboardNavigation, type DashboardScreenProps } from '../navigation';
import { NoOrders } from './components/NoOrders';
import { OfflineNotice } from './components/OfflineNotice';
import { OrderFilters } from './components/OrderFilters';
import { OrderTable } from './components/OrderTable';
import { StoreOrderCard } from './components/StoreOrderCard';
import { StoreOrderDetail } from './components/StoreOrderDetail';
import { useStoreOrders } from './hooks/useStoreOrders';

interface OrderSplitViewProps {
  orderId: string | undefined;
  onSelect: (orderId: string | undefined) => void;
}

function OrderSplitView({ orderId, onSelect }: OrderSplitViewProps) {
  const t = useStoreOrdersText();
  const orderList = useStoreOrders();
  return (
    <DashboardTabScreen title={t('title')} scroll={false} width="full">
      <SplitView
        list={<OrderTable orderList={orderList} selectedOrderId={orderId} onSelect={onSelect} />}
        detail={
          orderId && (
            <StoreOrderDetail
              key={orderId}
              layout="pane"
              orderId={orderId}
              onClose={() => onSelect(undefined)}
            />
          )
        }
        placeholder={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('selectOrder.title')}
            message={t('selectOrder.message')}
          />
        }
      />
    </DashboardTabScreen>
  );
}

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

  if (isWide) return <OrderSplitView orderId={orderId} onSelect={selectOrder} />;
  return orderId ? (
    <StoreOrderDetail key={orderId} layout="screen" orderId={orderId} onClose={closeOrder} />
  ) : (
    <OrderCardList />
  );
}
