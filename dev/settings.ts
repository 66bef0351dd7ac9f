import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readSettings, type Settings } from '@nahar/server/platform/settings';
import { getDevDatabaseUrl } from './database/database-url';

export const APP_PORT = 8081;

const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');

/** The server is open to the local network, so each checkout signs tokens with its own random secret. */
function readOrCreateTokenSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'token-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'));
  }
  return readFileSync(secretPath, 'utf8');
}

export function readDevSettings(): Settings {
  return readSettings({
    // A phone on the same network must reach the server.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    TOKEN_SECRET: readOrCreateTokenSecret(),
    FILES_DIR: path.join(DATA_DIRECTORY, 'files'),
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
}
