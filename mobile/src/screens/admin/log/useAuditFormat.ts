import type { AuditEntry, AuditUser } from '@nahar/shared/admin/audit';
import { listGrantedPermissions } from '@nahar/shared/stores/permissions';
import { isolateText } from '@nahar/shared/text/bidi';
import { useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { useAuditLogText } from '../../../i18n/auditLog';

/** Formatters for the parts of a log entry: who, what, about what, and when. */
export function useAuditFormat() {
  const t = useAuditLogText();
  const adminText = useAdminText();
  const format = useFormat();

  function formatUser({ name, deleted }: AuditUser): string {
    return deleted ? t('deletedAccount') : (name ?? adminText('unnamedUser'));
  }

  function formatSubject({ label, storeName, subjectUser }: AuditEntry): string {
    const parts = [label, storeName, subjectUser && formatUser(subjectUser)];
    return parts.flatMap((part) => (part ? isolateText(part) : [])).join(' · ');
  }

  function formatPermissions({ perms }: AuditEntry): string | null {
    if (!perms) return null;
    const names = listGrantedPermissions(perms).map((permission) => t(`permissions.${permission}`));
    return t('grantedPermissions', { permissions: format.list(names) || t('permissions.none') });
  }

  return {
    formatSubject,
    formatPermissions,
    formatActor: ({ actor }: AuditEntry) => formatUser(actor),
    formatAction: ({ action }: AuditEntry) => t(`actions.${action}`),
    formatTime: ({ createdAt }: AuditEntry) => format.dateTime(createdAt),
  };
}
