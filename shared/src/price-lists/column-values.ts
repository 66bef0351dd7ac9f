import { CATEGORY_LABELS, SALE_UNIT_LABELS } from '../catalogue/labels';
import { BOOLEAN_LABELS } from '../catalogue/spec-values';
import {
  isSpecKey,
  isTopLevelSpecKey,
  SPEC_KEYS,
  SPECS,
  type SpecKey,
  type TopLevelSpecKey,
} from '../catalogue/specs';
import type { Product } from '../catalogue/types';
import type { LocalizedText } from '../language';
import type { ColumnKey } from './columns';

/** Null means that the product has no value in the column. */
export type ColumnValue = string | number | boolean | null;

type NestedSpecKey = Exclude<SpecKey, TopLevelSpecKey>;

const NESTED_SPEC_KEYS = new Set<string>(SPEC_KEYS.filter((key) => !isTopLevelSpecKey(key)));

/** True for a column whose value is stored in `product.specs`. */
export function isNestedSpecKey(key: ColumnKey): key is NestedSpecKey {
  return NESTED_SPEC_KEYS.has(key);
}

export function getColumnValue(product: Product, key: ColumnKey): ColumnValue {
  const value = isNestedSpecKey(key) ? product.specs[key] : product[key];
  return value === undefined || value === '' ? null : value;
}

/** Returns the labels of a choice or yes/no column by value, or undefined for a column of free values. */
export function getColumnOptions(key: ColumnKey): Record<string, LocalizedText> | undefined {
  if (key === 'category') return CATEGORY_LABELS;
  if (key === 'saleUnit') return SALE_UNIT_LABELS;
  const spec = isSpecKey(key) ? SPECS[key] : undefined;
  if (key === 'active' || spec?.type === 'boolean') return BOOLEAN_LABELS;
  return spec?.type === 'choice' ? spec.options : undefined;
}
