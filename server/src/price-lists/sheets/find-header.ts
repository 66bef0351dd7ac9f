import { foldModelKey, foldText } from '@nahar/shared/catalogue/fold-text';
import { LANGUAGES } from '@nahar/shared/language';
import {
  COLUMN_KEYS,
  getColumnLabel,
  getColumnUnit,
  type ColumnKey,
} from '@nahar/shared/price-lists/columns';
import { CURRENT_STOCK_HEADER, FALLBACK_CATEGORY_HEADERS, HEADER_ALIASES } from './aliases';
import { getCellExcerpt, isBlankCell } from './cells';
import type { Cell, SheetRow } from './types';

/** How many filled rows may hold titles and notes before the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface HeaderColumn {
  key: ColumnKey;
  index: number;
  header: string;
}

export interface Header extends SheetRow {
  columns: HeaderColumn[];
}

function foldHeader(cell: Cell): string {
  const words = foldText(getCellExcerpt(cell)).split(/[\s()[\]*:.#]+/);
  return foldModelKey(words.map((word) => word.replace(/^ال/, '')).join(''));
}

/** A name may carry the column's own unit only, so that `Price (USD)` and `Power (kW)` match nothing. */
function listHeaderSpellings(key: ColumnKey): string[] {
  const names = [
    key,
    ...LANGUAGES.map((language) => getColumnLabel(key, language)),
    ...(HEADER_ALIASES[key] ?? []),
  ];
  const units = ['', ...Object.values(getColumnUnit(key) ?? {})];
  return names.flatMap((name) => units.map((unit) => `${name} ${unit}`));
}

const KEYS_BY_HEADER = new Map(
  COLUMN_KEYS.flatMap((key) =>
    listHeaderSpellings(key).map((spelling) => [foldHeader(spelling), key] as const),
  ),
);
const FOLDED_FALLBACK_HEADERS = FALLBACK_CATEGORY_HEADERS.map(foldHeader);
const READ_ONLY_HEADERS = Object.values(CURRENT_STOCK_HEADER).map(foldHeader);

function listColumns(cells: Cell[]): HeaderColumn[] {
  const headers = cells.map(foldHeader);
  const keys = headers.map((header) => KEYS_BY_HEADER.get(header));
  const fallbackIndex = headers.findIndex((header) => FOLDED_FALLBACK_HEADERS.includes(header));
  if (fallbackIndex >= 0 && !keys.includes('category')) keys[fallbackIndex] = 'category';
  return cells.flatMap((cell, index) => {
    const key = keys[index];
    return key ? [{ key, index, header: getCellExcerpt(cell) }] : [];
  });
}

/** Returns the leading row that names the most columns, of those that name a SKU or a title and one more. */
export function findHeader(rows: SheetRow[]): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...row, columns: listColumns(row.cells) }))
    .filter(
      ({ columns }) => columns.length > 1 && columns.some(({ key }) => key === 'sku' || key === 'title'),
    )
    .sort((first, second) => second.columns.length - first.columns.length)[0];
}

export function listIgnoredColumns({ cells, columns }: Header): string[] {
  const isKnown = (cell: Cell, index: number) =>
    columns.some((column) => column.index === index) || READ_ONLY_HEADERS.includes(foldHeader(cell));
  return cells.filter((cell, index) => !isBlankCell(cell) && !isKnown(cell, index)).map(getCellExcerpt);
}
