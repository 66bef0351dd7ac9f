import { foldModelKey, foldText } from '@nahar/shared/catalogue/fold-text';
import { LANGUAGES } from '@nahar/shared/language';
import {
  COLUMN_KEYS,
  getColumnLabel,
  getColumnUnit,
  type ColumnKey,
} from '@nahar/shared/price-lists/columns';
import { CURRENT_STOCK_HEADER, HEADER_ALIASES } from './aliases';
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
const READ_ONLY_HEADERS = Object.values(CURRENT_STOCK_HEADER).map(foldHeader);

function listColumns(cells: Cell[]): HeaderColumn[] {
  return cells.flatMap((cell, index) => {
    const key = KEYS_BY_HEADER.get(foldHeader(cell));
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

export function listIgnoredColumns({ cells }: Header): string[] {
  const isKnown = (header: string) => KEYS_BY_HEADER.has(header) || READ_ONLY_HEADERS.includes(header);
  return cells.filter((cell) => !isBlankCell(cell) && !isKnown(foldHeader(cell))).map(getCellExcerpt);
}
