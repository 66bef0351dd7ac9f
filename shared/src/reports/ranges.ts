import { addDays, getBaghdadDay, toBaghdadTime } from '../dates/baghdad-time';
import { toLocalizedTime } from '../dates/format-date';
import { LIMITS } from '../limits';
import type { DayRange, SeriesInterval } from './types';

const MAX_DAILY_SERIES_DAYS = 45;
const MAX_WEEKLY_SERIES_DAYS = 180;

export const RANGE_PRESETS = ['last7Days', 'last30Days', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function getFirstDay(day: string, unit: 'month' | 'quarter' | 'year'): string {
  return getBaghdadDay(toBaghdadTime(day).startOf(unit));
}

export function getPresetRange(preset: RangePreset, today = getBaghdadDay()): DayRange {
  const lastMonthEnd = addDays(getFirstDay(today, 'month'), -1);
  return {
    last7Days: { from: addDays(today, -6), to: today },
    last30Days: { from: addDays(today, -29), to: today },
    thisMonth: { from: getFirstDay(today, 'month'), to: today },
    lastMonth: { from: getFirstDay(lastMonthEnd, 'month'), to: lastMonthEnd },
    thisYear: { from: getFirstDay(today, 'year'), to: today },
  }[preset];
}

export function countDays({ from, to }: DayRange): number {
  return toBaghdadTime(to).diff(toBaghdadTime(from), 'days') + 1;
}

/** Returns the latest `to` that a report starting on `from` may have. */
export function getMaxRangeEnd(from: string): string {
  return getBaghdadDay(toBaghdadTime(from).add(LIMITS.reportRangeYears, 'years'));
}

/** Whole calendar months compare with as many earlier months; any other range with as many earlier days. */
export function getPreviousRange(range: DayRange): DayRange {
  const exclusiveEnd = addDays(range.to, 1);
  const unit = range.from.endsWith('-01') && exclusiveEnd.endsWith('-01') ? 'months' : 'days';
  const length = toBaghdadTime(exclusiveEnd).diff(toBaghdadTime(range.from), unit);
  return {
    from: getBaghdadDay(toBaghdadTime(range.from).subtract(length, unit)),
    to: addDays(range.from, -1),
  };
}

/** Returns the days of the whole calendar quarters inside a range, or null when it holds none. */
export function findWholeQuarters(range: DayRange): DayRange | null {
  const from = addDays(getBaghdadDay(toBaghdadTime(addDays(range.from, -1)).endOf('quarter')), 1);
  const to = addDays(getFirstDay(addDays(range.to, 1), 'quarter'), -1);
  return from <= to ? { from, to } : null;
}

export function getSeriesInterval(range: DayRange): SeriesInterval {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_SERIES_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_SERIES_DAYS ? 'week' : 'month';
}

/** Splits a range at calendar boundaries. Weeks start on Saturday; the first and last parts may be partial. */
export function splitRange(range: DayRange, interval: SeriesInterval): DayRange[] {
  const parts: DayRange[] = [];
  let from = range.from;
  while (from <= range.to) {
    const intervalEnd = getBaghdadDay(toLocalizedTime(from, 'en').endOf(interval));
    parts.push({ from, to: intervalEnd < range.to ? intervalEnd : range.to });
    from = addDays(intervalEnd, 1);
  }
  return parts;
}
