import { createRequire } from 'node:module';
import path from 'node:path';

const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@nahar/server/package.json'));

/** Resolves a path inside the server workspace, from the source and from the bundle alike. */
export function resolveServerPath(...segments: string[]): string {
  return path.join(SERVER_DIRECTORY, ...segments);
}
