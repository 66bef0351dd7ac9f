import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform } from 'react-native';
import { TabBar } from '../components';
import { useIsWide } from '../theme';
import { RouteScreen } from './RouteScreen';
import { renderScreenLayout } from './ScreenLayout';
import { TAB_NAMES } from './tabs';
import type { TabParams } from './types';
import { useTabItems } from './useTabItems';

const Tab = createBottomTabNavigator<TabParams>();

const MarketTabBar = memo(function MarketTabBar({ activeTab }: { activeTab: string | undefined }) {
  return <TabBar items={useTabItems(activeTab)} />;
});

export function TabNavigator() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      // A browser's Back retraces every tab; Android's returns to Home and then leaves the app.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={({ state }) => !isWide && <MarketTabBar activeTab={state.routeNames[state.index]} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tab.Navigator>
  );
}
