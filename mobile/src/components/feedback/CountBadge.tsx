import { isolateLtr } from '@nahar/shared/text/bidi';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Text } from '../text/Text';

const MAX_SHOWN_COUNT = 99;

/** The accessible name of a control that shows a count badge. */
export function formatCountLabel(label: string, count = 0): string {
  return count > 0 ? `${label} (${count})` : label;
}

/** `overlay` pins the badge to the top end corner of its parent. A count of zero renders nothing. */
export function CountBadge({ count = 0, overlay }: { count?: number; overlay?: boolean }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, overlay && styles.overlay]}>
      <Text variant="caption" weight="bold" tone="onBrand" align="center" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? isolateLtr(`${MAX_SHOWN_COUNT}+`) : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  overlay: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    boxShadow: `0 0 0 2px ${colors.raised}`,
  },
}));
