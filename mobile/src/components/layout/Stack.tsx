import type { SpacingName } from '@nahar/shared/tokens/metrics';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP_STYLES, PADDING_STYLES } from './spacingStyles';

const ALIGN_STYLES = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const JUSTIFY_STYLES = StyleSheet.create({
  start: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: keyof typeof ALIGN_STYLES;
  justify?: keyof typeof JUSTIFY_STYLES;
  flex?: boolean;
}

export function Stack({
  gap = 'md',
  padding = 'none',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps) {
  const layoutStyle = [align && ALIGN_STYLES[align], justify && JUSTIFY_STYLES[justify], flex && styles.flex];
  return <View {...viewProps} style={[GAP_STYLES[gap], PADDING_STYLES[padding], layoutStyle, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  return <Stack gap={gap} align={align} {...stackProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
