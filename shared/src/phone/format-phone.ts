import { isolateLtr } from '../text/bidi';

/** Formats a stored E.164 mobile number as `0770 123 4567`, isolated left to right. */
export function formatPhone(phone: string): string {
  return isolateLtr(formatPhoneForInput(phone));
}

/** The same grouping without isolation marks, for the initial value of a text input. */
export function formatPhoneForInput(phone: string): string {
  return phone.replace(/^\+964(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
