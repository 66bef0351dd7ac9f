import { isOrderOpen } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { Card, IconDisc, Price, Row, Stack, Text } from '../../../components';
import { useOrdersText } from '../../../i18n/orders';

/** The cash that is due on an open order, or was paid for a delivered one. */
export function CashCard({ order, dueLabel }: { order: Order; dueLabel: string }) {
  const t = useOrdersText();
  const isDue = isOrderOpen(order.status);
  if (!isDue && order.status !== 'delivered') return null;

  const tone = isDue ? 'accent' : 'success';
  const label = isDue ? dueLabel : t('cashPaid');
  return (
    <Card highlighted={isDue} label={label}>
      <Row gap="md">
        <IconDisc name="cash-multiple" tone={tone} />
        <Stack flex gap="none">
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          <Price amountIqd={order.totalIqd} size="display" tone={tone} />
        </Stack>
      </Row>
    </Card>
  );
}
