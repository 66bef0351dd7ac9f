import { decodeIssue } from '@nahar/shared/validation/issues';
import { ValidationError, type Schema } from '@nahar/shared/validation/yup';
import { createFieldError } from './api-error';

const MAX_DEPTH = 8;
const ROOT_FIELD = 'body';

function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/**
 * Rejects what yup or PostgreSQL would throw on: keys inherited from `Object.prototype`,
 * NUL characters, unpaired surrogates and deep nesting.
 */
function assertPlainInput(value: unknown, path: string[]): void {
  if (
    path.length > MAX_DEPTH ||
    ArrayBuffer.isView(value) ||
    (typeof value === 'string' && !isStorableText(value))
  ) {
    throw createFieldError(path.join('.') || ROOT_FIELD, 'invalid');
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    if (key in Object.prototype || !isStorableText(key))
      throw createFieldError([...path, key].join('.'), 'invalid');
    assertPlainInput(child, [...path, key]);
  }
}

/** Casts and validates untrusted input, dropping unknown keys. Throws `invalid_input` for the first bad field. */
export function validateInput<Value>(schema: Schema<Value>, input: unknown): Value {
  assertPlainInput(input, []);
  try {
    // Without abortEarly, a large invalid array blocks the event loop for seconds.
    return schema.validateSync(input ?? {}, {
      abortEarly: true,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { code, limit } = decodeIssue(error.message);
    throw createFieldError(error.path || ROOT_FIELD, code, limit);
  }
}
