import { StackActions } from '@react-navigation/native';
import { useGetAdminOverviewQuery } from '../../../api/adminApi';
import { useGetSupportCountsQuery } from '../../../api/chatCountsApi';
import type { NavigationItem } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import { navigationRef } from '../../../navigation/navigationRef';

const SECTIONS = [
  { route: 'AdminOverview', icon: 'view-dashboard-outline' },
  { route: 'AdminApplications', icon: 'store-plus-outline' },
  { route: 'AdminSupport', icon: 'headset' },
  { route: 'AdminOrders', icon: 'clipboard-text-outline' },
  { route: 'AdminStores', icon: 'store-check-outline' },
  { route: 'AdminBuyers', icon: 'account-cancel-outline' },
  { route: 'AdminProducts', icon: 'package-variant-closed' },
  { route: 'AdminReviews', icon: 'star-outline' },
  { route: 'AdminAnswers', icon: 'chat-question-outline' },
  { route: 'AdminCourses', icon: 'school-outline' },
  { route: 'AdminLog', icon: 'history' },
] as const;

function openSection(route: string, currentRoute: string | undefined): void {
  // `popTo` removes the lesson editor, so its discard guard runs. `navigate` could cover it without asking.
  if (currentRoute === 'AdminLesson') navigationRef.dispatch(StackActions.popTo(route));
  else navigationRef.navigate(route, undefined, { pop: true });
}

/** The console's sections, for the sidebar and for the menu that the overview shows on a phone. */
export function useAdminSections(currentRoute: string | undefined): NavigationItem[] {
  const t = useAdminText();
  const { data: overview } = useGetAdminOverviewQuery();
  const { data: supportCounts } = useGetSupportCountsQuery();
  const badgeCounts: Record<string, number | undefined> = {
    AdminApplications: overview?.storeCounts.pending,
    AdminSupport: supportCounts && supportCounts.buyers + supportCounts.stores,
    AdminOrders: overview?.overdueOrderCount,
  };
  const isCourseEditor = currentRoute === 'AdminCourse' || currentRoute === 'AdminLesson';
  const activeRoute = isCourseEditor ? 'AdminCourses' : currentRoute;
  return SECTIONS.map(({ route, icon }) => ({
    key: route,
    icon,
    label: t(`sections.${route}`),
    count: badgeCounts[route],
    active: route === activeRoute,
    onPress: () => openSection(route, currentRoute),
  }));
}
