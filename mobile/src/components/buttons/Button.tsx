import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type Tone } from '../../theme';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { ControlGradient } from './ControlGradient';
import { Pressable } from './Pressable';
import { useButtonState, type ButtonStateProps } from './useButtonState';

const VARIANT_TONES = {
  primary: 'onBrand',
  secondary: 'text',
  outline: 'accent',
  danger: 'error',
  text: 'accent',
} satisfies Record<string, Tone>;

export interface ButtonProps extends ButtonStateProps {
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  compact?: boolean;
  flex?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, accessibilityLabel, variant = 'primary', icon, loading, compact, flex, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const stateProps = useButtonState(props);
  const tone = VARIANT_TONES[variant];

  return (
    <Pressable
      {...stateProps}
      label={accessibilityLabel ?? label}
      style={[styles.button, compact && styles.compact, styles[variant], flex && styles.flex, style]}
    >
      {variant !== 'primary' && variant !== 'text' && <ControlGradient />}
      {loading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!loading && icon && <Icon name={icon} tone={tone} />}
      <Text
        variant={compact || variant === 'text' ? 'small' : 'body'}
        weight="bold"
        tone={tone}
        align="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  flex: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.brand, borderColor: colors.brand },
  secondary: { borderColor: colors.border },
  outline: { borderColor: colors.brand },
  danger: { borderColor: colors.border },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, borderWidth: 0 },
}));
