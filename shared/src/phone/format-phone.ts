import { isolateLtr } from '../text/bidi';

/** Formats a stored E.164 mobile number as `0770 123 4567`, isolated left to right and on one line. */
export function formatPhone(phone: string): string {
  return isolateLtr(formatPhoneForInput(phone).replaceAll(' ', '\u00a0'));
}

/** The same grouping in plain ASCII, for the initial value of a text input. */
export function formatPhoneForInput(phone: string): string {
  return phone.replace(/^\+964(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
