import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeDigits } from '../text/digits';

export type PhoneResult =
  { phone: string; error: null } | { phone: null; error: 'invalid' | 'not_iraq' | 'not_mobile' };

/** Parses an Iraqi mobile number into E.164. */
export function parsePhone(text: string): PhoneResult {
  const parsed = parsePhoneNumberFromString(normalizeDigits(text).replace(/\s/g, ''), 'IQ');
  if (!parsed?.isValid()) return { phone: null, error: 'invalid' };
  if (parsed.country !== 'IQ') return { phone: null, error: 'not_iraq' };
  if (parsed.getType() !== 'MOBILE') return { phone: null, error: 'not_mobile' };
  return { phone: parsed.number, error: null };
}
