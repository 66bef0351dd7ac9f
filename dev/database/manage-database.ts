import { randomUUID } from 'node:crypto';
import { SettingError } from '@nahar/server/platform/settings';
import pg from 'pg';
import { getDevDatabaseUrl, replaceDatabaseName } from './database-url';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

const START_HELP = `points to a PostgreSQL server that does not answer. Start it and try again:
  Debian or Ubuntu: sudo service postgresql start
  Homebrew:         brew services start postgresql@17
To use another server, set DATABASE_URL in .env.
Cause`;

const LOGIN_HELP = `has a login that PostgreSQL refused, or that may not create databases. On Debian or Ubuntu, run once:
  sudo -u postgres createuser -d "$USER"
To use another login, set DATABASE_URL in .env.
Cause`;

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new SettingError(
      'DATABASE_URL',
      error instanceof pg.DatabaseError ? LOGIN_HELP : START_HELP,
      error,
    );
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? '');
}

function createUtf8Database(databaseUrl: string): Promise<void> {
  const statement = `create database ${getQuotedName(databaseUrl)} template template0 encoding 'UTF8' locale 'C'`;
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { cause } = error as SettingError;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE)) throw error;
    await createUtf8Database(databaseUrl);
  }
}

/** Creates an empty database with a unique name on the development server, and returns its address. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `nahar_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createUtf8Database(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // `with (force)` fails for a user who may not terminate a running autovacuum worker.
  await terminateConnections(databaseUrl);
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${getQuotedName(databaseUrl)}`,
  );
}

/** Terminates the current user's other connections to this one database. */
export function terminateConnections(databaseUrl: string): Promise<void> {
  return runStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}
