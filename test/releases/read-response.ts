import { createHash } from 'node:crypto';

/** Returns a JSON response as it is, and a file as its SHA-256. */
export async function readResponse(client, path) {
  const body = await client.get(path);
  return Buffer.isBuffer(body) ? { sha256: createHash('sha256').update(body).digest('hex') } : body;
}
