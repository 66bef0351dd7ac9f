import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootStackParams } from '../../navigation/types';
import { DASHBOARD_TAB_PATHS, type DashboardStackParams, type DashboardTabParams } from './routes';

type DashboardScreenParams = DashboardStackParams & DashboardTabParams;

export type DashboardTabName = keyof DashboardTabParams;

export interface DashboardScreenProps<Name extends keyof DashboardScreenParams> {
  route: RouteProp<DashboardScreenParams, Name>;
  navigation: NativeStackNavigationProp<DashboardScreenParams & RootStackParams, Name>;
}

export function useDashboardNavigation() {
  return useNavigation<NativeStackNavigationProp<DashboardScreenParams & RootStackParams>>();
}

/** Closes the screens above the dashboard's tabs. Also works from the sidebar, which is outside any screen. */
export function openDashboardTab(tab: DashboardTabName): void {
  const isTabFocused = (navigationRef.getCurrentRoute()?.name ?? '') in DASHBOARD_TAB_PATHS;
  navigationRef.navigate('DashboardTabs', isTabFocused ? { screen: tab } : { nextTab: tab }, { pop: true });
}
