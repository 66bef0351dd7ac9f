import { ERROR_STATUS, type ApiErrorBody, type ErrorCode } from '@nahar/shared/api/errors';
import { isAxiosError } from 'axios';

export interface ApiError extends Omit<ApiErrorBody, 'code'> {
  /** `network` means that no response arrived, so the server may or may not have handled the request. */
  code: ErrorCode | 'network';
}

function isApiError(value: unknown): value is ApiError {
  if (typeof value !== 'object' || value === null || !('code' in value)) return false;
  return typeof value.code === 'string' && (value.code === 'network' || value.code in ERROR_STATUS);
}

/** Converts anything thrown by a request, a mutation or a socket event to a serialisable error. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError<{ error?: unknown } | null>(error)) {
    const { response, message } = error;
    if (!response) return { code: 'network', message };
    if (isApiError(response.data?.error)) return response.data.error;
    // A proxy answered, or the body is binary.
    return { code: getCodeForStatus(response.status), message };
  }
  return isApiError(error) ? error : { code: 'internal', message: String(error) };
}

const GENERIC_CODES = ['unauthenticated', 'forbidden', 'not_found', 'too_large', 'rate_limited'] as const;

export function getCodeForStatus(status: number): ErrorCode {
  return GENERIC_CODES.find((code) => ERROR_STATUS[code] === status) ?? 'unavailable';
}
