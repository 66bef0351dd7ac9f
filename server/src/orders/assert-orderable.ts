import { LIMITS } from '@nahar/shared/limits';
import type { Quote } from '@nahar/shared/orders/types';
import { ApiError, createFieldError } from '../platform/api-error';

/** Throws unless the whole quote can be ordered at the expected total. Conflicts carry the current quote. */
export function assertOrderable(quote: Quote, expectedTotalIqd: number): void {
  const lines = quote.groups.flatMap((group) => group.lines);
  if (lines.some((line) => line.qty > LIMITS.lineQuantity))
    throw createFieldError('items', 'max', LIMITS.lineQuantity);

  if (quote.unavailableProductIds.length > 0) {
    throw new ApiError('product_unavailable', 'A product is no longer sold', {
      productIds: quote.unavailableProductIds,
      quote,
    });
  }
  const storeIds = quote.groups.filter((group) => !group.delivery).map((group) => group.store.id);
  if (storeIds.length > 0) {
    throw new ApiError('area_not_served', 'This store does not deliver to your governorate', {
      storeIds,
      quote,
    });
  }
  const productIds = lines.filter((line) => line.qty > line.stock).map((line) => line.productId);
  if (productIds.length > 0)
    throw new ApiError('out_of_stock', 'A quantity exceeds the stock', { productIds, quote });

  if (quote.totalIqd !== expectedTotalIqd) {
    throw new ApiError(
      'price_changed',
      `expectedTotalIqd is ${expectedTotalIqd}, but the total is ${quote.totalIqd}`,
      { quote },
    );
  }
}
