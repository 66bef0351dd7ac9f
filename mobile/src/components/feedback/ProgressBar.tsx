import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, label, tone = 'accent', style }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const backgroundColor = tone === 'accent' ? colors.brand : colors[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, scheme }) => ({
  track: {
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: scheme === 'dark' ? colors.panel : colors.divider,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
