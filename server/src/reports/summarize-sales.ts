import { getDayStart } from '@nahar/shared/dates/baghdad-time';
import type { Governorate } from '@nahar/shared/geography/governorates';
import type { OrderStatus } from '@nahar/shared/orders/status';
import { getPreviousRange, getSeriesInterval, splitRange } from '@nahar/shared/reports/ranges';
import type { DayRange, ProductSales, SalesSummary, SalesTotals } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { selectDeliveredLines, selectDeliveredOrders, selectEndedOrders } from './select-ended-orders';

const DEFAULT_TOP_PRODUCT_COUNT = 10;

const ORDER_COUNT = sql<number>`count(*)`.as('orderCount');
const REVENUE = sql<number>`sum(subtotal_iqd + delivery_fee_iqd)`.as('revenueIqd');

interface OrderGroup {
  status: OrderStatus;
  governorate: Governorate;
  orderCount: number;
  revenueIqd: number;
  goodsIqd: number;
}

/** One scan serves both the totals and the sales by governorate. The highest revenue comes first. */
function groupEndedOrders(context: ServerContext, storeId: string, range: DayRange): Promise<OrderGroup[]> {
  return selectEndedOrders(context, storeId, range)
    .select(['status', 'governorate', ORDER_COUNT, REVENUE, sql<number>`sum(subtotal_iqd)`.as('goodsIqd')])
    .groupBy(['status', 'governorate'])
    .orderBy('revenueIqd', 'desc')
    .orderBy('governorate')
    .execute();
}

function calculateTotals(groups: OrderGroup[]): SalesTotals {
  const sumField = (status: OrderStatus, field: 'orderCount' | 'revenueIqd' | 'goodsIqd') =>
    groups.filter((group) => group.status === status).reduce((sum, group) => sum + group[field], 0);
  const orderCount = sumField('delivered', 'orderCount');
  const revenueIqd = sumField('delivered', 'revenueIqd');
  const goodsIqd = sumField('delivered', 'goodsIqd');
  return {
    orderCount,
    revenueIqd,
    goodsIqd,
    deliveryFeesIqd: revenueIqd - goodsIqd,
    averageOrderIqd: orderCount === 0 ? 0 : Math.round(revenueIqd / orderCount),
    cancelledCount: sumField('cancelled', 'orderCount'),
    rejectedCount: sumField('rejected', 'orderCount'),
    undeliveredCount: sumField('undelivered', 'orderCount'),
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

function listGovernorateSales(groups: OrderGroup[]): SalesSummary['governorates'] {
  return groups
    .filter(({ status }) => status === 'delivered')
    .map(({ governorate, orderCount, revenueIqd }) => ({ governorate, orderCount, revenueIqd }));
}

/** Call this inside `readSnapshot`, so that the parts of the summary agree with each other. */
export async function summarizeSales(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  topProductCount = DEFAULT_TOP_PRODUCT_COUNT,
): Promise<SalesSummary> {
  const previousRange = getPreviousRange(range);
  const groups = await groupEndedOrders(context, storeId, range);
  const previousGroups = await groupEndedOrders(context, storeId, previousRange);
  return {
    ...range,
    totals: calculateTotals(groups),
    previous: { ...previousRange, ...calculateTotals(previousGroups) },
    ...(await calculateSeries(context, storeId, range)),
    topProducts: await listTopProducts(context, storeId, range, topProductCount),
    governorates: listGovernorateSales(groups),
  };
}
