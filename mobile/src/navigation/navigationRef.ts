import { createNavigationContainerRef, StackActions, type ParamListBase } from '@react-navigation/native';
import type { TabName } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Closes the screens above the tabs, or replaces the current screen when it was opened by a link. */
export function openTab(tab: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tab }));
}
