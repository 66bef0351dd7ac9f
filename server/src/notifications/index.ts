import { pageQuerySchema } from '@nahar/shared/api/pagination';
import { markNotificationsReadSchema } from '@nahar/shared/notifications/schemas';
import { requireUser } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import type { ServerModule } from '../platform/server-module';
import { listNotifications, markNotificationsRead, selectNotifications } from './inbox';
import { pushNotificationJob } from './push-notification';

export const notificationsModule: ServerModule = {
  name: 'notifications',
  routes: [
    defineRoute({
      method: 'GET',
      path: '/notifications',
      summary: 'List notifications, with the unread count',
      access: requireUser,
      query: pageQuerySchema,
      handle: (context, { actor, query }) => listNotifications(context, actor.id, query),
    }),
    defineRoute({
      method: 'POST',
      path: '/notifications/read',
      summary: 'Mark some or all notifications as read',
      access: requireUser,
      body: markNotificationsReadSchema,
      handle: (context, { actor, body }) => markNotificationsRead(context, actor.id, body.ids),
    }),
  ],
  jobs: [pushNotificationJob],
  exportUserData: async (context, user) => ({
    notifications: await selectNotifications(context, user.id).orderBy('id').execute(),
  }),
  async eraseUserData({ database }, user) {
    await database.deleteFrom('notifications').where('userId', '=', user.id).execute();
  },
};
