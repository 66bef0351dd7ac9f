import { randomInt } from 'node:crypto';
import type { RequestCodeInput } from '@nahar/shared/accounts/schemas';
import { CODE_RESEND_SECONDS, SIGN_IN_CODE_LENGTH } from '@nahar/shared/accounts/types';
import type { Language } from '@nahar/shared/language';
import { sql } from 'kysely';
import { ApiError, createRateLimitError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { subtractFromNow } from '../platform/database/expressions';
import { acquireAdvisoryLock, runTransaction } from '../platform/database/transaction';
import { callGateway } from '../platform/gateways';
import { createKeyedHash } from '../platform/keyed-hash';
import { CODE_RETENTION_SECONDS, hashSignInCode } from './sign-in-codes';

const MAX_CODES_PER_DAY = 10;

interface CodeLimit {
  name: string;
  column: 'phoneHash' | 'addressHash';
  max: number;
  windowSeconds: number;
}

function listCodeLimits({ settings }: ServerContext): CodeLimit[] {
  return [
    {
      name: 'codesPerDay',
      column: 'phoneHash',
      max: MAX_CODES_PER_DAY,
      windowSeconds: CODE_RETENTION_SECONDS,
    },
    { name: 'codeResend', column: 'phoneHash', max: 1, windowSeconds: CODE_RESEND_SECONDS },
    { name: 'codesPerHour', column: 'addressHash', max: settings.maxCodesPerHour, windowSeconds: 3600 },
  ];
}

async function assertWithinLimit({ database }: ServerContext, limit: CodeLimit, hash: string): Promise<void> {
  const blockingCode = await database
    .selectFrom('signInCodes')
    .select(sql<number>`extract(epoch from clock_timestamp() - created_at)`.as('ageSeconds'))
    .where(limit.column, '=', hash)
    .where('createdAt', '>', subtractFromNow(limit.windowSeconds))
    .orderBy('createdAt', 'desc')
    .offset(limit.max - 1)
    .limit(1)
    .executeTakeFirst();
  if (blockingCode) {
    throw createRateLimitError(
      limit.name,
      limit.max,
      Math.ceil(limit.windowSeconds - blockingCode.ageSeconds),
    );
  }
}

function composeCodeText(code: string, language: Language): string {
  return language === 'ar'
    ? `رمز الدخول إلى نهار: ${code}\nلا تعطه لأي أحد.`
    : `Your Nahar sign-in code: ${code}\nDo not share it with anyone.`;
}

/** Sends a one-time code. A code that could not be sent counts against no limit and replaces no earlier code. */
export async function requestCode(
  context: ServerContext,
  { phone, language }: RequestCodeInput,
  clientAddress: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const hashes = {
    ...hashSignInCode(context, phone, code),
    addressHash: createKeyedHash(context, 'address', clientAddress),
  };

  const { id } = await runTransaction(context, async (transaction) => {
    await acquireAdvisoryLock(transaction, hashes.phoneHash);
    await acquireAdvisoryLock(transaction, hashes.addressHash);
    for (const limit of listCodeLimits(context))
      await assertWithinLimit(transaction, limit, hashes[limit.column]);
    return transaction.database
      .insertInto('signInCodes')
      .values(hashes)
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  try {
    await callGateway(() => context.gateways.sms.send({ to: phone, text: composeCodeText(code, language) }));
  } catch (error) {
    context.log.error({ err: error }, 'sign-in code could not be sent');
    await context.database.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw new ApiError('sms_unavailable', 'The SMS gateway failed; retry the request');
  }
  await context.database.updateTable('signInCodes').set({ sent: true }).where('id', '=', id).execute();
}
