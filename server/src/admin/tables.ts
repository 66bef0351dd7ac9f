import type { AuditAction } from '@nahar/shared/admin/audit';
import type { StorePermissions } from '@nahar/shared/stores/types';
import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    auditEntries: {
      id: Generated<string>;
      actorId: string;
      action: AuditAction;
      storeId: string | null;
      subjectUserId: string | null;
      label: string | null;
      perms: StorePermissions | null;
      reason: string | null;
      createdAt: Generated<string>;
    };
  }
}
