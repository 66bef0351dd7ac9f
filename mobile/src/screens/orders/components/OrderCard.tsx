import type { Order } from '@nahar/shared/orders/types';
import type { ReactNode } from 'react';
import { Icon, Pressable, Row, Stack, StatusCard, Text, type IconName } from '../../../components';
import { useOrdersText } from '../../../i18n/orders';
import { useTheme } from '../../../theme';
import { useOrderFormat } from '../hooks/useOrderFormat';
import { sortItemsByTotal } from '../sortItemsByTotal';
import { OrderItemRow } from './OrderItemRow';

interface OrderCardProps {
  order: Order;
  /** The other side of the order: its store for a buyer, its buyer for a store. */
  counterparty: { icon: IconName; label: string };
  time: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

export function OrderCard({ order, counterparty, time, onPress, children }: OrderCardProps) {
  const t = useOrdersText();
  const format = useOrderFormat();
  const { statusColors } = useTheme();
  const title = t('orderNumber', { number: order.number });
  const [mainItem, ...otherItems] = sortItemsByTotal(order.items);
  const moreItemsLabel = otherItems.length > 0 ? ` · ${t('moreItems', { count: otherItems.length })}` : '';

  return (
    <StatusCard label={title} color={statusColors[order.status]} statusLabel={format.status(order.status)}>
      <Pressable onPress={onPress}>
        <Stack gap="xs">
          <Row wrap gap="none" justify="between">
            <Text variant="subheading">{title}</Text>
            {time}
          </Row>
          <Row gap="xs">
            <Icon name={counterparty.icon} size={16} tone="muted" />
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {counterparty.label}
            </Text>
          </Row>
          {mainItem && (
            <OrderItemRow
              item={mainItem}
              caption={t('quantity', { qty: format.number(mainItem.qty) }) + moreItemsLabel}
              amountIqd={order.totalIqd}
              maxTitleLines={2}
            />
          )}
        </Stack>
      </Pressable>
      {children}
    </StatusCard>
  );
}
