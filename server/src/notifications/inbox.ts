import type { PageQuery } from '@nahar/shared/api/pagination';
import type { NotificationPage } from '@nahar/shared/notifications/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { selectPage } from '../platform/database/pagination';
import { emitToUsers } from '../platform/realtime/emit';

const IS_UNREAD = sql<boolean>`not read`;

export function selectNotifications({ database }: ServerContext, userId: string) {
  return database
    .selectFrom('notifications')
    .select(['id', 'type', 'params', 'orderId', 'storeId', 'read', 'createdAt'])
    .where('userId', '=', userId);
}

export async function listNotifications(
  context: ServerContext,
  userId: string,
  query: PageQuery,
): Promise<NotificationPage> {
  const notifications = selectNotifications(context, userId);
  const page = await selectPage(notifications, 'id', query);
  const { unreadCount } = await notifications
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where(IS_UNREAD)
    .executeTakeFirstOrThrow();
  return { ...page, unreadCount };
}

/** Marks the given notifications as read, or all of the user's when `ids` is absent. */
export async function markNotificationsRead(
  context: ServerContext,
  userId: string,
  ids?: string[],
): Promise<void> {
  const update = context.database
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where(IS_UNREAD);
  await (ids ? update.where(equalsAny('id', ids)) : update).execute();
  emitToUsers(context, [userId], 'notification:read');
}
