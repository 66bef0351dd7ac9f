import { foldText } from '../catalogue/fold-text';
import type { Language, LocalizedText } from '../language';
import { formatNumber, parseDecimal, parseGroupedNumber } from '../text/numbers';

export const CURRENCY_LABEL: LocalizedText = { ar: 'د.ع', en: 'IQD' };

// These patterns match folded text.
const CURRENCY_WORDS = /دينارا?(?:\s+عراقيا?)?|د\s?\.?\s?ع\.?|iqd|dinars?/g;
const THOUSAND_SUFFIX = /(?:الفا?|الاف|thousand|k)$/;
const MILLION_SUFFIX = /(?:مليون|ملايين|million)$/;
/** `1250,000` is either 1,250,000 with one separator omitted, or 1,250 with three decimal places. */
const AMBIGUOUS_AMOUNT = /^\d{4,5}[.,٫٬،]\d{3}$/;

/** Multiplies through the decimal exponent, because `1.001 * 1000` is not an integer in floating point. */
function shiftDecimalPoint(value: number, exponent: number): number {
  return Number(`${value}e${exponent}`);
}

/** Parses an amount as people type it. Returns NaN for other text; the caller rejects a fraction. */
export function parseIqd(text: string): number {
  const amount = foldText(text).replace(CURRENCY_WORDS, '').trim();
  if (THOUSAND_SUFFIX.test(amount)) {
    return shiftDecimalPoint(parseGroupedNumber(amount.replace(THOUSAND_SUFFIX, '')), 3);
  }
  if (MILLION_SUFFIX.test(amount)) {
    return shiftDecimalPoint(parseDecimal(amount.replace(MILLION_SUFFIX, '')), 6);
  }
  return AMBIGUOUS_AMOUNT.test(amount) ? NaN : parseGroupedNumber(amount);
}

export function formatIqd(amountIqd: number, language: Language): string {
  return `${formatNumber(amountIqd)} ${CURRENCY_LABEL[language]}`;
}
