import { expect, test } from 'vitest';
import { getBaghdadDay, getDayStart, isDay } from '../src/dates/baghdad-time';
import { formatDate, formatDateTime, formatTimeAgo, toLocalizedTime } from '../src/dates/format-date';

const NOW = '2027-01-07T09:00:00Z';

test('01:30 Baghdad time on 1 April belongs to April', () => {
  expect(getBaghdadDay('2026-03-31T22:30:00Z')).toBe('2026-04-01');
});

test('a Baghdad day starts at 21:00 UTC of the day before', () => {
  expect(getDayStart('2026-04-01').toISOString()).toBe('2026-03-31T21:00:00.000Z');
});

test.each(['2026-02-30', '2026-2-3', '0000-01-01', '20260203'])('"%s" is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});

test('Arabic dates have Iraqi month names and Western digits', () => {
  expect(formatDate(NOW, 'ar')).toBe('7 كانون الثاني 2027');
});

test.each([
  ['ar', 'أمس 4:12 م'],
  ['en', 'Yesterday, 4:12 PM'],
])('a recent time in %s is relative and on the Baghdad clock', (language, expected) => {
  expect(formatDateTime('2027-01-06T13:12:00Z', language, NOW)).toBe(expected);
});

test('a comma separates the year from the time in Arabic', () => {
  expect(formatDateTime('2026-07-08T06:36:00Z', 'ar', NOW)).toBe('8 تموز 2026، 9:36 ص');
});

test.each([
  [2, 'قبل دقيقتين'],
  [3, 'قبل 3 دقائق'],
  [18, 'قبل 18 دقيقة'],
  [-5, 'قبل لحظات'],
])('%i minutes ago has the right Arabic plural', (minuteCount, expected) => {
  expect(formatTimeAgo(Date.parse(NOW) - minuteCount * 60_000, 'ar', NOW)).toBe(expected);
});

test.each(['ar', 'en'])('the week starts on Saturday in %s', (language) => {
  expect(toLocalizedTime(NOW, language).startOf('week').format('YYYY-MM-DD')).toBe('2027-01-02');
});
