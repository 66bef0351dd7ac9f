import { createNavigationContainerRef, StackActions, type ParamListBase } from '@react-navigation/native';
import { isTabName, type TabName } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Closes the screens above the tabs, or replaces the current screen when it was opened by a link. */
export function openTab(tab: TabName): void {
  // Among the tabs, `popTo` would render the stack first and the tabs only after it.
  if (isTabName(navigationRef.getCurrentRoute()?.name ?? '')) navigationRef.navigate(tab);
  else navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tab }));
}
