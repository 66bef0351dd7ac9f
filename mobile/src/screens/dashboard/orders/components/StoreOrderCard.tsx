import { isOrderOpen } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { IconButton, Row } from '../../../../components';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { callPhone } from '../../../../services/phone.service';
import { OrderCard } from '../../../orders/components/OrderCard';
import { useOrderFormat } from '../../../orders/hooks/useOrderFormat';
import { useBuyerChat } from '../hooks/useBuyerChat';
import { MoveButtons } from './MoveButtons';
import { WaitingTime } from './WaitingTime';

interface StoreOrderCardProps {
  order: Order;
  isFirst: boolean;
  onPress: () => void;
}

export function StoreOrderCard({ order, isFirst, onPress }: StoreOrderCardProps) {
  const t = useStoreOrdersText();
  const format = useOrderFormat();
  const chatAction = useBuyerChat(order);
  const { phone, status } = order;
  const buyerLabel = `${isolateText(order.buyerName ?? t('formerBuyer'))} · ${format.area(order.address)}`;

  return (
    <OrderCard
      order={order}
      counterparty={{ icon: 'account-outline', label: buyerLabel }}
      time={<WaitingTime order={order} />}
      onPress={onPress}
    >
      {isOrderOpen(status) && (
        <Row>
          <MoveButtons compact order={order} variant={isFirst ? 'primary' : 'outline'} />
          {status !== 'pending' && (
            <>
              {phone ? (
                <IconButton
                  variant="secondary"
                  icon="phone-outline"
                  label={t('callBuyer')}
                  onPress={() => callPhone(phone)}
                />
              ) : null}
              {chatAction && <IconButton variant="secondary" {...chatAction} />}
            </>
          )}
        </Row>
      )}
    </OrderCard>
  );
}
