import { useWindowDimensions } from 'react-native';
import { Price, Row, Stack, Text } from '../../../components';
import { useCartText } from '../../../i18n/cart';
import { useOrdersText } from '../../../i18n/orders';
import { createStyles } from '../../../theme';
import { AmountRow, type AmountProps } from '../../orders/components/AmountRow';
import type { CartGroup } from '../cartGroups';

/** Past either bound, the three amounts no longer fit on one line. */
const MIN_INLINE_WINDOW_WIDTH = 360;
const MAX_INLINE_TOTAL_IQD = 99_999_999;

function AmountColumn({ label, amountIqd, isTotal }: AmountProps) {
  return (
    <Stack gap="none">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Price amountIqd={amountIqd} size="small" tone={isTotal ? 'accent' : 'text'} />
    </Stack>
  );
}

export function GroupTotals({ group: { subtotalIqd, totalIqd } }: { group: CartGroup }) {
  const t = useCartText();
  const ordersText = useOrdersText();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const subtotal = { label: ordersText('subtotal'), amountIqd: subtotalIqd };
  const deliveryFee = { label: ordersText('deliveryFee'), amountIqd: totalIqd - subtotalIqd };
  const total = { label: t('orderTotal'), amountIqd: totalIqd, isTotal: true };

  if (width / fontScale < MIN_INLINE_WINDOW_WIDTH || totalIqd > MAX_INLINE_TOTAL_IQD) {
    return (
      <Stack gap="xs" style={styles.band}>
        {[subtotal, deliveryFee, total].map((amount) => (
          <AmountRow key={amount.label} {...amount} />
        ))}
      </Stack>
    );
  }
  return (
    <Row gap="xs" justify="between" style={styles.band}>
      <AmountColumn {...subtotal} />
      <Text aria-hidden tone="muted">
        +
      </Text>
      <AmountColumn {...deliveryFee} />
      <Text aria-hidden tone="muted">
        =
      </Text>
      <AmountColumn {...total} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  band: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.divider,
  },
}));
