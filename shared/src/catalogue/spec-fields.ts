import type { LocalizedText } from '../language';
import { createChoiceField, createTextField, decimalField, integerField } from '../validation/fields';
import { encodeIssue } from '../validation/issues';
import { boolean, mixed, object, type Schema } from '../validation/yup';
import { foldModelKey, foldText } from './fold-text';
import { PRODUCT_LIMITS } from './product-limits';
import { BOOLEAN_LABELS } from './spec-values';
import { SPEC_KEYS, SPECS, type NumberSpec, type SpecDefinition } from './specs';
import type { ProductSpecs } from './types';

/** Returns a lookup from an option's key or either label, however it is typed, to its key. */
function createOptionLookup(options: Record<string, LocalizedText>): (text: string) => string | undefined {
  const entries = Object.entries(options).flatMap(([key, { ar, en }]) =>
    [key, ar, en].map((name) => [foldModelKey(name), key] as const),
  );
  const keysByName = new Map(entries);
  return (text) => keysByName.get(foldModelKey(text));
}

/** A choice that also accepts the Arabic or English label of each option. */
export function createLabelledChoiceField<Value extends string>(options: Record<Value, LocalizedText>) {
  const findOption = createOptionLookup(options);
  return createChoiceField(Object.keys(options) as Value[]).transform((value: unknown) =>
    typeof value === 'string' ? (findOption(value) ?? value) : value,
  );
}

/** A number within the spec's range, which may be followed by the spec's own unit: `585 W`. */
export function createMeasurementField({ integer, min, max, unit }: NumberSpec) {
  const field = integer ? integerField : decimalField;
  const unitSuffix = unit && new RegExp(`(${foldText(unit.ar)}|${foldText(unit.en)})\\s*$`);
  return field
    .transform((value: unknown, original: unknown) => {
      if (!unitSuffix || !Number.isNaN(value) || typeof original !== 'string') return value;
      return field.cast(foldText(original).replace(unitSuffix, ''), { assert: false }) ?? NaN;
    })
    .min(min)
    .max(max);
}

function createBooleanField() {
  const findOption = createOptionLookup(BOOLEAN_LABELS);
  return boolean().transform((value: unknown) => {
    if (typeof value !== 'string') return value;
    const option = findOption(value);
    return option ? option === 'true' : value;
  });
}

const specTextField = createTextField(PRODUCT_LIMITS.specValueLength);

function createSpecField(spec: SpecDefinition): Schema {
  if (spec.type === 'number') return createMeasurementField(spec);
  if (spec.type === 'choice') return createLabelledChoiceField(spec.options);
  return spec.type === 'boolean' ? createBooleanField() : specTextField;
}

export const TYPED_SPEC_FIELDS = new Map<string, Schema>(
  SPEC_KEYS.map((key) => [key, createSpecField(SPECS[key])]),
);

function getExtraRowField(value: unknown): Schema {
  if (typeof value === 'number') return decimalField;
  return typeof value === 'boolean' ? boolean() : specTextField;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listFilledEntries(specs: Record<string, unknown>): [string, unknown][] {
  return Object.entries(specs).filter(
    ([, value]) => (typeof value === 'string' ? value.trim() : (value ?? '')) !== '',
  );
}

function createRejectingSchema(issue: string): Schema {
  return mixed().test('specs', issue, () => false);
}

/** Builds the schema of one `specs` value. The shape depends on the value, because extra rows have free keys. */
function createSpecsSchema(specs: unknown): Schema {
  if (!isRecord(specs)) return createRejectingSchema(encodeIssue('invalid'));
  const entries = listFilledEntries(specs);
  const extraLabels = entries.map(([key]) => key).filter((key) => !TYPED_SPEC_FIELDS.has(key));
  if (extraLabels.length > PRODUCT_LIMITS.extraSpecCount)
    return createRejectingSchema(encodeIssue('max_items', PRODUCT_LIMITS.extraSpecCount));
  if (extraLabels.some((label) => label.length > PRODUCT_LIMITS.specLabelLength))
    return createRejectingSchema(encodeIssue('max_length', PRODUCT_LIMITS.specLabelLength));
  if (extraLabels.some((label) => label.trim() === '')) return createRejectingSchema(encodeIssue('invalid'));

  const fields = entries.map(([key, value]) => [key, TYPED_SPEC_FIELDS.get(key) ?? getExtraRowField(value)]);
  // yup builds a cast object from its last field to its first, so reversed fields keep the input's key order.
  return object(Object.fromEntries(fields.reverse())).transform(() => Object.fromEntries(entries));
}

/** Casts and checks typed keys, keeps other keys as free extra rows, and drops blank values. */
export const specsField = mixed<ProductSpecs>().when((_, schema, { value }) =>
  value === undefined ? schema : createSpecsSchema(value),
);
