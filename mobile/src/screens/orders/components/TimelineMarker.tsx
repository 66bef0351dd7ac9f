import type { OrderStatus } from '@nahar/shared/orders/status';
import { withTint } from '@nahar/shared/tokens/colors';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components';
import { createStyles, useTheme } from '../../../theme';
import type { TimelineStep } from '../listTimelineSteps';

const CONNECTOR_WIDTH = 2;
const CONNECTOR_DOT_COUNT = 5;

const STATUS_ICONS: Record<OrderStatus, IconName> = {
  pending: 'clock-outline',
  confirmed: 'package-variant-closed',
  shipped: 'truck-fast',
  delivered: 'home-outline',
  rejected: 'close',
  cancelled: 'close',
  undelivered: 'truck-remove-outline',
};

/** A step's disc, and the connector that leads to the next step. */
export function TimelineMarker({ step: { state, status }, isLast }: { step: TimelineStep; isLast: boolean }) {
  const styles = useStyles();
  const { statusColors, spacing } = useTheme();
  const fill = { backgroundColor: statusColors[status] };
  const halo = { boxShadow: `0 0 0 ${spacing.xs}px ${withTint(statusColors[status], 0.3)}` };

  return (
    <View style={styles.column}>
      <View
        style={[styles.disc, state === 'upcoming' ? styles.upcomingDisc : fill, state === 'current' && halo]}
      >
        <Icon
          name={state === 'done' ? 'check' : STATUS_ICONS[status]}
          size={18}
          tone={state === 'upcoming' ? 'muted' : 'onBrand'}
        />
      </View>
      {!isLast && (
        <View style={[styles.connector, state === 'done' && fill]}>
          {state !== 'done' &&
            Array.from({ length: CONNECTOR_DOT_COUNT }, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  column: { alignItems: 'center' },
  disc: {
    width: spacing.section,
    height: spacing.section,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  upcomingDisc: { borderWidth: sizes.hairline, borderColor: colors.muted },
  connector: { flex: 1, width: CONNECTOR_WIDTH, justifyContent: 'space-evenly' },
  dot: { height: CONNECTOR_WIDTH, backgroundColor: colors.muted },
}));
