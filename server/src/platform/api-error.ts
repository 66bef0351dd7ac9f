import type { ApiErrorBody, ErrorCode, ErrorDetails } from '@nahar/shared/api/errors';
import { encodeIssue, type IssueCode } from '@nahar/shared/validation/issues';

/** An expected failure, sent to the client as `{ error }` over HTTP and Socket.IO alike. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createFieldError(field: string, code: IssueCode, limit?: number): ApiError {
  const issue = encodeIssue(code, limit);
  return new ApiError('invalid_input', `Field ${field} failed validation: ${issue}`, {
    fields: { [field]: issue },
  });
}

export function createNotFoundError(entityName: string): ApiError {
  return new ApiError('not_found', `${entityName} not found`);
}

export function createSizeError(limit: string, max: number): ApiError {
  return new ApiError('too_large', `Limit ${limit} of ${max} exceeded`, { limit, max });
}

export function createRateLimitError(limit: string, max: number, retryAfterSeconds?: number): ApiError {
  return new ApiError('rate_limited', `Limit ${limit} of ${max} exceeded`, { limit, max, retryAfterSeconds });
}
