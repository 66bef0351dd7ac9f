import type { Insertable } from 'kysely';
import type { ServerContext } from '../platform/context';
import type { Tables } from '../platform/database/tables';

type NewAuditEntry = Omit<Insertable<Tables['auditEntries']>, 'id' | 'createdAt'>;

/** Logs an action in the transaction that performs it. `label` must not hold a person's name or phone. */
export async function recordAuditEntry({ database }: ServerContext, entry: NewAuditEntry): Promise<void> {
  await database
    .insertInto('auditEntries')
    .values({ ...entry, reason: entry.reason || null })
    .execute();
}
