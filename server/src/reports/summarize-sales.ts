import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import type { OrderStatus } from '@nahar/shared/orders/status';
import { getPreviousRange, getSeriesInterval, splitRange } from '@nahar/shared/reports/ranges';
import type { DayRange, SalesSummary, SalesTotals } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { listTopProducts } from './list-top-products';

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

function selectStatusGroups({ database }: ServerContext, storeId: string, { from, to }: DayRange) {
  return database
    .selectFrom('dailyOrderTotals')
    .select(({ fn }) => [
      'status',
      fn.sum<number>('orderCount').as('orderCount'),
      fn.sum<number>('revenueIqd').as('revenueIqd'),
      fn.sum<number>('goodsIqd').as('goodsIqd'),
    ])
    .where('storeId', '=', storeId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .groupBy('status');
}

/** One scan serves the totals, the series and the sales by governorate. */
function listOrderGroups(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  buckets: DayRange[],
): Promise<OrderGroup[]> {
  const bucketStarts = buckets.map(({ from }) => from);
  return selectStatusGroups(context, storeId, range)
    .select(['governorate', sql<number>`width_bucket(day, ${bucketStarts}::date[]) - 1`.as('bucketIndex')])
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
