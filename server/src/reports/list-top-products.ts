import { addDays } from '@nahar/shared/dates/baghdad-time';
import { findWholeQuarters } from '@nahar/shared/reports/ranges';
import type { DayRange, ProductSales } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { selectDeliveredLines } from './select-delivered';

const SALES_COLUMNS = ['productId', 'qty', 'goodsIqd'] as const;

/** Whole quarters come from their stored totals, and the days before and after them from the order lines. */
function selectProductSales(context: ServerContext, storeId: string, range: DayRange) {
  const selectLines = (days: DayRange) => selectDeliveredLines(context, storeId, days).select(SALES_COLUMNS);
  const quarters = findWholeQuarters(range);
  if (!quarters) return selectLines(range);

  const quarterTotals = context.database
    .selectFrom('quarterlyProductTotals')
    .select(SALES_COLUMNS)
    .where('storeId', '=', storeId)
    .where('quarterStart', '>=', quarters.from)
    .where('quarterStart', '<=', quarters.to)
    // A total is zero after its only order has been corrected to another quarter.
    .where('qty', '>', sql.lit(0));
  return selectLines({ from: range.from, to: addDays(quarters.from, -1) })
    .unionAll(quarterTotals)
    .unionAll(selectLines({ from: addDays(quarters.to, 1), to: range.to }));
}

export function listTopProducts(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  limit: number,
): Promise<ProductSales[]> {
  const sales = context.database
    .selectFrom(selectProductSales(context, storeId, range).as('parts'))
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
