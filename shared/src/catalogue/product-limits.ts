/** Limits of a product's own fields, inclusive. */
export const PRODUCT_LIMITS = {
  skuLength: 64,
  brandLength: 60,
  modelKeyLength: 80,
  descriptionLength: 2000,
  warrantyMonths: 480,
  extraSpecCount: 20,
  specLabelLength: 60,
  specValueLength: 200,
} as const;

/** The dashboard calls a product low on stock from 1 unit up to this many. */
export const LOW_STOCK_THRESHOLD = 5;
