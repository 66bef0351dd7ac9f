import type { SpacingName } from '@nahar/shared/tokens/metrics';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { GAP_STYLES, PADDING_STYLES } from '../layout/spacingStyles';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'role' | 'testID' | 'onLayout'> {
  padding?: SpacingName;
  gap?: SpacingName;
  highlighted?: boolean;
  /** Makes the whole card a button, so it must then contain no other control. */
  onPress?: () => void;
  label?: string;
}

export function Card({
  padding = 'md',
  gap = 'md',
  highlighted,
  onPress,
  label,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    PADDING_STYLES[padding],
    GAP_STYLES[gap],
    highlighted && styles.highlighted,
    style,
  ];
  if (onPress) return <Pressable label={label} onPress={() => onPress()} {...viewProps} style={cardStyle} />;
  return <View role={label ? 'group' : undefined} aria-label={label} {...viewProps} style={cardStyle} />;
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.brand },
}));
