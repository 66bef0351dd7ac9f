import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg)$/;

async function compressFile(filePath: string) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

/** Writes a `.br` and a `.gz` file beside each text file, which the server sends as they are. */
export async function compressFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE.test(name));
  await Promise.all(compressibleNames.map((name) => compressFile(path.join(directory, name))));
}
