import type { IconName, NavigationItem } from '../components';
import { useNavigationText } from '../i18n/navigation';
import { useUnreadChatCount } from '../screens/chat/hooks/useUnreadChatCount';
import { openTab } from './navigationRef';
import { TAB_NAMES, type TabName } from './tabs';

const TAB_ICONS: Record<TabName, { icon: IconName; activeIcon: IconName }> = {
  Home: { icon: 'home-outline', activeIcon: 'home' },
  Orders: { icon: 'package-variant-closed', activeIcon: 'package-variant-closed' },
  Chats: { icon: 'chat-processing-outline', activeIcon: 'chat-processing' },
  Learn: { icon: 'school-outline', activeIcon: 'school' },
  Profile: { icon: 'account-outline', activeIcon: 'account' },
};

/** The items of the tab bar and of the sidebar. */
export function useTabItems(activeTab: string | undefined): NavigationItem[] {
  const t = useNavigationText();
  const unreadChatCount = useUnreadChatCount();
  return TAB_NAMES.map((tab) => ({
    ...TAB_ICONS[tab],
    key: tab,
    label: t(`tabs.${tab}`),
    count: tab === 'Chats' ? unreadChatCount : 0,
    active: tab === activeTab,
    onPress: () => openTab(tab),
  }));
}
