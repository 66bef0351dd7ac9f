import { useStoreChatCounts } from '../../../api/chatCountsApi';
import type { IconName, NavigationItem } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { openDashboardTab, type DashboardTabName } from '../navigation';
import { usePendingOrderCount } from '../orders/hooks/usePendingOrderCount';
import { useDashboardStore } from '../useDashboardStore';
import { usePermittedTabs } from './usePermittedTabs';

const TAB_ICONS: Record<DashboardTabName, { icon: IconName; activeIcon?: IconName }> = {
  StoreOrders: { icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  StoreProducts: { icon: 'package-variant-closed' },
  StoreChats: { icon: 'chat-processing-outline', activeIcon: 'chat-processing' },
  StoreReports: { icon: 'chart-bar' },
  StoreStaff: { icon: 'account-group-outline', activeIcon: 'account-group' },
};

/** The items of the dashboard's tab bar and of its sidebar. */
export function useDashboardTabItems(activeTab: string | undefined): NavigationItem[] {
  const t = useDashboardText();
  const { storeId, perms } = useDashboardStore();
  const badgeCounts: Partial<Record<DashboardTabName, number>> = {
    StoreOrders: usePendingOrderCount(storeId, perms.orders),
    StoreChats: useStoreChatCounts(storeId, perms.chat).unansweredCount,
  };
  return usePermittedTabs().map((tab) => ({
    ...TAB_ICONS[tab],
    key: tab,
    label: t(`tabs.${tab}`),
    count: badgeCounts[tab],
    active: tab === activeTab,
    onPress: () => openDashboardTab(tab),
  }));
}
