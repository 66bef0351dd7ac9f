import type { NotificationType } from '@nahar/shared/notifications/types';
import { notifyUsers } from '../notifications/notify-users';
import type { ServerContext } from '../platform/context';

export function notifyAboutStore(
  context: ServerContext,
  userIds: readonly string[],
  type: NotificationType,
  store: { id: string; name: string },
  reason?: string,
): Promise<void> {
  return notifyUsers(context, userIds, {
    type,
    storeId: store.id,
    params: { storeName: store.name, reason },
  });
}
