import { getDayStart } from '@nahar/shared/dates/baghdad-time';
import type { OrderStatus } from '@nahar/shared/orders/status';
import { getPreviousRange, getSeriesInterval, splitRange } from '@nahar/shared/reports/ranges';
import type { DayRange, ProductSales, SalesSummary, SalesTotals } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { selectDeliveredLines, selectDeliveredOrders, selectEndedOrders } from './select-ended-orders';

const DEFAULT_TOP_PRODUCT_COUNT = 10;

const ORDER_COUNT = sql<number>`count(*)`.as('orderCount');
const REVENUE = sql<number>`sum(subtotal_iqd + delivery_fee_iqd)`.as('revenueIqd');

async function calculateTotals(
  context: ServerContext,
  storeId: string,
  range: DayRange,
): Promise<SalesTotals> {
  const rows = await selectEndedOrders(context, storeId, range)
    .select(['status', ORDER_COUNT, REVENUE, sql<number>`sum(subtotal_iqd)`.as('goodsIqd')])
    .groupBy('status')
    .execute();
  const findRow = (status: OrderStatus) => rows.find((row) => row.status === status);
  const { orderCount = 0, revenueIqd = 0, goodsIqd = 0 } = findRow('delivered') ?? {};
  return {
    orderCount,
    revenueIqd,
    goodsIqd,
    deliveryFeesIqd: revenueIqd - goodsIqd,
    averageOrderIqd: orderCount === 0 ? 0 : Math.round(revenueIqd / orderCount),
    cancelledCount: findRow('cancelled')?.orderCount ?? 0,
    rejectedCount: findRow('rejected')?.orderCount ?? 0,
    undeliveredCount: findRow('undelivered')?.orderCount ?? 0,
  };
}

async function calculateSeries(
  context: ServerContext,
  storeId: string,
  range: DayRange,
): Promise<Pick<SalesSummary, 'interval' | 'series'>> {
  const interval = getSeriesInterval(range);
  const buckets = splitRange(range, interval);
  const bucketStarts = buckets.map(({ from }) => getDayStart(from).toISOString());
  const rows = await selectDeliveredOrders(context, storeId, range)
    .select([
      sql<number>`width_bucket(ended_at, ${bucketStarts}::timestamptz[]) - 1`.as('bucketIndex'),
      ORDER_COUNT,
      REVENUE,
    ])
    .groupBy('bucketIndex')
    .execute();
  const series = buckets.map((bucket, index) => {
    const { orderCount = 0, revenueIqd = 0 } = rows.find((row) => row.bucketIndex === index) ?? {};
    return { ...bucket, orderCount, revenueIqd };
  });
  return { interval, series };
}

function listTopProducts(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  limit: number,
): Promise<ProductSales[]> {
  const sales = selectDeliveredLines(context, storeId, range)
    .select(({ fn }) => [
      'productId',
      fn.sum<number>('qty').as('qty'),
      fn.sum<number>('goodsIqd').as('goodsIqd'),
    ])
    .groupBy('productId')
    .orderBy('goodsIqd', 'desc')
    .orderBy('productId')
    .limit(limit);
  return context.database
    .selectFrom(sales.as('sales'))
    .innerJoin('products', 'products.id', 'sales.productId')
    .selectAll('sales')
    .select([
      'products.title',
      'products.category',
      sql<string | null>`products.photos[1]`.as('photo'),
      sql<number>`round(sales.goods_iqd / sales.qty)`.as('averagePriceIqd'),
    ])
    .orderBy('sales.goodsIqd', 'desc')
    .orderBy('sales.productId')
    .execute();
}

function listGovernorateSales(context: ServerContext, storeId: string, range: DayRange) {
  return selectDeliveredOrders(context, storeId, range)
    .select(['governorate', ORDER_COUNT, REVENUE])
    .groupBy('governorate')
    .orderBy('revenueIqd', 'desc')
    .orderBy('governorate')
    .execute();
}

/** Call this inside `readSnapshot`, so that the parts of the summary agree with each other. */
export async function summarizeSales(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  topProductCount = DEFAULT_TOP_PRODUCT_COUNT,
): Promise<SalesSummary> {
  const previousRange = getPreviousRange(range);
  return {
    ...range,
    totals: await calculateTotals(context, storeId, range),
    previous: { ...previousRange, ...(await calculateTotals(context, storeId, previousRange)) },
    ...(await calculateSeries(context, storeId, range)),
    topProducts: await listTopProducts(context, storeId, range, topProductCount),
    governorates: await listGovernorateSales(context, storeId, range),
  };
}
