import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EmptyState, TabBar } from '../../components';
import { useDashboardText } from '../../i18n/dashboard';
import { renderScreenLayout } from '../../navigation/ScreenLayout';
import { useIsWide } from '../../theme';
import { StoreChatsScreen } from './chats/screens';
import { DashboardTabScreen } from './components/DashboardTabScreen';
import { useDashboardTabItems } from './hooks/useDashboardTabItems';
import { usePermittedTabs } from './hooks/usePermittedTabs';
import { StoreOrdersScreen } from './orders/screens';
import { StoreProductsScreen } from './products/screens';
import { ReportsScreen } from './reports/screens';
import type { DashboardTabParams } from './routes';
import { StoreStaffScreen } from './staff/StoreStaffScreen';

const Tab = createBottomTabNavigator<DashboardTabParams>();

function DashboardTabBar({ activeTab }: { activeTab: string | undefined }) {
  return <TabBar items={useDashboardTabItems(activeTab)} />;
}

export function DashboardTabs() {
  const t = useDashboardText();
  const isWide = useIsWide();
  const tabs = usePermittedTabs();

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
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={({ state }) => !isWide && <DashboardTabBar activeTab={state.routeNames[state.index]} />}
    >
      {tabs.includes('StoreOrders') && <Tab.Screen name="StoreOrders" component={StoreOrdersScreen} />}
      {tabs.includes('StoreProducts') && <Tab.Screen name="StoreProducts" component={StoreProductsScreen} />}
      {tabs.includes('StoreChats') && <Tab.Screen name="StoreChats" component={StoreChatsScreen} />}
      {tabs.includes('StoreReports') && <Tab.Screen name="StoreReports" component={ReportsScreen} />}
      {tabs.includes('StoreStaff') && <Tab.Screen name="StoreStaff" component={StoreStaffScreen} />}
    </Tab.Navigator>
  );
}
