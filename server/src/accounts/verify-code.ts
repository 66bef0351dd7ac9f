import type { VerifyCodeInput } from '@nahar/shared/accounts/schemas';
import type { SignInResult } from '@nahar/shared/accounts/types';
import type { NotNull } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { subtractFromNow } from '../platform/database/expressions';
import { runTransaction } from '../platform/database/transaction';
import { restoreOrderingBlock } from './blocked-phones';
import { createSession } from './sessions';
import { hashSignInCode } from './sign-in-codes';
import { USER_COLUMNS } from './users';

const CODE_LIFETIME_SECONDS = 5 * 60;
const MAX_ATTEMPT_COUNT = 5;

/** Counts an attempt on the number's latest code and marks it used on a match, in one atomic statement. */
async function consumeCode(context: ServerContext, phone: string, code: string): Promise<boolean> {
  const { phoneHash, codeHash } = hashSignInCode(context, phone, code);
  const latestCodeId = context.database
    .selectFrom('signInCodes')
    .select('id')
    .where('phoneHash', '=', phoneHash)
    .where('sent', '=', true)
    .orderBy('createdAt', 'desc')
    .limit(1);
  const attempt = await context.database
    .updateTable('signInCodes')
    .set((expression) => ({
      attemptCount: expression('attemptCount', '+', 1),
      used: expression('codeHash', '=', codeHash).$castTo<boolean>(),
    }))
    .where('id', '=', latestCodeId)
    .where('used', '=', false)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('createdAt', '>', subtractFromNow(CODE_LIFETIME_SECONDS))
    .returning('used')
    .executeTakeFirst();
  return attempt?.used ?? false;
}

async function signIn(
  context: ServerContext,
  { phone, language }: VerifyCodeInput,
): Promise<Required<SignInResult>> {
  const user = await context.database
    .insertInto('users')
    .values({ phone, language })
    .onConflict((conflict) =>
      conflict
        .column('phone')
        .doUpdateSet((expression) => ({ language: language ?? expression.ref('users.language') })),
    )
    .returning(USER_COLUMNS)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow();
  await restoreOrderingBlock(context, user);
  const tokens = await createSession(context, user.id);
  return { ...tokens, user, profileMissing: user.name === null || user.governorate === null };
}

export async function verifyCode(
  context: ServerContext,
  input: VerifyCodeInput,
): Promise<Required<SignInResult>> {
  // A wrong code returns null in place of throwing, so that its attempt is committed.
  const result = await runTransaction(context, async (transaction) =>
    (await consumeCode(transaction, input.phone, input.code)) ? signIn(transaction, input) : null,
  );
  if (!result) throw new ApiError('wrong_code', 'The code is wrong, used or expired');
  return result;
}
