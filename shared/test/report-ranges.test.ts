import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/dates/baghdad-time';
import {
  countDays,
  getPresetRange,
  getPreviousRange,
  getSeriesInterval,
  splitRange,
} from '../src/reports/ranges';

const rangeArbitrary = fc.tuple(fc.nat(3000), fc.nat(1096)).map(([offset, length]) => ({
  from: addDays('2020-01-01', offset),
  to: addDays('2020-01-01', offset + length),
}));

test.each([
  ['last7Days', '2027-01-02', '2027-01-08'],
  ['last30Days', '2026-12-10', '2027-01-08'],
  ['thisMonth', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-01-08'],
])('on 8 January 2027, %s runs from %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2027-01-08')).toEqual({ from, to });
});

test.each([
  ['2024-03-01', '2024-03-31', '2024-02-01', '2024-02-29'],
  ['2026-01-01', '2026-03-31', '2025-10-01', '2025-12-31'],
  ['2026-03-05', '2026-03-11', '2026-02-26', '2026-03-04'],
  ['2026-03-01', '2026-03-01', '2026-02-28', '2026-02-28'],
])('the period before %s to %s is %s to %s', (from, to, expectedFrom, expectedTo) => {
  expect(getPreviousRange({ from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});

test('weeks run from Saturday to Friday', () => {
  expect(splitRange({ from: '2027-01-07', to: '2027-01-17' }, 'week')).toEqual([
    { from: '2027-01-07', to: '2027-01-08' },
    { from: '2027-01-09', to: '2027-01-15' },
    { from: '2027-01-16', to: '2027-01-17' },
  ]);
});

test('a series covers each day of its range exactly once', () => {
  const property = fc.property(rangeArbitrary, (range) => {
    const parts = splitRange(range, getSeriesInterval(range));
    const expectedStarts = [range.from, ...parts.slice(0, -1).map((part) => addDays(part.to, 1))];
    expect(parts.map((part) => part.from)).toEqual(expectedStarts);
    expect(parts.reduce((sum, part) => sum + countDays(part), 0)).toBe(countDays(range));
  });
  fc.assert(property, { seed: 1 });
});
