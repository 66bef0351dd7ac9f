import { formatDate, toLocalizedTime } from '../dates/format-date';
import type { Language } from '../language';
import { CURRENCY_LABEL } from '../money/iqd';
import { isolateLtr } from '../text/bidi';
import { formatNumber } from '../text/numbers';
import type { DayRange, SeriesInterval } from './types';

const AXIS_LABEL_FORMATS: Record<SeriesInterval, string> = { day: 'D', week: 'D/M', month: 'M/YYYY' };

export function calculateShare(part: number, total: number): number {
  return total === 0 ? 0 : part / total;
}

/** Returns the relative change (0.25 is a rise of 25%), or null when `previous` is zero. */
export function calculateChange(current: number, previous: number): number | null {
  return previous === 0 ? null : (current - previous) / previous;
}

export function formatPercent(ratio: number): string {
  return isolateLtr(`${formatNumber(ratio * 100, 1)}%`);
}

export function formatChange(ratio: number): string {
  return isolateLtr(`${ratio > 0 ? '+' : ''}${formatNumber(ratio * 100, 1)}%`);
}

/** `Revenue (IQD)`, for the header of a column of bare amounts. */
export function appendCurrency(label: string, language: Language): string {
  return `${label} (${CURRENCY_LABEL[language]})`;
}

export function formatDayRange({ from, to }: DayRange, language: Language): string {
  return from === to
    ? formatDate(from, language)
    : `${formatDate(from, language)} – ${formatDate(to, language)}`;
}

export function formatAxisLabel(day: string, interval: SeriesInterval): string {
  return toLocalizedTime(day, 'en').format(AXIS_LABEL_FORMATS[interval]);
}

export function getReportBaseName({ from, to }: DayRange): string {
  return `nahar-sales-${from}-${to}`;
}

export function getSlipBaseName(orderNumber: number): string {
  return `nahar-order-${orderNumber}`;
}
