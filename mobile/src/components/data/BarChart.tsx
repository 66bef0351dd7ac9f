import { withTint } from '@nahar/shared/tokens/colors';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { Text } from '../text/Text';
import { AXIS_WIDTH, AxisLabel, ChartTooltip, DashedLine } from './chartParts';
import { getAxisTicks } from './getAxisTicks';

const LABEL_CHARACTER_WIDTH = 7.5;

interface Bar {
  label: string;
  value: number;
  /** The tooltip and the accessible name. */
  description: string;
  muted?: boolean;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  height?: number;
  /** Adds a value axis with grid lines. */
  formatAxis?: (value: number) => string;
  /** Draws a dashed line at this value. */
  threshold?: number;
  /** The bar that is highlighted until the user points at another. */
  highlightIndex?: number;
}

export function BarChart({
  label,
  bars,
  height = 160,
  formatAxis,
  threshold,
  highlightIndex,
}: BarChartProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const [plotWidth, handleLayout] = useLayoutWidth();
  const [pointedIndex, setPointedIndex] = useState<number>();
  const activeIndex = pointedIndex ?? highlightIndex ?? -1;
  const activeBar = bars[activeIndex];

  const maxValue = Math.max(threshold ?? 0, ...bars.map((bar) => bar.value));
  const ticks = formatAxis ? getAxisTicks(maxValue) : [];
  const toHeight = (value: number) => (value / (Math.max(maxValue, ...ticks) || 1)) * height;
  const labelWidth = Math.max(1, ...bars.map((bar) => bar.label.length)) * LABEL_CHARACTER_WIDTH + spacing.xs;
  const labelInterval = Math.ceil((labelWidth * bars.length) / (plotWidth || 1));

  function getBarColor(bar: Bar): string {
    if (bar === activeBar) return colors.brand;
    return bar.muted ? withTint(colors.info, 0.4) : colors.info;
  }

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      {formatAxis && (
        <View aria-hidden style={{ width: AXIS_WIDTH, height }}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} bottom={toHeight(tick)} text={formatAxis(tick)} />
          ))}
        </View>
      )}
      <View onLayout={handleLayout} style={[styles.plot, { height }]}>
        {ticks.map((tick) => (
          <DashedLine key={tick} bottom={toHeight(tick)} color={colors.divider} thickness={1} />
        ))}
        {bars.map((bar, index) => (
          <Pressable
            key={index}
            role="img"
            aria-label={bar.description}
            tabIndex={-1}
            onPress={() => setPointedIndex(index)}
            onHoverIn={() => setPointedIndex(index)}
            onHoverOut={() => setPointedIndex(undefined)}
            style={styles.slot}
          >
            <View style={[styles.bar, { height: toHeight(bar.value), backgroundColor: getBarColor(bar) }]} />
            {index % labelInterval === 0 && (
              <View style={[styles.label, { width: labelWidth }]}>
                <Text
                  variant="caption"
                  tone={bar === activeBar ? 'accent' : 'muted'}
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {bar.label}
                </Text>
              </View>
            )}
          </Pressable>
        ))}
        {threshold !== undefined && (
          <DashedLine bottom={toHeight(threshold)} color={colors.brand} thickness={2} />
        )}
        {activeBar && (
          <ChartTooltip
            bottom={toHeight(activeBar.value)}
            center={((activeIndex + 0.5) / bars.length) * plotWidth}
            plotWidth={plotWidth}
            text={activeBar.description}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius, sizes }) => ({
  chart: { flexDirection: 'row', paddingTop: spacing.section, paddingBottom: spacing.xxl },
  plot: { flex: 1, flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '64%',
    maxWidth: sizes.control,
    borderTopStartRadius: radius.xs,
    borderTopEndRadius: radius.xs,
  },
  label: { position: 'absolute', top: '100%', marginTop: spacing.xs },
}));
