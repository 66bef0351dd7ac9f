import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { resolveServerPath } from '../server-path';
import { SettingError } from '../settings';
import { createPool } from './pool';

async function readMigrations(): Promise<Record<string, Migration>> {
  const directory = resolveServerPath('migrations');
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(await readFile(path.join(directory, fileName), 'utf8')).execute(database);
      },
    };
  }
  return migrations;
}

async function assertUtf8(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8')
    throw new SettingError('DATABASE_URL', `must name a UTF-8 database, not ${encoding}`);
}

async function applyMigrations(pool: pg.Pool): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: readMigrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Brings the job queue's schema and Nahar's up to date. Concurrent processes wait for each other. */
export async function migrateDatabase(databaseUrl: string, onError: (error: Error) => void): Promise<void> {
  const pool = createPool(
    { connectionString: databaseUrl, max: 2, statement_timeout: 0, lock_timeout: 0 },
    onError,
  );
  const lockClient = await pool.connect().catch((error: unknown) => {
    throw new SettingError('DATABASE_URL', 'cannot be reached', error);
  });
  try {
    await assertUtf8(lockClient);
    await lockClient.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await applyMigrations(pool);
  } finally {
    lockClient.release();
    await pool.end();
  }
}
