import { describe, expect, test } from 'vitest';
import { TEST_ADDRESS } from '../support/factories';
import { useTestServer } from '../support/use-test-server';
import { createEndedOrder, getSalesSummary } from './report-fixtures';

const server = await useTestServer();

describe('a month of sales', async () => {
  const store = await server.createStore();
  const panel = await server.createProduct(store, { priceIqd: 150_000 });
  const battery = await server.createProduct(store, {
    category: 'battery',
    title: 'بطارية',
    priceIqd: 900_000,
  });
  const baghdadAddress = { ...TEST_ADDRESS, governorate: 'baghdad' };
  await createEndedOrder(server, { store, product: panel, qty: 2, endedAt: '2026-03-01T00:00:00+03:00' });
  await createEndedOrder(server, { store, product: panel, qty: 1, endedAt: '2026-03-31T23:59:59.999+03:00' });
  await createEndedOrder(server, { store, product: battery, address: baghdadAddress });
  await createEndedOrder(server, { store, product: panel, endedAt: '2026-02-28T23:59:59.999+03:00' });
  for (const status of ['cancelled', 'cancelled', 'rejected', 'undelivered']) {
    await createEndedOrder(server, { store, product: panel, status });
  }
  await server.createOrder({ store, product: panel, status: 'shipped' });
  await createEndedOrder(server, { store: await server.createStore() });
  const summary = await getSalesSummary(store);

  test("revenue is the store's delivered totals, split into goods and delivery fees", () => {
    expect(summary.totals).toMatchObject({
      orderCount: 3,
      revenueIqd: 1_380_000,
      goodsIqd: 1_350_000,
      deliveryFeesIqd: 30_000,
      averageOrderIqd: 460_000,
    });
  });

  test('cancelled, rejected and undelivered orders are counted separately', () => {
    expect(summary.totals).toMatchObject({ cancelledCount: 2, rejectedCount: 1, undeliveredCount: 1 });
  });

  test('the period before is the previous month', () => {
    expect(summary.previous).toMatchObject({
      from: '2026-02-01',
      to: '2026-02-28',
      orderCount: 1,
      revenueIqd: 160_000,
    });
  });

  test('the series has every day of the range, including both ends', () => {
    const revenueByDay = summary.series
      .filter((day) => day.orderCount > 0)
      .map((day) => [day.from, day.revenueIqd]);
    expect(summary.series).toHaveLength(31);
    expect(revenueByDay).toEqual([
      ['2026-03-01', 310_000],
      ['2026-03-15', 910_000],
      ['2026-03-31', 160_000],
    ]);
  });

  test('a long range has a monthly series', async () => {
    const { interval, series } = await getSalesSummary(store, { from: '2026-01-01', to: '2026-12-31' });
    expect(interval).toBe('month');
    expect(series.map((month) => month.orderCount)).toEqual([0, 1, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('top products are ranked by sales', () => {
    expect(summary.topProducts).toMatchObject([
      { productId: battery.id, qty: 1, goodsIqd: 900_000 },
      { productId: panel.id, qty: 3, goodsIqd: 450_000, averagePriceIqd: 150_000 },
    ]);
  });

  test('governorates are ranked by revenue', () => {
    expect(summary.governorates).toEqual([
      { governorate: 'baghdad', orderCount: 1, revenueIqd: 910_000 },
      { governorate: 'basra', orderCount: 2, revenueIqd: 470_000 },
    ]);
  });
});

test('an order delivered at 01:30 Baghdad time on 1 April counts in April, not March', async () => {
  const { store } = await createEndedOrder(server, { endedAt: '2026-03-31T22:30:00Z' });
  const march = await getSalesSummary(store);
  const april = await getSalesSummary(store, { from: '2026-04-01', to: '2026-04-30' });
  expect([march.totals.orderCount, april.totals.orderCount]).toEqual([0, 1]);
});

test('sales keep the price of the order after the product is repriced', async () => {
  const { store, product } = await createEndedOrder(server);
  await store.owner.patch(`/stores/${store.id}/products/${product.id}`, { priceIqd: 999_000 });
  expect((await getSalesSummary(store)).topProducts).toMatchObject([{ goodsIqd: 150_000 }]);
});

test('a range typed in Arabic-Indic digits is answered in ASCII', async () => {
  const summary = await getSalesSummary(await server.createStore(), { from: '٢٠٢٦-٠٣-٠١', to: '٢٠٢٦-٠٣-٣١' });
  expect(summary).toMatchObject({ from: '2026-03-01', to: '2026-03-31' });
});

test.each([
  ['2026-03-02', '2026-03-01', { to: 'date_order' }],
  ['2023-03-01', '2026-03-02', { to: 'max_years:3' }],
  ['2026-02-30', '2026-03-01', { from: 'not_date' }],
  ['2026-03-01', '', { to: 'required' }],
])('the range from "%s" to "%s" is rejected with %o', async (from, to, expectedFields) => {
  const store = await server.createStore();
  const response = await store.owner.request('POST', `/stores/${store.id}/reports`, {
    from,
    to,
    format: 'pdf',
  });
  expect(response.body.error).toMatchObject({ code: 'invalid_input', details: { fields: expectedFields } });
});
