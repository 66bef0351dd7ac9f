import { defineRoutes } from '../../navigation/defineRoutes';

export type AdminParams = {
  Admin: undefined;
};

export const adminRoutes = defineRoutes<AdminParams>(() => import('./screens'), {
  Admin: { path: 'admin', tab: 'Profile', signedIn: true, fullWindow: true, screens: {} },
});
