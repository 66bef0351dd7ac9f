import { calculateQuote } from '@nahar/shared/orders/calculate-quote';
import type { QuoteInput } from '@nahar/shared/orders/schemas';
import type { Quote } from '@nahar/shared/orders/types';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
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
  const requestedProducts = database.selectFrom('products').where(equalsAny('products.id', productIds));

  const stores = await database
    .selectFrom('stores')
    .select([STORE_SUMMARY.as('summary'), 'governorates', 'deliveryFeeIqd', 'deliveryOverrides'])
    .where('id', 'in', requestedProducts.select('storeId'))
    .where('status', '=', 'approved')
    .$if(lock, (query) => query.forKeyShare())
    .execute();
  const products = await requestedProducts
    .select([
      'id',
      'storeId',
      'title',
      'category',
      'saleUnit',
      'photos',
      'priceIqd',
      'offerPriceIqd',
      'stock',
    ])
    .where('active', '=', true)
    .where('hiddenReason', 'is', null)
    .$if(lock, (query) => query.orderBy('id').forNoKeyUpdate())
    .execute();

  const orderableProducts = products.flatMap((product) => {
    const store = stores.find(({ summary }) => summary.id === product.storeId);
    return store ? [{ ...product, store: store.summary, deliverySettings: store }] : [];
  });
  return calculateQuote(items, orderableProducts, governorate);
}
