import { withTint } from '@nahar/shared/tokens/colors';
import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type Tone } from '../../theme';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Dot } from './Dot';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** A solid background with navy text, in place of the tone's tint. */
  color?: string;
  icon?: IconName;
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function Badge({ label, tone = 'info', color, icon, dot, style }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Muted text on its own tint is below the 4.5 contrast ratio.
  const tintedTone = tone === 'muted' ? 'secondary' : tone;
  const textTone = color ? 'onBrand' : tintedTone;
  return (
    <View style={[styles.container, style]}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: color ?? withTint(colors[tone]) }]}>
        {dot && <Dot color={colors[textTone]} />}
        {icon && <Icon name={icon} size={14} tone={textTone} />}
        <Text variant="caption" weight={color ? 'bold' : 'medium'} tone={textTone}>
          {label}
        </Text>
      </Row>
    </View>
  );
});

const useStyles = createStyles(({ spacing, radius }) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexShrink: 1, minHeight: spacing.xxl, paddingHorizontal: spacing.sm, borderRadius: radius.md },
}));
