import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/manage-database';
import { resolveServerPath } from '../../src/platform/server-path';
import { createApiClient } from './api-client';
import { TEST_ENVIRONMENT } from './test-server';

const TSX_LOADER = createRequire(import.meta.url).resolve('tsx');

/** Returns production settings with an empty database and files directory, both removed after the test. */
export async function createProductionEnvironment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'nahar-test-'));
  const environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: await createTemporaryDatabase(),
    GATEWAYS_MODULE: resolveServerPath('test/support/file-gateways.mjs'),
    FILES_DIR: path.join(directory, 'files'),
    SMS_FILE: path.join(directory, 'sms.jsonl'),
    PORT: '0',
  };
  await writeFile(environment.SMS_FILE, '');
  onTestFinished(async () => {
    await dropDatabase(environment.DATABASE_URL);
    await rm(directory, { recursive: true, force: true });
  });
  return environment;
}

/** Runs a production entry point outside the repository, so that it reads no `.env`. */
export function spawnEntryPoint(entryName, environment, args = []) {
  const child = spawn(
    process.execPath,
    ['--import', TSX_LOADER, resolveServerPath(`src/${entryName}.ts`), ...args],
    {
      cwd: tmpdir(),
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        PGPORT: process.env.PGPORT,
        PGPASSWORD: process.env.PGPASSWORD,
        ...environment,
      },
    },
  );
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exit };
}

export async function startServerProcess(environment) {
  const { child, exit } = spawnEntryPoint('main', environment);
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = /Server listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    void exit.then(({ stderr }) => reject(new Error(`The server exited before listening: ${stderr}`)));
  });
  return { url, child, exit, guest: createApiClient(url) };
}

export function readSentMessages(environment) {
  return readFileSync(environment.SMS_FILE, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}
