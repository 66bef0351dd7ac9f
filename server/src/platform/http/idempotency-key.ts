import { createTextField } from '@nahar/shared/validation/fields';
import { object } from '@nahar/shared/validation/yup';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import { validateInput } from '../validate-input';

export const idempotencyKeyField = createTextField(255);

const headersSchema = object({ idempotencyKey: idempotencyKeyField });

/** Returns the `Idempotency-Key` header, or undefined when it is absent or blank. */
export function readIdempotencyKey({ headers }: FastifyRequest): string | undefined {
  const { idempotencyKey } = validateInput(headersSchema, { idempotencyKey: headers['idempotency-key'] });
  return idempotencyKey || undefined;
}

export function createKeyReusedError(): ApiError {
  return new ApiError('key_reused', 'The Idempotency-Key was used with a different request');
}
