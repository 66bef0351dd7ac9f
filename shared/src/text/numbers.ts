import { normalizeDigits } from './digits';

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d+))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function normalizeSeparators(text: string): string {
  return normalizeDigits(text)
    .replace(/[٬،]/g, ',')
    .replace(/٫/g, '.')
    .replace(/[\s'’]+/g, ' ')
    .trim();
}

function parseUnsignedNumber(text: string): number {
  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  return text !== '' && PLAIN_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Parses an amount or a count, where `150.000` is a thousands group. Returns NaN for other text. */
export function parseGroupedNumber(text: string): number {
  const normalized = normalizeSeparators(text);
  const magnitude = parseUnsignedNumber(normalized.replace(/^[-+−]/, ''));
  return /^[-−]/.test(normalized) ? -magnitude : magnitude;
}

/** Parses a measurement, where `13.125` is a decimal fraction. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const normalized = normalizeSeparators(text);
  return /^-?\d+\.\d+$/.test(normalized) ? Number(normalized) : parseGroupedNumber(normalized);
}

/** Formats with Western digits and comma groups, as both languages show numbers. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const [whole = '', fraction] = String(Number(value.toFixed(maxFractionDigits))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}
