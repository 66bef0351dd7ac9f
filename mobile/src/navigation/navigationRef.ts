import { createNavigationContainerRef, StackActions, type ParamListBase } from '@react-navigation/native';
import type { TabName } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Closes the screens above the tabs, or replaces the current screen when it was opened by a link. */
export function openTab(tab: TabName): void {
  const state = navigationRef.getRootState();
  // Among the tabs, `popTo` would render the stack first and the tabs only after it.
  if (state?.routes[state.index]?.name === 'Tabs') navigationRef.navigate(tab);
  else navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tab }));
}
