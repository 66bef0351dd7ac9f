import { listNextStatuses } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { useGetBuyerQuery } from '../../../api/adminApi';
import { useGetOrderQuery, useMoveOrderMutation } from '../../../api/ordersApi';
import { AsyncContent, Card, Divider, ListRow, Row, SkeletonList, StoreAvatar } from '../../../components';
import { useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { useOrdersText } from '../../../i18n/orders';
import { AddressRow } from '../../orders/components/AddressRow';
import { OrderItemsCard } from '../../orders/components/OrderItemsCard';
import { OrderTimeline } from '../../orders/components/OrderTimeline';
import { BuyerCard } from '../buyers/BuyerCard';
import { DecisionButton } from '../components/DecisionButton';
import { AdminDetail } from '../components/AdminDetail';
import { useAdminNavigation } from '../navigation';

function OrderBuyer({ buyerId }: { buyerId: string }) {
  const query = useGetBuyerQuery(buyerId);
  return (
    <AsyncContent query={query} skeleton={<SkeletonList count={1} />}>
      {(buyer) => <BuyerCard buyer={buyer} />}
    </AsyncContent>
  );
}

function OrderContent({ order }: { order: Order }) {
  const format = useFormat();
  const navigation = useAdminNavigation();
  const { store } = order;
  return (
    <>
      <OrderTimeline order={order} party="admin" />
      <OrderItemsCard order={order} />
      <Card>
        <ListRow
          leading={<StoreAvatar store={store} size={44} />}
          title={store.name}
          subtitle={store.contactPhone && format.phone(store.contactPhone)}
          onPress={() => navigation.navigate('AdminStores', { storeId: store.id })}
        />
        <Divider />
        <AddressRow address={order.address} phone={order.phone} note={order.note} />
      </Card>
      {order.buyerName !== null && <OrderBuyer buyerId={order.buyerId} />}
    </>
  );
}

export function AdminOrderDetail({ orderId, onClose }: { orderId: string; onClose: () => void }) {
  const t = useAdminText();
  const ordersText = useOrdersText();
  const query = useGetOrderQuery(orderId);
  const [moveOrder] = useMoveOrderMutation();
  const order = query.currentData;
  const [endStatus] = order ? listNextStatuses(order.status, 'admin') : [];

  const endButton = order && endStatus && (
    <Row>
      <DecisionButton
        action="order_ended"
        subject={String(order.number)}
        sendDecision={(reason) => moveOrder({ orderId, status: endStatus, reason })}
      />
    </Row>
  );
  return (
    <AdminDetail
      title={order ? ordersText('orderNumber', { number: order.number }) : t('orders.order')}
      footer={endButton}
      onClose={onClose}
    >
      <AsyncContent query={query}>{(loadedOrder) => <OrderContent order={loadedOrder} />}</AsyncContent>
    </AdminDetail>
  );
}
