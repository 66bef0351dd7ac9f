import type { NotificationParams, NotificationType } from '@nahar/shared/notifications/types';
import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      type: NotificationType;
      params: NotificationParams;
      storeId: string;
      orderId: string | null;
      read: Generated<boolean>;
      createdAt: Generated<string>;
    };
  }
}
