import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatIqd } from '../src/money/iqd';
import { decimalField, integerField, priceField } from '../src/validation/fields';

test.each([
  '150000',
  '150,000',
  '150.000',
  '150 000',
  '١٥٠٬٠٠٠',
  '۱۵۰،۰۰۰',
  '150000.00',
  '150.000,00',
  '150,000 د.ع',
  'IQD 150,000',
  '150 ألف',
  '١٥٠ الف دينار',
  '0.15 مليون',
  '۰٫۱۵ ملیون دینار',
  '\u200f150000\u200e',
])('the price "%s" is 150,000 dinars', (text) => {
  expect(priceField.validateSync(text)).toBe(150_000);
});

test.each([
  ['150000.5', 'fractional_dinars'],
  ['150.5', 'fractional_dinars'],
  ['$1500', 'not_number'],
  ['15,00,00', 'not_number'],
  ['1250,000', 'not_number'],
  ['1250.000', 'not_number'],
  ['1e5', 'not_number'],
  ['ألف', 'not_number'],
  [249, 'min:250'],
  [1_000_000_001, 'max:1000000000'],
])('the price "%s" is rejected as %s', (value, expectedIssue) => {
  expect(() => priceField.validateSync(value)).toThrow(expectedIssue);
});

test.each([250, 1_000_000_000])('the boundary price %i is accepted', (priceIqd) => {
  expect(priceField.validateSync(priceIqd)).toBe(priceIqd);
});

test('every formatted price parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 250, max: 1_000_000_000 }),
      fc.constantFrom('ar', 'en'),
      (priceIqd, language) => {
        expect(priceField.validateSync(formatIqd(priceIqd, language))).toBe(priceIqd);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['13.125', 13.125],
  ['٥١٫٢', 51.2],
  ['51,2', 51.2],
  ['6,000', 6000],
])('the measurement "%s" is %d', (text, expected) => {
  expect(decimalField.validateSync(text)).toBe(expected);
});

test('blank text in a nullable number field is null', () => {
  expect(integerField.nullable().validateSync(' ')).toBeNull();
});
