import type { Order } from '@nahar/shared/orders/types';
import { getSlipBaseName } from '@nahar/shared/reports/format-report';
import { Button, Card, Divider, IconDisc, Row } from '../../../../components';
import { useDownload } from '../../../../hooks/useDownload';
import { useStoreOrdersText } from '../../../../i18n/storeOrders';
import { AddressRow } from '../../../orders/components/AddressRow';
import { CashCard } from '../../../orders/components/CashCard';
import { ContactRow } from '../../../orders/components/ContactRow';
import { OrderItemsCard } from '../../../orders/components/OrderItemsCard';
import { OrderTimeline } from '../../../orders/components/OrderTimeline';
import { useBuyerChat } from '../hooks/useBuyerChat';

export function StoreOrderContent({ order }: { order: Order }) {
  const t = useStoreOrdersText();
  const chatAction = useBuyerChat(order);
  const { startDownload, isDownloading } = useDownload();

  function downloadSlip() {
    void startDownload(
      `/api/stores/${order.storeId}/orders/${order.id}/slip`,
      `${getSlipBaseName(order.number)}.pdf`,
    );
  }

  return (
    <>
      <Card>
        <ContactRow
          leading={<IconDisc name="account-outline" tone="info" />}
          name={order.buyerName ?? t('formerBuyer')}
          phone={order.phone}
        />
        <Divider />
        <AddressRow address={order.address} note={order.note} />
      </Card>
      <OrderItemsCard order={order} />
      <CashCard order={order} dueLabel={t('cashToCollect')} />
      <Row wrap>
        <Button
          flex
          compact
          requiresNetwork
          variant="secondary"
          icon="printer-outline"
          label={t('slip')}
          loading={isDownloading}
          onPress={downloadSlip}
        />
        {chatAction && <Button flex compact variant="secondary" {...chatAction} />}
      </Row>
      <OrderTimeline order={order} party="store" />
    </>
  );
}
