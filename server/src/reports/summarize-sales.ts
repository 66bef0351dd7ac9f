import { getDayStart } from '@nahar/shared/dates/baghdad-time';
import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import type { OrderStatus } from '@nahar/shared/orders/status';
import { getPreviousRange, getSeriesInterval, splitRange } from '@nahar/shared/reports/ranges';
import type { DayRange, ProductSales, SalesSummary, SalesTotals } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { selectDeliveredLines, selectEndedOrders } from './select-ended-orders';

const DEFAULT_TOP_PRODUCT_COUNT = 10;

interface StatusGroup {
  status: OrderStatus;
  orderCount: number;
  revenueIqd: number;
  goodsIqd: number;
}

interface OrderGroup extends StatusGroup {
  governorate: Governorate;
  bucketIndex: number;
}

function selectStatusGroups(context: ServerContext, storeId: string, range: DayRange) {
  return selectEndedOrders(context, storeId, range)
    .select([
      'status',
      sql<number>`count(*)`.as('orderCount'),
      sql<number>`sum(subtotal_iqd + delivery_fee_iqd)`.as('revenueIqd'),
      sql<number>`sum(subtotal_iqd)`.as('goodsIqd'),
    ])
    .groupBy('status');
}

/** One scan serves the totals, the series and the sales by governorate. */
function listOrderGroups(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  buckets: DayRange[],
): Promise<OrderGroup[]> {
  const bucketStarts = buckets.map(({ from }) => getDayStart(from).toISOString());
  return selectStatusGroups(context, storeId, range)
    .select([
      'governorate',
      sql<number>`width_bucket(ended_at, ${bucketStarts}::timestamptz[]) - 1`.as('bucketIndex'),
    ])
    .groupBy(['governorate', 'bucketIndex'])
    .execute();
}

function sumGroups(
  groups: StatusGroup[],
  status: OrderStatus,
  field: Exclude<keyof StatusGroup, 'status'>,
): number {
  return groups.filter((group) => group.status === status).reduce((sum, group) => sum + group[field], 0);
}

function sumDeliveredOrders(groups: StatusGroup[]): Pick<SalesTotals, 'orderCount' | 'revenueIqd'> {
  return {
    orderCount: sumGroups(groups, 'delivered', 'orderCount'),
    revenueIqd: sumGroups(groups, 'delivered', 'revenueIqd'),
  };
}

function calculateTotals(groups: StatusGroup[]): SalesTotals {
  const { orderCount, revenueIqd } = sumDeliveredOrders(groups);
  const goodsIqd = sumGroups(groups, 'delivered', 'goodsIqd');
  return {
    orderCount,
    revenueIqd,
    goodsIqd,
    deliveryFeesIqd: revenueIqd - goodsIqd,
    averageOrderIqd: orderCount === 0 ? 0 : Math.round(revenueIqd / orderCount),
    cancelledCount: sumGroups(groups, 'cancelled', 'orderCount'),
    rejectedCount: sumGroups(groups, 'rejected', 'orderCount'),
    undeliveredCount: sumGroups(groups, 'undelivered', 'orderCount'),
  };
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

/** The highest revenue comes first, and equal revenues are in alphabetical order. */
function listGovernorateSales(groups: OrderGroup[]): SalesSummary['governorates'] {
  return GOVERNORATES.toSorted()
    .map((governorate) => ({
      governorate,
      ...sumDeliveredOrders(groups.filter((group) => group.governorate === governorate)),
    }))
    .filter(({ orderCount }) => orderCount > 0)
    .sort((first, second) => second.revenueIqd - first.revenueIqd);
}

/** Call this inside `readSnapshot`, so that the parts of the summary agree with each other. */
export async function summarizeSales(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  topProductCount = DEFAULT_TOP_PRODUCT_COUNT,
): Promise<SalesSummary> {
  const previousRange = getPreviousRange(range);
  const interval = getSeriesInterval(range);
  const buckets = splitRange(range, interval);
  const groups = await listOrderGroups(context, storeId, range, buckets);
  const previousGroups = await selectStatusGroups(context, storeId, previousRange).execute();
  return {
    ...range,
    totals: calculateTotals(groups),
    previous: { ...previousRange, ...calculateTotals(previousGroups) },
    interval,
    series: buckets.map((bucket, index) => ({
      ...bucket,
      ...sumDeliveredOrders(groups.filter(({ bucketIndex }) => bucketIndex === index)),
    })),
    topProducts: await listTopProducts(context, storeId, range, topProductCount),
    governorates: listGovernorateSales(groups),
  };
}
