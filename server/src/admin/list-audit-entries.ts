import { AUDIT_ACTIONS, type AuditEntry, type AuditUser } from '@nahar/shared/admin/audit';
import type { AuditLogQuery } from '@nahar/shared/admin/schemas';
import type { Page } from '@nahar/shared/api/pagination';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { selectPage } from '../platform/database/pagination';

function selectAuditUser(idColumn: string): RawBuilder<AuditUser | null> {
  return sql`(
    select json_build_object('id', id, 'name', name, 'deleted', deleted)
    from users where id = ${sql.ref(idColumn)}
  )`;
}

export function listAuditEntries(
  { database }: ServerContext,
  query: AuditLogQuery,
): Promise<Page<AuditEntry>> {
  let entries = database
    .selectFrom('auditEntries')
    .leftJoin('stores', 'stores.id', 'auditEntries.storeId')
    .select(['auditEntries.id', 'auditEntries.createdAt', 'action', 'label', 'perms', 'reason', 'storeId'])
    .select([
      'stores.name as storeName',
      selectAuditUser('auditEntries.actorId').$notNull().as('actor'),
      selectAuditUser('auditEntries.subjectUserId').as('subjectUser'),
    ]);
  if (query.group) entries = entries.where(equalsAny('action', AUDIT_ACTIONS[query.group]));
  if (query.storeId) entries = entries.where('storeId', '=', query.storeId);
  return selectPage(entries, 'auditEntries.id', query);
}
