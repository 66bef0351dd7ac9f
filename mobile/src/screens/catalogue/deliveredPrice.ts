import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { ProductCard } from '@nahar/shared/catalogue/types';

/** Returns the price of `quantity` units plus the delivery fee, or null when the store does not deliver. */
export function getDeliveredPrice(product: ProductCard, quantity: number): number | null {
  return product.delivery && getEffectivePrice(product) * quantity + product.delivery.feeIqd;
}

export function isOrderable(product: ProductCard, quantity: number): boolean {
  return product.stock >= quantity && product.delivery !== null;
}
