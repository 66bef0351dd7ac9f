import { createHmac } from 'node:crypto';
import type { ServerContext } from './context';

/** HMAC-SHA256 under `TOKEN_SECRET`. `purpose` keeps hashes of one value from matching across uses. */
export function createKeyedHash({ settings }: ServerContext, purpose: string, value: string): string {
  return createHmac('sha256', settings.tokenSecret).update(`${purpose}:${value}`).digest('base64url');
}
