import type { Product } from '@nahar/shared/catalogue/types';
import type { Language } from '@nahar/shared/language';
import type { ColumnValue } from '@nahar/shared/price-lists/column-values';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import type { ImportProblem } from '@nahar/shared/price-lists/types';

export type Cell = string | number | boolean | Date | null;

/** A row that has at least one filled cell. */
export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface PriceListRow {
  rowNumber: number;
  /** Validated values. An absent key leaves the field alone, and null clears it. */
  values: Partial<Record<ColumnKey, ColumnValue>>;
}

export interface PriceList {
  /** Each recognised column's header, as the file spells it. */
  headers: Partial<Record<ColumnKey, string>>;
  /** The rows whose cells are all valid. */
  rows: PriceListRow[];
  problems: ImportProblem[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

export type SheetRequest =
  { type: 'read'; content: Uint8Array } | { type: 'write'; products: Product[]; language: Language };
