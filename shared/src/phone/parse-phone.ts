import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core';
import { normalizeDigits } from '../text/digits';
// Iraq's entry of the library's metadata; all countries would add 36 KB to a first visit. A test compares them.
import iraqMetadata from './iraq-metadata.json';

export type PhoneResult =
  { phone: string; error: null } | { phone: null; error: 'invalid' | 'not_iraq' | 'not_mobile' };

const FOREIGN_NUMBER = /^(\+|00)(?!964)[1-9]\d{10,14}$/;

/** Parses an Iraqi mobile number into E.164. */
export function parsePhone(text: string): PhoneResult {
  const compactText = normalizeDigits(text).replace(/\s/g, '');
  if (FOREIGN_NUMBER.test(compactText.replace(/[().-]/g, ''))) return { phone: null, error: 'not_iraq' };
  const parsed = parsePhoneNumberFromString(compactText, 'IQ', iraqMetadata as MetadataJson);
  if (!parsed?.isValid()) return { phone: null, error: 'invalid' };
  if (parsed.getType() !== 'MOBILE') return { phone: null, error: 'not_mobile' };
  return { phone: parsed.number, error: null };
}
