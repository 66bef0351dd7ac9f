import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isLaterStatus } from '../src/orders/status';

test('events applied in any order end on the latest status', () => {
  const statuses = ['pending', 'confirmed', 'shipped', 'delivered'];
  fc.assert(
    fc.property(fc.shuffledSubarray(statuses, { minLength: 1 }), (events) => {
      const finalStatus = events.reduce(
        (current, next) => (isLaterStatus(next, current) ? next : current),
        'pending',
      );
      expect(finalStatus).toBe(statuses.findLast((status) => events.includes(status)));
    }),
    { seed: 1 },
  );
});

test('no status is later than an ended one', () => {
  expect(isLaterStatus('confirmed', 'cancelled')).toBe(false);
});
