import { foldModelKey } from '@nahar/shared/catalogue/fold-text';
import { PRODUCT_FIELDS, stockField } from '@nahar/shared/catalogue/product-schemas';
import { TYPED_SPEC_FIELDS } from '@nahar/shared/catalogue/spec-fields';
import { parseIqd } from '@nahar/shared/money/iqd';
import { getColumnOptions, isNestedSpecKey, type ColumnValue } from '@nahar/shared/price-lists/column-values';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import type { ImportProblem } from '@nahar/shared/price-lists/types';
import { decodeIssue } from '@nahar/shared/validation/issues';
import { ValidationError, type Schema } from '@nahar/shared/validation/yup';
import { isDash, normalizeCellText } from '../cell-text';
import { OPTION_ALIASES } from './aliases';
import { getCellExcerpt } from './cells';
import type { Cell } from './types';

type CellResult = { value: ColumnValue } | { problem: Pick<ImportProblem, 'code' | 'limit' | 'value'> };
export type CellParser = (cell: Cell) => CellResult;

const ALWAYS_FILLED_KEYS: ColumnKey[] = [
  'sku',
  'title',
  'category',
  'priceIqd',
  'stock',
  'saleUnit',
  'active',
];
const FORMULA_ERROR_PATTERN = /^#(?:N\/A|DIV\/0!|[A-Z]+[!?])$/;
/** Excel saves a long number, such as a barcode, to CSV as `6.29E+12`, without its remaining digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;

function getColumnField(key: ColumnKey): Schema {
  if (key === 'stock') return stockField;
  return isNestedSpecKey(key) ? (TYPED_SPEC_FIELDS.get(key) as Schema) : PRODUCT_FIELDS[key];
}

/** A dash clears an optional field, and a zero offer price means no offer. */
function isClearingCell(key: ColumnKey, cell: Cell): boolean {
  if (ALWAYS_FILLED_KEYS.includes(key)) return false;
  return isDash(String(cell)) || (key === 'offerPriceIqd' && parseIqd(String(cell)) === 0);
}

function normalizeCell(key: ColumnKey, cell: Cell): Cell {
  // Excel stores a cell typed as `22.5%` as the number 0.225.
  if (key === 'efficiency' && typeof cell === 'number' && cell < 1) return Number(`${cell}e2`);
  if (typeof cell !== 'string') return cell;
  const aliasedOption = Object.entries(OPTION_ALIASES[key] ?? {}).find(([, aliases]) =>
    aliases.some((alias) => foldModelKey(alias) === foldModelKey(cell)),
  );
  return aliasedOption?.[0] ?? normalizeCellText(cell, key);
}

function parseCell(key: ColumnKey, field: Schema, cell: Cell): CellResult {
  if (cell instanceof Date) return { problem: { code: 'date_cell' } };
  const value = getCellExcerpt(cell);
  if (FORMULA_ERROR_PATTERN.test(value)) return { problem: { code: 'formula_error', value } };
  if (SCIENTIFIC_NOTATION_PATTERN.test(value)) return { problem: { code: 'scientific_notation', value } };
  if (isClearingCell(key, cell)) return { value: null };
  try {
    return { value: field.validateSync(normalizeCell(key, cell), { disableStackTrace: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const issue = getColumnOptions(key) ? { code: 'unknown_option' as const } : decodeIssue(error.message);
    return { problem: { ...issue, value } };
  }
}

/** Validates a column's filled cells with the product form's field. Results are cached, as most values repeat. */
export function createCellParser(key: ColumnKey): CellParser {
  const field = getColumnField(key);
  const results = new Map<Cell, CellResult>();
  return (cell) => {
    const result = results.get(cell) ?? parseCell(key, field, cell);
    results.set(cell, result);
    return result;
  };
}
