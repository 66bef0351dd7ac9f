import type { AppNotification } from '@nahar/shared/notifications/types';
import type { ServerContext } from '../platform/context';
import { equalsAny, toJsonb } from '../platform/database/expressions';
import { enqueueJob } from '../platform/jobs/job';
import { emitToUsers } from '../platform/realtime/emit';
import { pushNotificationJob } from './push-notification';
import { sql } from 'kysely';

export type NewNotification = Pick<AppNotification, 'type' | 'params' | 'storeId'> & { orderId?: string };

/** Writes a notification for each user in the current transaction, then delivers it by socket and push. */
export async function notifyUsers(
  context: ServerContext,
  userIds: readonly string[],
  { type, params, storeId, orderId }: NewNotification,
): Promise<void> {
  const { rows } = await sql<AppNotification & { userId: string; hasPushToken: boolean }>`
    insert into notifications (user_id, type, params, store_id, order_id)
    select id, ${type}, ${toJsonb(params)}, ${storeId}, ${orderId ?? null}
    from users where ${equalsAny('id', userIds)} and not deleted
    returning *, exists (
      select from sessions where sessions.user_id = notifications.user_id and push_token is not null
    ) as has_push_token
  `.execute(context.database);

  for (const { userId, hasPushToken, ...notification } of rows) {
    emitToUsers(context, [userId], 'notification:new', notification);
    if (hasPushToken && context.gateways.push)
      await enqueueJob(context, pushNotificationJob, { notificationId: notification.id });
  }
}
