import { sql } from 'kysely';
import { ApiError } from '../api-error';
import { allowAnyone, defineRoute } from './route';

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the database answers',
  access: allowAnyone,
  rateLimited: false,
  async handle({ database, log }) {
    try {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    } catch (error) {
      log.error({ err: error }, 'health check failed');
      throw new ApiError('unavailable', 'The database does not answer');
    }
  },
});
