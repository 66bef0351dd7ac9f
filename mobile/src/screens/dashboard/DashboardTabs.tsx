import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { EmptyState, TabBar } from '../../components';
import { useDashboardText } from '../../i18n/dashboard';
import { renderScreenLayout } from '../../navigation/ScreenLayout';
import { useIsWide } from '../../theme';
import { StoreChatsScreen } from './chats/StoreChatsScreen';
import { DashboardTabScreen } from './components/DashboardTabScreen';
import { useDashboardTabItems } from './hooks/useDashboardTabItems';
import { usePermittedTabs } from './hooks/usePermittedTabs';
import { openDashboardTab, type DashboardScreenProps } from './navigation';
import { StoreOrdersScreen } from './orders/StoreOrdersScreen';
import { StoreProductsScreen } from './products/StoreProductsScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import type { DashboardTabParams } from './routes';
import { StoreStaffScreen } from './staff/StoreStaffScreen';

const Tab = createBottomTabNavigator<DashboardTabParams>();

function DashboardTabBar({ state }: { state: NavigationState }) {
  const { name, params = {} } = state.routes[state.index] ?? {};
  const items = useDashboardTabItems(name);
  // An open order pins its own actions at the bottom.
  const isOrderOpen = name === 'StoreOrders' && 'orderId' in params && Boolean(params.orderId);
  return !isOrderOpen && <TabBar items={items} />;
}

export function DashboardTabs({ route: { params } }: Pick<DashboardScreenProps<'DashboardTabs'>, 'route'>) {
  const t = useDashboardText();
  const isWide = useIsWide();
  const tabs = usePermittedTabs();
  const nextTab = params && 'nextTab' in params ? params.nextTab : undefined;

  // A pop and a tab change in one update would overwrite the previous tab's browser history entry.
  useEffect(() => {
    if (!nextTab) return;
    const timer = setTimeout(() => openDashboardTab(nextTab));
    return () => clearTimeout(timer);
  }, [nextTab]);

  if (tabs.length === 0) {
    return (
      <DashboardTabScreen title={t('title')}>
        <EmptyState
          icon="lock-outline"
          title={t('noPermissions.title')}
          message={t('noPermissions.message')}
        />
      </DashboardTabScreen>
    );
  }

  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={({ state }) => !isWide && <DashboardTabBar state={state} />}
    >
      {tabs.includes('StoreOrders') && <Tab.Screen name="StoreOrders" component={StoreOrdersScreen} />}
      {tabs.includes('StoreProducts') && <Tab.Screen name="StoreProducts" component={StoreProductsScreen} />}
      {tabs.includes('StoreChats') && <Tab.Screen name="StoreChats" component={StoreChatsScreen} />}
      {tabs.includes('StoreReports') && <Tab.Screen name="StoreReports" component={ReportsScreen} />}
      {tabs.includes('StoreStaff') && <Tab.Screen name="StoreStaff" component={StoreStaffScreen} />}
    </Tab.Navigator>
  );
}
