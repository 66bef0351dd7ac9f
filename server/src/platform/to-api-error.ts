import { LIMITS } from '@nahar/shared/limits';
import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { ApiError, createSizeError } from './api-error';
import { isDatabaseUnavailable } from './database/errors';

/** Maps anything thrown while handling a request or a socket event to the error that the client sees. */
export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return createSizeError('jsonBodyBytes', LIMITS.jsonBodyBytes);
  if (statusCode >= 400 && statusCode < 500) return new ApiError('invalid_input', message);

  log.error({ err: error }, 'request failed');
  return isDatabaseUnavailable(error)
    ? new ApiError('unavailable', 'The database is unavailable or overloaded; retry the request')
    : new ApiError('internal', 'Internal server error');
}
