import { addDays, getBaghdadDay, getDayStart } from '@nahar/shared/dates/baghdad-time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_ADDRESS } from '../support/factories';
import { useTestServer } from '../support/use-test-server';
import { getSalesSummary } from './report-fixtures';

const server = await useTestServer();
const store = await server.createStore();
const products = await Promise.all(
  [100_000, 170_000, 290_000].map((priceIqd) => server.createProduct(store, { priceIqd, stock: 100 })),
);

// The orders end at the same time and share their stored totals.
const orders = await Promise.all(
  [...Array(9).fill('delivered'), 'cancelled', 'cancelled', 'rejected'].map(async (status, index) => {
    const address = { ...TEST_ADDRESS, governorate: index % 2 === 0 ? 'basra' : 'baghdad' };
    const product = products[index % products.length];
    return (await server.createOrder({ store, product, qty: index + 1, status, address })).order;
  }),
);

const dayArbitrary = fc
  .tuple(
    fc.constantFrom('2025-10-01', '2026-01-01', '2026-04-01', '2026-07-01'),
    fc.constantFrom(-40, -2, -1, 0, 1, 40),
  )
  .map(([quarterStart, dayCount]) => addDays(quarterStart, dayCount));

/** The first instant of a day, or the last one before it. */
const instantArbitrary = fc
  .tuple(dayArbitrary, fc.constantFrom(0, -1))
  .map(([day, offsetMs]) => new Date(getDayStart(day).getTime() + offsetMs).toISOString());

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculateExpectedSales(endedOrders) {
  const filterOrders = (status) => endedOrders.filter((order) => order.status === status);
  const deliveredOrders = filterOrders('delivered');
  const items = deliveredOrders.flatMap((order) => order.items);
  const topProducts = products
    .map(({ id, priceIqd }) => {
      const qty = sumValues(items.filter((item) => item.productId === id).map((item) => item.qty));
      return { productId: id, qty, goodsIqd: qty * priceIqd };
    })
    .filter(({ qty }) => qty > 0)
    .sort((first, second) => second.goodsIqd - first.goodsIqd);
  return {
    topProducts,
    totals: {
      orderCount: deliveredOrders.length,
      revenueIqd: sumValues(deliveredOrders.map((order) => order.totalIqd)),
      goodsIqd: sumValues(deliveredOrders.map((order) => order.subtotalIqd)),
      cancelledCount: filterOrders('cancelled').length,
      rejectedCount: filterOrders('rejected').length,
    },
  };
}

test('the summary of any range equals the sums of its orders, after any correction of their end times', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(...orders.map(() => instantArbitrary)),
      fc.tuple(dayArbitrary, dayArbitrary),
      async (endTimes, days) => {
        for (const [index, { id }] of orders.entries())
          await server.database
            .updateTable('orders')
            .set({ endedAt: endTimes[index] })
            .where('id', '=', id)
            .execute();
        const [from, to] = days.toSorted();
        const endDays = endTimes.map((endedAt) => getBaghdadDay(endedAt));
        const ordersInRange = orders.filter(
          (_order, index) => from <= endDays[index] && endDays[index] <= to,
        );

        expect(await getSalesSummary(store, { from, to })).toMatchObject(
          calculateExpectedSales(ordersInRange),
        );
      },
    ),
    { seed: 20_260_401, numRuns: 60 },
  );
});
