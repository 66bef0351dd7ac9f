import { expect, test } from 'vitest';
import { remindStoreOwners } from '../../src/orders/remind-store-owners';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

/** A day far in the future, so that the scheduled job never sees these orders as overdue. */
function toInstant(baghdadTime) {
  return new Date(`2100-03-01T${baghdadTime}:00+03:00`);
}

test.each([
  ['29 minutes after the order', 'pending', '10:00', ['10:29'], 0],
  ['30 minutes after the order', 'pending', '10:00', ['10:30'], 1],
  ['twice within an hour', 'pending', '10:00', ['10:30', '11:29'], 1],
  ['again after an hour', 'pending', '10:00', ['10:30', '11:30'], 2],
  ['at night', 'pending', '01:00', ['02:00', '07:59', '21:00'], 0],
  ['after the order was confirmed', 'confirmed', '10:00', ['10:30'], 0],
])(
  'checking %s sends the expected number of SMS',
  async (_case, status, placedAt, checkTimes, expectedCount) => {
    const { order, store } = await server.createOrder({ status });
    await server.database
      .updateTable('orders')
      .set({ createdAt: toInstant(placedAt) })
      .where('id', '=', order.id)
      .execute();
    for (const time of checkTimes) await remindStoreOwners(server.context, toInstant(time));
    expect(server.sms.messages.filter(({ to }) => to === store.owner.phone)).toHaveLength(expectedCount);
  },
);
