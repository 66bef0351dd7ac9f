import { addDays, getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { toLocalizedTime } from '@nahar/shared/dates/format-date';
import { splitRange } from '@nahar/shared/reports/ranges';

const DAYS_PER_WEEK = 7;

/** Lists the whole weeks, from Saturday to Friday, that cover the month of `day`. */
export function listCalendarWeeks(day: string): string[][] {
  const from = getBaghdadDay(toLocalizedTime(day, 'en').startOf('month').startOf('week'));
  const to = getBaghdadDay(toLocalizedTime(day, 'en').endOf('month'));
  return splitRange({ from, to }, 'week').map((week) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(week.from, offset)),
  );
}
