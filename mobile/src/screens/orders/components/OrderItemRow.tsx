import type { OrderItem } from '@nahar/shared/orders/types';
import { StyleSheet } from 'react-native';
import { Price, ProductImage, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useTheme } from '../../../theme';

/** With less room than this for the title, the amount wraps below it. */
const MIN_TITLE_WIDTH = 120;

interface OrderItemRowProps {
  item: OrderItem;
  /** Defaults to the quantity and the unit price. */
  caption?: string;
  /** Defaults to the line's total. */
  amountIqd?: number;
  maxTitleLines?: number;
}

export function OrderItemRow({
  item,
  caption,
  amountIqd = item.qty * item.unitPriceIqd,
  maxTitleLines,
}: OrderItemRowProps) {
  const format = useFormat();
  const { sizes } = useTheme();
  return (
    <Row>
      <ProductImage photo={item.photo} category={item.category} size={sizes.touchTarget} />
      <Row flex wrap gap="xs" justify="end">
        <Stack gap="none" style={styles.title}>
          <Text variant="label" numberOfLines={maxTitleLines} userText>
            {item.title}
          </Text>
          <Text variant="caption" tone="muted">
            {caption ?? `${format.number(item.qty)} × ${format.number(item.unitPriceIqd)}`}
          </Text>
        </Stack>
        <Price amountIqd={amountIqd} size="small" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH } });
