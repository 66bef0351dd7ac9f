import type { Product } from './types';

export type PricedProduct = Pick<Product, 'priceIqd' | 'offerPriceIqd'>;

/** The offer price when it is set and lower than the price; otherwise the price. */
export function getEffectivePrice({ priceIqd, offerPriceIqd }: PricedProduct): number {
  return Math.min(priceIqd, offerPriceIqd ?? priceIqd);
}

export function getSaving(product: PricedProduct): number {
  return product.priceIqd - getEffectivePrice(product);
}
