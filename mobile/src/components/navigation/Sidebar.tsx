import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { createStyles, useTheme } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { CountBadge, formatCountLabel } from '../feedback/CountBadge';
import { Divider } from '../layout/Divider';
import { Row, Stack } from '../layout/Stack';
import { Logo } from '../photos/artwork';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';
import type { NavigationItem } from '../types';
import { NavigationDisc } from './NavigationDisc';

function SidebarItem({ item, isTab }: { item: NavigationItem; isTab?: boolean }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const isActive = Boolean(item.active);
  return (
    <Pressable
      role={isTab ? 'tab' : 'button'}
      label={formatCountLabel(item.label, item.count)}
      aria-selected={isTab ? isActive : undefined}
      onPress={() => item.onPress()}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <NavigationDisc item={item} size={sizes.chip} idleColor={isTab ? colors.raised : colors.panel} />
      <Text
        flex
        variant={isTab ? 'body' : 'small'}
        weight={isActive ? 'bold' : 'regular'}
        tone={isActive ? 'accent' : 'secondary'}
      >
        {item.label}
      </Text>
      <CountBadge count={item.count} />
    </Pressable>
  );
}

interface SidebarProps {
  items: readonly NavigationItem[];
  subtitle?: string;
  /** Shown between the logo and the items. */
  header?: ReactNode;
  footerItems?: readonly NavigationItem[];
}

export function Sidebar({ items, subtitle, header, footerItems = [] }: SidebarProps) {
  const common = useCommonText();
  const t = useComponentText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A large phone in landscape is a wide screen with a camera cut-out on one side.
  const sideInset = Math.max(insets.left, insets.right);
  const safeAreaStyle = {
    width: useTheme().sizes.sidebar + sideInset,
    paddingStart: sideInset,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" aria-label={t('navigation')} style={[styles.sidebar, safeAreaStyle]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={styles.brand}>
          <Logo />
          <Stack flex gap="none">
            <Text variant="headline">{common('appName')}</Text>
            <TextSlot variant="caption" weight="medium" tone="accent">
              {subtitle}
            </TextSlot>
          </Stack>
        </Row>
        {header}
        <Stack role="tablist" aria-orientation="vertical" gap="xs" style={styles.tabs}>
          {items.map((item) => (
            <SidebarItem key={item.key} item={item} isTab />
          ))}
        </Stack>
        {footerItems.length > 0 && (
          <Stack gap="xs">
            <Divider />
            {footerItems.map((item) => (
              <SidebarItem key={item.key} item={item} />
            ))}
          </Stack>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  sidebar: {
    borderEndWidth: sizes.hairline,
    borderEndColor: colors.divider,
    backgroundColor: colors.panel,
  },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.md },
  brand: { paddingHorizontal: spacing.sm },
  tabs: { flexGrow: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingStart: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radius.pill,
  },
  activeItem: { backgroundColor: colors.raised },
}));
