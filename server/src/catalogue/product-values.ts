import type { CreateProductInput, UpdateProductInput } from '@nahar/shared/catalogue/product-schemas';
import {
  CATEGORY_SPEC_KEYS,
  isSpecRequired,
  TOP_LEVEL_SPEC_KEYS,
  type TopLevelSpecKey,
} from '@nahar/shared/catalogue/specs';
import type { Product } from '@nahar/shared/catalogue/types';
import { normalizeDigits } from '@nahar/shared/text/digits';
import { randomInt } from 'node:crypto';

/** The fields that a store writes directly. Stock changes only through the ledger. */
export type ProductValues = Omit<Product, 'id' | 'storeId' | 'stock'>;

/** Omits characters that are easily confused, such as `0` and `O`. */
const SKU_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const SKU_RANDOM_LENGTH = 8;

/** The letter prefix keeps a spreadsheet from reading the SKU as a number or a date. */
function generateSku(): string {
  const characters = Array.from(
    { length: SKU_RANDOM_LENGTH },
    () => SKU_ALPHABET[randomInt(SKU_ALPHABET.length)],
  );
  return `NH-${characters.join('')}`;
}

/** SKUs are unique within a store after this folding. */
export function foldSku(sku: string): string {
  return normalizeDigits(sku).trim().toLowerCase();
}

/** Returns `current` with the given fields replaced. Top-level specs of other categories become null. */
export function applyProductChanges<Values extends ProductValues>(
  current: Values,
  { stockDelta, ...changes }: UpdateProductInput,
): Values {
  const givenChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const values: Values = { ...current, ...Object.fromEntries(givenChanges), sku: changes.sku || current.sku };
  for (const key of TOP_LEVEL_SPEC_KEYS) {
    if (!CATEGORY_SPEC_KEYS[values.category].includes(key)) values[key] = null;
  }
  return values;
}

export function createProductValues({ stock, ...input }: CreateProductInput): ProductValues {
  const defaults: ProductValues = {
    category: input.category,
    title: input.title,
    priceIqd: input.priceIqd,
    sku: input.sku || generateSku(),
    brand: '',
    modelKey: '',
    description: '',
    warrantyMonths: null,
    saleUnit: 'piece',
    offerPriceIqd: null,
    photos: [],
    watts: null,
    batteryType: null,
    capacityAh: null,
    specs: {},
    active: true,
  };
  return applyProductChanges(defaults, input);
}

/** Returns the first spec that the product's category requires and the product lacks. */
export function findMissingSpec(
  product: Pick<Product, 'category' | TopLevelSpecKey>,
): TopLevelSpecKey | undefined {
  return TOP_LEVEL_SPEC_KEYS.find((key) => isSpecRequired(product.category, key) && product[key] === null);
}
