import type { IssueCode } from '../validation/issues';
import type { ColumnValue } from './column-values';
import type { ColumnKey } from './columns';

/** `details.reason` of the `invalid_input` error for an unreadable file. */
export const FILE_ERROR_REASONS = [
  'encoding',
  'legacy_excel',
  'no_header',
  'unclosed_quote',
  'unreadable',
] as const;
export type FileErrorReason = (typeof FILE_ERROR_REASONS)[number];

/** The problems that only a price list can have. A cell can also fail with any validation issue code. */
export const IMPORT_PROBLEM_CODES = [
  'unknown_sku',
  'unknown_option',
  'below_held',
  'date_cell',
  'formula_error',
  'scientific_notation',
  'extra_cells',
] as const;

interface CellLocation {
  /** Counted from 1, as the sheet numbers it. */
  row: number;
  /** The header as the file spells it, or the field's name when the file lacks the column. */
  column: string;
  field?: ColumnKey;
}

/** Prevents the whole list from being applied. */
export interface ImportProblem extends CellLocation {
  code: IssueCode | (typeof IMPORT_PROBLEM_CODES)[number];
  limit?: number;
  /** The start of the cell's text. */
  value?: string;
}

/** Asks for a second look, and does not prevent applying. */
export interface ImportWarning extends CellLocation {
  code: 'price_low' | 'price_high' | 'same_title';
  title: string;
  priceIqd?: number;
}

export interface FieldChange {
  field: ColumnKey;
  from: ColumnValue;
  to: ColumnValue;
}

export interface ImportedRow {
  row: number;
  title: string;
  changes: FieldChange[];
}

/** Each list holds its first entries only; the counts cover the whole file. */
export interface ImportResult {
  /** False for a preview, and for a list that has problems. */
  applied: boolean;
  created: number;
  updated: number;
  unchanged: number;
  problemCount: number;
  warningCount: number;
  problems: ImportProblem[];
  warnings: ImportWarning[];
  createdRows: ImportedRow[];
  updatedRows: ImportedRow[];
  /** Headers that name no field. */
  ignoredColumns: string[];
  /** Later sheets that also look like price lists. Only the first is read. */
  ignoredSheets: string[];
}
