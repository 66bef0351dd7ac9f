import allMetadata from 'libphonenumber-js/metadata.max.json';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone } from '../src/phone/format-phone';
import iraqMetadata from '../src/phone/iraq-metadata.json';
import { parsePhone } from '../src/phone/parse-phone';

test('every spelling of a mobile number parses to the same E.164 value', () => {
  const spelling = fc.record({
    carrier: fc.constantFrom('750', '760', '770', '781', '790'),
    subscriber: fc.stringMatching(/^\d{7}$/),
    prefix: fc.constantFrom('', '0', '+964', '+964 0', '+964 (0) ', '00964', '009640', '964'),
    separator: fc.constantFrom('', ' ', '-', '–', '.', '\u00a0', '\u200e'),
    digitSet: fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'),
  });
  fc.assert(
    fc.property(spelling, ({ carrier, subscriber, prefix, separator, digitSet }) => {
      const text = prefix + [carrier, subscriber.slice(0, 3), subscriber.slice(3)].join(separator);
      const pastedText = `\u202a${text.replace(/\d/g, (digit) => digitSet[digit])}\u202c\n`;
      expect(parsePhone(pastedText).phone).toBe(`+964${carrier}${subscriber}`);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a plus sign typed last in a right-to-left field is accepted', () => {
  expect(parsePhone('9647701234567+').phone).toBe('+9647701234567');
});

test.each([
  ['', 'invalid'],
  ['رقمي', 'invalid'],
  ['0770123456', 'invalid'],
  ['077012345678', 'invalid'],
  ['07001234567', 'invalid'],
  ['07701234567 07801234567', 'invalid'],
  ['01 234 5678', 'not_mobile'],
  ['+962 79 012 3456', 'not_iraq'],
])('"%s" is rejected as %s', (text, expectedError) => {
  expect(parsePhone(text)).toEqual({ phone: null, error: expectedError });
});

test('a formatted number is grouped by no-break spaces and isolated left to right', () => {
  expect(formatPhone('+9647701234567')).toBe('\u20660770\u00a0123\u00a04567\u2069');
});

test('a copied formatted number parses to the stored value', () => {
  expect(parsePhone(formatPhone('+9647701234567')).phone).toBe('+9647701234567');
});

test("iraq-metadata.json equals the installed library's entry for Iraq", () => {
  expect([iraqMetadata.version, iraqMetadata.countries.IQ]).toEqual([
    allMetadata.version,
    allMetadata.countries.IQ,
  ]);
});
