import type { CreateProductInput, UpdateProductInput } from '@nahar/shared/catalogue/product-schemas';
import {
  CATEGORY_SPEC_KEYS,
  isSpecKey,
  isSpecRequired,
  TOP_LEVEL_SPEC_KEYS,
} from '@nahar/shared/catalogue/specs';
import type { Category, Product, ProductSpecs } from '@nahar/shared/catalogue/types';
import { getColumnValue, isNestedSpecKey, type ColumnValue } from '@nahar/shared/price-lists/column-values';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import type { FieldChange, ImportProblem } from '@nahar/shared/price-lists/types';
import type { ProductUpdate } from '../catalogue/save-products';
import { isDash, normalizeCellText } from './cell-text';
import type { PriceListRow } from './sheets/types';

type RowValues = PriceListRow['values'];
type RowProblem = Pick<ImportProblem, 'code' | 'limit' | 'value'> & { field: ColumnKey };

export type RowPlan =
  | { action: 'create'; input: CreateProductInput }
  | { action: 'update'; update: ProductUpdate; fieldChanges: FieldChange[] }
  | { action: 'skip' }
  | { action: 'reject'; problems: RowProblem[] };

const REQUIRED_KEYS: ColumnKey[] = ['title', 'category', 'priceIqd'];
/** These fields are cleared with an empty string; the others with null. */
const TEXT_KEYS: ColumnKey[] = ['brand', 'modelKey', 'description'];

/** Ignores the differences that exporting and importing `stored` would itself introduce. */
function isSameValue(key: ColumnKey, stored: ColumnValue, imported: ColumnValue): boolean {
  if (stored === imported) return true;
  return (
    typeof stored === 'string' &&
    (imported === null ? isDash(stored) : normalizeCellText(stored, key) === imported)
  );
}

/** Lists the cells that differ from `current`. A spec that the category does not have is ignored. */
function listFieldChanges(values: RowValues, current?: Product): FieldChange[] {
  const category = (values.category ?? current?.category) as Category;
  return (Object.keys(values) as ColumnKey[])
    .map((field) => ({
      field,
      from: current ? getColumnValue(current, field) : null,
      to: values[field] ?? null,
    }))
    .filter(
      ({ field, from, to }) =>
        !isSameValue(field, from, to) && (!isSpecKey(field) || CATEGORY_SPEC_KEYS[category].includes(field)),
    );
}

/** The values have passed the product schema's own fields, so the result is valid input. */
function toProductInput(fieldChanges: FieldChange[], currentSpecs: ProductSpecs = {}): UpdateProductInput {
  const specs = { ...currentSpecs };
  const input: Record<string, unknown> = { specs };
  for (const { field, to } of fieldChanges) {
    if (!isNestedSpecKey(field)) input[field] = to ?? (TEXT_KEYS.includes(field) ? '' : null);
    else if (to === null) delete specs[field];
    else specs[field] = to;
  }
  return input;
}

function findMissingFields(values: RowValues, current?: Product): RowProblem[] {
  const getValue = (key: ColumnKey) =>
    key in values ? values[key] : current && getColumnValue(current, key);
  const requiredSpecKeys = TOP_LEVEL_SPEC_KEYS.filter((key) =>
    isSpecRequired(getValue('category') as Category, key),
  );
  return [...REQUIRED_KEYS, ...requiredSpecKeys]
    .filter((field) => getValue(field) == null)
    .map((field) => ({ field, code: 'required' }));
}

export function planNewProduct(values: RowValues): RowPlan {
  if (values.sku && !values.title && !values.category)
    return { action: 'reject', problems: [{ field: 'sku', code: 'unknown_sku', value: String(values.sku) }] };
  const problems = findMissingFields(values);
  if (problems.length > 0) return { action: 'reject', problems };
  return {
    action: 'create',
    input: { stock: 0, ...toProductInput(listFieldChanges(values)) } as CreateProductInput,
  };
}

/** The stock cell counts the shelf, which still holds the `heldUnits` of pending and confirmed orders. */
export function planProductUpdate(
  { sku, stock: shelfCount, ...values }: RowValues,
  current: Product,
  heldUnits: number,
): RowPlan {
  const stock = typeof shelfCount === 'number' ? shelfCount - heldUnits : current.stock;
  const problems = findMissingFields(values, current);
  if (stock < 0)
    problems.push({ field: 'stock', code: 'below_held', limit: heldUnits, value: String(shelfCount) });
  if (problems.length > 0) return { action: 'reject', problems };

  const fieldChanges = listFieldChanges(values, current);
  const changes = { ...toProductInput(fieldChanges, current.specs), stockDelta: stock - current.stock };
  if (stock !== current.stock) fieldChanges.push({ field: 'stock', from: current.stock, to: stock });
  return fieldChanges.length > 0
    ? { action: 'update', update: { current, changes }, fieldChanges }
    : { action: 'skip' };
}
