import { calculateQuote, type OrderableProduct } from '@nahar/shared/orders/calculate-quote';
import type { QuoteInput } from '@nahar/shared/orders/schemas';
import type { Quote } from '@nahar/shared/orders/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { STORE_SUMMARY } from '../stores/store-summary';

/**
 * Prices items from the current catalogue. With `lock`, the quote holds until the transaction ends:
 * stores are locked against suspension and closing, then products are locked in id order.
 */
export async function quoteItems(
  { database }: ServerContext,
  { items, governorate }: QuoteInput,
  { lock }: { lock: boolean },
): Promise<Quote> {
  const productIds = items.map(({ productId }) => productId);
  const { rows } = await sql<OrderableProduct>`
    with listed_stores as materialized (
      select id as store_id, ${STORE_SUMMARY} as store, governorates, delivery_fee_iqd, delivery_overrides
      from stores
      where id in (select store_id from products where id = any(${productIds})) and status = 'approved'
      ${lock ? sql`for key share` : sql``}
    )
    select id, title, category, sale_unit, photos, price_iqd, offer_price_iqd, stock, listed_stores.*
    from products join listed_stores using (store_id)
    where id = any(${productIds}) and active and hidden_reason is null
    order by id
    ${lock ? sql`for no key update of products` : sql``}
  `.execute(database);
  return calculateQuote(items, rows, governorate);
}
