import type { Language, LocalizedText } from '../language';
import { normalizeDigits } from '../text/digits';
import { formatNumber, parseDecimal, parseGroupedNumber } from '../text/numbers';

export const CURRENCY_LABEL: LocalizedText = { ar: 'د.ع', en: 'IQD' };

const CURRENCY_WORDS = /دينار(?:اً|ا)?(?:\s+عراقي)?|د\s?\.?\s?ع\.?|iqd|dinars?/gi;
const THOUSAND_SUFFIX = /(?:[أا]لف(?:اً|ا)?|[آاأ]لاف|thousand|k)$/i;
const MILLION_SUFFIX = /(?:مليون|ملايين|million)$/i;

/** Multiplies through the decimal exponent, because `1.001 * 1000` is not an integer in floating point. */
function shiftDecimalPoint(value: number, exponent: number): number {
  return Number(`${value}e${exponent}`);
}

/** Parses an amount as people type it. Returns NaN for other text; the caller rejects a fraction. */
export function parseIqd(text: string): number {
  const amount = normalizeDigits(text).replace(CURRENCY_WORDS, '').trim();
  if (THOUSAND_SUFFIX.test(amount)) {
    return shiftDecimalPoint(parseGroupedNumber(amount.replace(THOUSAND_SUFFIX, '')), 3);
  }
  if (MILLION_SUFFIX.test(amount)) {
    return shiftDecimalPoint(parseDecimal(amount.replace(MILLION_SUFFIX, '')), 6);
  }
  return parseGroupedNumber(amount);
}

export function formatIqd(amountIqd: number, language: Language): string {
  return `${formatNumber(amountIqd)} ${CURRENCY_LABEL[language]}`;
}
