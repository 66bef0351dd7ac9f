import { isOrderOpen } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { ScrollView } from 'react-native';
import {
  AsyncContent,
  Footer,
  getVisibleData,
  IconButton,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../../components';
import { useCommonText } from '../../../../i18n';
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
  const common = useCommonText();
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
    <Stack flex gap="none" role="region" aria-label={title}>
      <ScrollView>
        <Stack padding="lg">
          <Row>
            <Text flex role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {order && <OrderStatusBadge status={order.status} />}
            <IconButton icon="close" label={common('close')} onPress={onClose} />
          </Row>
          {content}
        </Stack>
      </ScrollView>
      {actions && <Footer>{actions}</Footer>}
    </Stack>
  );
}
