import { subtractFromNow } from '../platform/database/expressions';
import { defineJob } from '../platform/jobs/job';
import { REFRESH_TOKEN_LIFETIME_SECONDS } from './sessions';
import { CODE_RETENTION_SECONDS } from './sign-in-codes';

export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete-expired-credentials',
  schedule: '7 * * * *',
  async run({ database }) {
    await database
      .deleteFrom('signInCodes')
      .where('createdAt', '<', subtractFromNow(CODE_RETENTION_SECONDS))
      .execute();
    await database
      .deleteFrom('refreshTokens')
      .where('createdAt', '<', subtractFromNow(REFRESH_TOKEN_LIFETIME_SECONDS))
      .execute();
    await database
      .deleteFrom('sessions')
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(selectFrom('refreshTokens').select('sessionId').whereRef('sessionId', '=', 'sessions.id')),
        ),
      )
      .execute();
  },
});
