import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderScreenLayout } from '../../navigation/ScreenLayout';
import { SidebarLayout } from '../../components/navigation/SidebarLayout';
import { CannedRepliesScreen } from './chats/CannedRepliesScreen';
import { StoreSupportScreen } from './chats/StoreSupportScreen';
import { DashboardSidebar } from './components/DashboardSidebar';
import { DashboardTabs } from './DashboardTabs';
import { FirstStepsScreen } from './firstSteps/FirstStepsScreen';
import { ImportProductsScreen } from './products/ImportProductsScreen';
import { ProductFormScreen } from './products/ProductFormScreen';
import { StoreDeliveryScreen } from './settings/StoreDeliveryScreen';
import { StorePolicyScreen } from './settings/StorePolicyScreen';
import { StoreProfileScreen } from './settings/StoreProfileScreen';
import { StoreSettingsScreen } from './settings/StoreSettingsScreen';
import { StoreTransferScreen } from './settings/StoreTransferScreen';
import type { DashboardStackParams } from './routes';
import { useDashboardStore } from './useDashboardStore';

const Stack = createNativeStackNavigator<DashboardStackParams>();

/** Registers only the screens that the user may open, so one closes when its permission is revoked. */
export function DashboardNavigator() {
  const { isOwner, perms } = useDashboardStore();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      layout={({ state, children }) => (
        <SidebarLayout sidebar={<DashboardSidebar state={state} />}>{children}</SidebarLayout>
      )}
    >
      <Stack.Screen name="DashboardTabs" component={DashboardTabs} />
      {perms.products && (
        <>
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="ImportProducts" component={ImportProductsScreen} />
        </>
      )}
      {perms.chat && (
        <>
          <Stack.Screen name="CannedReplies" component={CannedRepliesScreen} />
          <Stack.Screen name="StoreSupport" component={StoreSupportScreen} />
        </>
      )}
      {isOwner && (
        <>
          <Stack.Screen name="FirstSteps" component={FirstStepsScreen} />
          <Stack.Screen name="StoreSettings" component={StoreSettingsScreen} />
          <Stack.Screen name="StoreProfile" component={StoreProfileScreen} />
          <Stack.Screen name="StoreDelivery" component={StoreDeliveryScreen} />
          <Stack.Screen name="StorePolicy" component={StorePolicyScreen} />
          <Stack.Screen name="StoreTransfer" component={StoreTransferScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
