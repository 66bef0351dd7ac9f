import { defineRoutes } from '../../navigation/defineRoutes';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes = defineRoutes<NotificationsParams>(() => import('./screens'), {
  Notifications: { path: 'notifications', tab: 'Home', signedIn: true },
});
