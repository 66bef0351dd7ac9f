import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]], { length: 1 }, { constructor: 1 }, { toString: null }],
  ...[0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e300],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '\\',
    "'",
    "a:* & | ! ( ' \\",
    'NaN',
    'constructor',
    '٥',
    '9'.repeat(30),
    'ع'.repeat(2100),
  ],
  ...['0000-00-00', '9999-12-31', '00000000-0000-0000-0000-000000000000', 'WyJ4IiwxXQ', 'bnVsbA'],
];

export const malformedValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }) },
);

/** Builds input that fits a yup description, so that one malformed field is not masked by another error. */
function buildValidInput(description, fieldName, knownValues) {
  if (fieldName in knownValues) return knownValues[fieldName];
  if (description.oneOf?.length) return description.oneOf[0];
  switch (description.type) {
    case 'object': {
      const requiredFields = Object.entries(description.fields).filter(([, field]) => !field.optional);
      return Object.fromEntries(
        requiredFields.map(([name, field]) => [name, buildValidInput(field, name, knownValues)]),
      );
    }
    case 'array':
      return [buildValidInput(description.innerType, fieldName.replace(/s$/, ''), knownValues)];
    case 'number':
      return description.tests.find(({ name }) => name === 'min')?.params.min || 1;
    case 'boolean':
      return false;
    default:
      return /id$/i.test(fieldName) ? randomUUID() : 'نص صالح';
  }
}

function listFieldPaths(description, path = []) {
  const children = description.innerType
    ? [[0, description.innerType]]
    : Object.entries(description.fields ?? {});
  return children.flatMap(([key, child]) => [[...path, key], ...listFieldPaths(child, [...path, key])]);
}

function replaceAtPath(input, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceAtPath(input?.[key], remainingPath, value);
  return key === 0 ? [child] : { ...input, [key]: child };
}

/** Generates valid input for a schema with one field replaced by a malformed value. */
export function createMalformedFields(schema, knownValues) {
  const description = schema.describe();
  const fieldPaths = listFieldPaths(description);
  const arbitrary = fc
    .tuple(fc.constantFrom(...fieldPaths), malformedValue)
    .map(([path, value]) => replaceAtPath(buildValidInput(description, '', knownValues), path, value));
  return { arbitrary: fc.noBias(arbitrary), fieldCount: fieldPaths.length };
}

/** Like `createMalformedFields`, and sometimes a malformed value in place of the whole input. */
export function createMalformedInput(schema, knownValues) {
  const { arbitrary, fieldCount } = createMalformedFields(schema, knownValues);
  return {
    arbitrary: fc.oneof({ weight: fieldCount * 2, arbitrary }, { weight: 1, arbitrary: malformedValue }),
    fieldCount,
  };
}
