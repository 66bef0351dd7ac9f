import type { SpacingName } from '@nahar/shared/tokens/metrics';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { GAP_STYLES, PADDING_STYLES } from './spacingStyles';

const ALIGN_ITEMS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;

const JUSTIFY_CONTENT = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: keyof typeof ALIGN_ITEMS;
  justify?: keyof typeof JUSTIFY_CONTENT;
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
  const layoutStyle: ViewStyle = {
    alignItems: align && ALIGN_ITEMS[align],
    justifyContent: justify && JUSTIFY_CONTENT[justify],
    flex: flex ? 1 : undefined,
  };
  return <View {...viewProps} style={[GAP_STYLES[gap], PADDING_STYLES[padding], layoutStyle, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : undefined };
  return <Stack gap={gap} align={align} {...stackProps} style={[rowStyle, style]} />;
}
