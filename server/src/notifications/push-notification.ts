import { describeNotification } from '@nahar/shared/notifications/describe-notification';
import { defineJob } from '../platform/jobs/job';
import { sendPush } from './send-push';

export const pushNotificationJob = defineJob({
  name: 'push-notification',
  async run(context, { notificationId }: { notificationId: string }) {
    const notification = await context.database
      .selectFrom('notifications')
      .selectAll()
      .where('id', '=', notificationId)
      .executeTakeFirst();
    if (!notification) return;
    const { userId, type, storeId, orderId } = notification;
    await sendPush(context, {
      userId,
      preference: orderId ? 'pushOrders' : undefined,
      composeMessage: (language) => ({
        ...describeNotification(notification, language),
        data: { notificationId, type, storeId, ...(orderId && { orderId }) },
      }),
    });
  },
});
