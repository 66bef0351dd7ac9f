// Every field is optional until `.required()` is called. Blank text in a number or choice field is
// cast to null where the field is `.nullable()`, and to undefined elsewhere.
import { LIMITS } from '../limits';
import { parseIqd } from '../money/iqd';
import { normalizeDigits } from '../text/digits';
import { parseDecimal, parseGroupedNumber } from '../text/numbers';
import { encodeIssue } from './issues';
import { number, string, type Schema } from './yup';

const ID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

function isBlank(value: unknown): boolean {
  return typeof value === 'string' && normalizeDigits(value).trim() === '';
}

function castBlank(value: unknown, original: unknown, schema: Schema): unknown {
  if (!isBlank(original)) return value;
  return schema.spec.nullable ? null : undefined;
}

function createNumberField(parseText: (text: string) => number) {
  return number()
    .transform((value: unknown, original: unknown) => {
      if (original === null || original === undefined) return value;
      const parsed = typeof original === 'string' ? parseText(original) : original;
      return Number.isFinite(parsed) ? parsed : NaN;
    })
    .transform(castBlank);
}

/** A UUID of any version; yup's own `uuid()` rejects version 7. */
export const idField = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .transform(castBlank)
  .matches(ID_PATTERN);

export const integerField = createNumberField(parseGroupedNumber).integer();

export const decimalField = createNumberField(parseDecimal);

/** Whole dinars from zero, for fees and filter bounds. */
export const amountField = createNumberField(parseIqd)
  .integer(encodeIssue('fractional_dinars'))
  .min(0)
  .max(LIMITS.maxPriceIqd);

export const priceField = amountField.min(LIMITS.minPriceIqd);

/**
 * Trimmed text of up to `maxLength` code points. yup's own `trim()` throws a TypeError for an array or an
 * object, and its `max()` counts an emoji twice.
 */
export function createTextField(maxLength: number) {
  return string()
    .transform((value: unknown) => {
      if (typeof value !== 'string') return value;
      return isBlank(value) ? '' : value.trim();
    })
    .test({
      name: 'max',
      params: { max: maxLength },
      message: encodeIssue('max_length', maxLength),
      test: (text) => !text || text.length <= maxLength || [...text].length <= maxLength,
    });
}

export function createChoiceField<Value extends string>(values: readonly Value[]) {
  return string<Value>().transform(castBlank).oneOf(values);
}

export const reasonField = createTextField(LIMITS.reasonLength);
