import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { loadEnvironmentFile } from '@nahar/server/platform/run-command';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const HOMEBREW_SOCKET_DIRECTORY = '/tmp';

/** `DATABASE_URL` from the environment or `.env`; otherwise the current user over the local socket. */
export function getDevDatabaseUrl(): string {
  loadEnvironmentFile();
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? DEBIAN_SOCKET_DIRECTORY
    : HOMEBREW_SOCKET_DIRECTORY;
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(socketDirectory)}/nahar_dev`;
}

/** Returns the address of another database on the same server. `URL` rejects PostgreSQL's empty host. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}
