import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Text } from '../text/Text';

export const AXIS_WIDTH = 36;

/** iOS dashes a border only when all four sides have one, so this clips a box to its top side. */
export function DashedLine({
  bottom,
  color,
  thickness,
}: {
  bottom: number;
  color: string;
  thickness: number;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.overlay, styles.clipped, { bottom, height: thickness }]}>
      <View
        style={{ height: thickness * 4, borderWidth: thickness, borderColor: color, borderStyle: 'dashed' }}
      />
    </View>
  );
}

export function AxisLabel({ bottom, text }: { bottom: number; text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.overlay, styles.axisLabel, { bottom }]}>
      <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}

/** `position` runs from 0 at the start edge to 1 at the end edge, so the tooltip never overflows the plot. */
export function ChartTooltip({ bottom, position, text }: { bottom: number; position: number; text: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.overlay, styles.tooltipRow, { bottom }]}>
      <View style={{ flexGrow: position }} />
      <View style={styles.tooltip}>
        <Text variant="caption" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  axisLabel: { marginBottom: -spacing.sm },
  tooltipRow: { flexDirection: 'row', marginBottom: spacing.xs },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: sizes.hairline,
    borderColor: colors.brand,
    backgroundColor: colors.panel,
  },
}));
