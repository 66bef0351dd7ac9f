import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { Stack } from './Stack';
import { useBottomInset } from './useBottomInset';

interface FooterProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The rounded bar pinned under a screen's content. */
export function Footer({ children, contentStyle }: FooterProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), useTheme().spacing.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Stack gap="sm" style={[styles.content, contentStyle]}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  bar: {
    paddingTop: spacing.md,
    backgroundColor: colors.raised,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  content: { paddingHorizontal: spacing.lg },
}));
