import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createNotFoundError } from '../platform/api-error';
import { resolveServerPath } from '../platform/server-path';

const DIAGRAMS_DIRECTORY = resolveServerPath('content', 'diagrams');
const DIAGRAM_FILE_NAMES = new Set(readdirSync(DIAGRAMS_DIRECTORY).filter((name) => name.endsWith('.webp')));

export function hasDiagram(url: string): boolean {
  return DIAGRAM_FILE_NAMES.has(path.posix.basename(url));
}

export async function readDiagram(fileName: string): Promise<Buffer> {
  if (!DIAGRAM_FILE_NAMES.has(fileName)) throw createNotFoundError('Diagram');
  return readFile(path.join(DIAGRAMS_DIRECTORY, fileName));
}
