import { defineRoutes } from '../../navigation/defineRoutes';

export type DashboardParams = {
  Dashboard: { storeId: string };
};

export const dashboardRoutes = defineRoutes<DashboardParams>(() => import('./screens'), {
  Dashboard: { path: 'dashboard/:storeId', tab: 'Profile', signedIn: true, fullWindow: true, screens: {} },
});
