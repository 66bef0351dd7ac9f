import { calculateQuote, type OrderableProduct } from '@nahar/shared/orders/calculate-quote';
import type { QuoteInput, RequestedItem } from '@nahar/shared/orders/schemas';
import type { Quote } from '@nahar/shared/orders/types';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { STORE_SUMMARY } from '../stores/store-summary';

/**
 * Selects the listed products among `items`, as one value. With `lock`, they hold until the transaction ends:
 * stores are locked against suspension and closing, then products are locked in id order.
 */
export function selectOrderableProducts(
  items: RequestedItem[],
  { lock }: { lock: boolean },
): RawBuilder<OrderableProduct[]> {
  // The subquery hides the array's length from the planner, which would otherwise plan each execution anew.
  const productIds = sql`(select ${items.map(({ productId }) => productId)}::uuid[])::uuid[]`;
  return sql`(
    with listed_stores as materialized (
      select
        id as "storeId", ${STORE_SUMMARY} as store, governorates,
        delivery_fee_iqd as "deliveryFeeIqd", delivery_overrides as "deliveryOverrides"
      from stores
      where id in (select store_id from products where id = any(${productIds})) and status = 'approved'
      ${lock ? sql`for key share` : sql``}
    ),
    listed_products as (
      select
        id, title, category, sale_unit as "saleUnit", photos, price_iqd as "priceIqd",
        offer_price_iqd as "offerPriceIqd", stock, listed_stores.*
      from products join listed_stores on "storeId" = products.store_id
      where id = any(${productIds}) and active and hidden_reason is null
      order by id
      ${lock ? sql`for no key update of products` : sql``}
    )
    select coalesce(json_agg(listed_products), '[]') from listed_products
  )`;
}

/** Prices items from the current catalogue. */
export async function quoteItems(
  { database }: ServerContext,
  { items, governorate }: QuoteInput,
): Promise<Quote> {
  const { products } = await database
    .selectNoFrom(selectOrderableProducts(items, { lock: false }).as('products'))
    .executeTakeFirstOrThrow();
  return calculateQuote(items, products, governorate);
}
