import { withTint } from '@nahar/shared/tokens/colors';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme';

interface InputFrameProps {
  filled?: boolean;
  focused?: boolean;
  invalid?: boolean;
  pill?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The gradient box of an input. Its border is orange once filled and red when invalid. */
export function InputFrame({ filled, focused, invalid, pill, style, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={useTheme().gradients.control}
      style={[
        styles.frame,
        pill && styles.pill,
        filled && styles.filled,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  pill: { borderRadius: radius.xl, paddingHorizontal: spacing.lg },
  filled: { borderColor: colors.brand },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 3px ${withTint(colors.brand, 0.35)}` },
  invalid: { borderColor: colors.error },
}));
