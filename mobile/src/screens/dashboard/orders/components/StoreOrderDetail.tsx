import { isOrderOpen } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { AsyncContent, getVisibleData, Row, Screen } from '../../../../components';
import { DetailPane } from '../../../../components/data/DetailPane';
import { useOrdersText } from '../../../../i18n/orders';
import { LiveBadge } from '../../../orders/components/LiveBadge';
import { OrderSkeleton } from '../../../orders/components/OrderSkeleton';
import { OrderStatusBadge } from '../../../orders/components/OrderStatusBadge';
import { useLiveOrder } from '../../../orders/hooks/useLiveOrder';
import { useOrderFormat } from '../../../orders/hooks/useOrderFormat';
import { MoveButtons } from './MoveButtons';
import { OfflineNotice } from './OfflineNotice';
import { StoreOrderContent } from './StoreOrderContent';

interface StoreOrderDetailProps {
  orderId: string;
  /** A `pane` sits beside the table; a `screen` has its own header. */
  layout: 'pane' | 'screen';
  onClose: () => void;
}

export function StoreOrderDetail({ orderId, layout, onClose }: StoreOrderDetailProps) {
  const t = useOrdersText();
  const format = useOrderFormat();
  const query = useLiveOrder(orderId);
  const order = getVisibleData<Order>(query);
  const title = order ? t('orderNumber', { number: order.number }) : t('order');

  const content = (
    <AsyncContent query={query} skeleton={<OrderSkeleton />}>
      {(loadedOrder: Order) => <StoreOrderContent order={loadedOrder} />}
    </AsyncContent>
  );
  const actions = order && isOrderOpen(order.status) && (
    <>
      <OfflineNotice />
      <Row wrap>
        <MoveButtons order={order} variant="primary" />
      </Row>
    </>
  );

  if (layout === 'screen') {
    return (
      <Screen
        title={title}
        subtitle={order && format.status(order.status)}
        actions={<LiveBadge />}
        footer={actions}
        onBack={onClose}
        onRefresh={query.refetch}
      >
        {content}
      </Screen>
    );
  }
  return (
    <DetailPane
      title={title}
      badge={order && <OrderStatusBadge status={order.status} />}
      footer={actions}
      onClose={onClose}
    >
      {content}
    </DetailPane>
  );
}
