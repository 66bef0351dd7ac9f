import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useComponentText } from '../../i18n/components';
import { createStyles, useTheme } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { CountBadge, formatCountLabel } from '../feedback/CountBadge';
import { Text } from '../text/Text';
import type { NavigationItem } from '../types';
import { NavigationDisc } from './NavigationDisc';

function Tab({ item }: { item: NavigationItem }) {
  const styles = useStyles();
  const { colors, sizes, scheme } = useTheme();
  const { label, count, active = false, onPress } = item;
  return (
    <Pressable
      role="tab"
      label={formatCountLabel(label, count)}
      aria-selected={active}
      onPress={() => onPress()}
      style={styles.tab}
    >
      <View>
        <NavigationDisc
          item={item}
          size={sizes.touchTarget}
          idleColor={scheme === 'dark' ? colors.page : colors.panel}
        />
        <CountBadge count={count} overlay />
      </View>
      <Text
        variant="caption"
        weight={active ? 'bold' : 'regular'}
        tone={active ? 'accent' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ items }: { items: readonly NavigationItem[] }) {
  const t = useComponentText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(insets.left, insets.right);
  const paddingBottom = Math.max(insets.bottom, useTheme().spacing.sm);
  return (
    <View role="navigation" aria-label={t('navigation')} style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom, marginHorizontal }]}>
        {items.map((item) => (
          <Tab key={item.key} item={item} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  container: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.raised,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, borderRadius: radius.md, outlineOffset: 1 },
}));
