import { useState } from 'react';
import { View } from 'react-native';
import { useStoreChatCounts } from '../../../api/chatCountsApi';
import { CountBadge, Icon, Pressable, StoreAvatar } from '../../../components';
import { formatCountLabel } from '../../../components/feedback/CountBadge';
import { useDashboardText } from '../../../i18n/dashboard';
import { createStyles, useTheme } from '../../../theme';
import { useDashboardStore } from '../useDashboardStore';
import { StoreMenu } from './StoreMenu';

/** The store's logo in a phone's header. It opens the links that the sidebar shows on a wide screen. */
export function StoreMenuButton() {
  const t = useDashboardText();
  const styles = useStyles();
  const { sizes } = useTheme();
  const { store, perms } = useDashboardStore();
  const { supportUnreadCount } = useStoreChatCounts(store.id, perms.chat);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Pressable
        label={formatCountLabel(t('menu'), supportUnreadCount)}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <StoreAvatar store={store} size={sizes.touchTarget} />
        <View style={styles.menuMark}>
          <Icon name="menu" size={12} />
        </View>
        <CountBadge count={supportUnreadCount} overlay />
      </Pressable>
      {isMenuOpen && <StoreMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  button: { borderRadius: radius.md },
  menuMark: {
    position: 'absolute',
    bottom: -spacing.xs,
    end: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
}));
