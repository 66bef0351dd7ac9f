import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { ProductCard } from '@nahar/shared/catalogue/types';

/** Returns the price plus the delivery fee, or null when the store does not deliver to the buyer. */
export function getDeliveredPrice(product: ProductCard): number | null {
  return product.delivery && getEffectivePrice(product) + product.delivery.feeIqd;
}

export function isOrderable(product: ProductCard): boolean {
  return product.stock > 0 && product.delivery !== null;
}
