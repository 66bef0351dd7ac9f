import { View } from 'react-native';
import { createStyles } from '../../theme';
import { useLayoutWidth } from '../layout/useLayoutWidth';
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

interface ChartTooltipProps {
  bottom: number;
  /** The distance from the plot's start edge to the centre of the bar. */
  center: number;
  plotWidth: number;
  text: string;
}

export function ChartTooltip({ bottom, center, plotWidth, text }: ChartTooltipProps) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const start = Math.max(0, Math.min(plotWidth - width, center - width / 2));
  return (
    <View aria-hidden style={[styles.overlay, styles.tooltipRow, { bottom }]}>
      <View onLayout={handleLayout} style={[styles.tooltip, { start }]}>
        <Text variant="caption" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      </View>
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
