import type { ServerContext } from '../platform/context';
import { createKeyedHash } from '../platform/keyed-hash';

/** Used codes are kept for a day, because the daily limit counts them. */
export const CODE_RETENTION_SECONDS = 24 * 3600;

export function hashSignInCode(context: ServerContext, phone: string, code: string) {
  return {
    phoneHash: createKeyedHash(context, 'phone', phone),
    codeHash: createKeyedHash(context, 'code', `${phone}:${code}`),
  };
}
