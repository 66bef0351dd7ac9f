import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/tables';

/** Makes a number an admin, creating its account when it has not signed in yet. */
export async function grantAdmin(database: Database, phone: string): Promise<void> {
  await database
    .insertInto('users')
    .values({ phone, role: 'admin' })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ role: 'admin' }))
    .execute();
}

export async function revokeAdmin(database: Database, phone: string): Promise<void> {
  await database.updateTable('users').set({ role: 'buyer' }).where('phone', '=', phone).execute();
}

export async function listAdminIds({ database }: ServerContext): Promise<string[]> {
  const admins = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', sql.lit('admin'))
    .execute();
  return admins.map(({ id }) => id);
}
