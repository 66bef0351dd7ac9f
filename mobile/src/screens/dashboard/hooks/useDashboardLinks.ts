import { useStoreChatCounts } from '../../../api/chatCountsApi';
import type { NavigationItem } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { navigationRef, openTab } from '../../../navigation/navigationRef';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDashboardStore } from '../useDashboardStore';

/** The links of the sidebar's footer and of the store menu. */
export function useDashboardLinks(): NavigationItem[] {
  const t = useDashboardText();
  const navigation = useAppNavigation();
  const { storeId, store, perms } = useDashboardStore();
  const { supportUnreadCount } = useStoreChatCounts(storeId, perms.chat);

  const links: NavigationItem[] = [];
  if (store.status === 'approved') {
    links.push(
      {
        key: 'Store',
        label: t('storePage'),
        icon: 'eye-outline',
        onPress: () => navigation.navigate('Store', { storeId }),
      },
      {
        key: 'Reviews',
        label: t('reviews'),
        icon: 'star-outline',
        onPress: () => navigation.navigate('Reviews', { storeId }),
      },
    );
  }
  if (perms.chat) {
    links.push({
      key: 'StoreSupport',
      label: t('support'),
      icon: 'headset',
      count: supportUnreadCount,
      onPress: () => navigationRef.navigate('StoreSupport'),
    });
  }
  links.push({
    key: 'Home',
    label: t('backToMarket'),
    icon: 'storefront-outline',
    onPress: () => openTab('Home'),
  });
  return links;
}
