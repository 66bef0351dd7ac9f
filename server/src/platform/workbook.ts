import type { Language } from '@nahar/shared/language';
import { BRAND_COLORS } from '@nahar/shared/tokens/colors';
import writeExcelFile, { type CellObject, type Row } from 'write-excel-file/node';

const HEADER_STYLE = {
  fontWeight: 'bold',
  backgroundColor: BRAND_COLORS.brand,
  textColor: BRAND_COLORS.onBrand,
} as const;

export interface SheetContent {
  name: string;
  /** Each column's header and its width in characters. */
  columns: [header: string, width: number][];
  rows: Row[];
}

/** The `@` format keeps user text that begins with `=` from becoming a formula when the cell is edited. */
export function toUserTextCell(value: string): CellObject {
  return { type: String, value, format: '@' };
}

export function toNumberCell(value: number): CellObject {
  return { type: Number, value, format: '#,##0' };
}

/** Writes an Excel file. It blocks the thread, so call it from a worker process. */
export function writeWorkbook(sheets: SheetContent[], language: Language): Promise<Buffer> {
  const workbook = sheets.map(({ name, columns, rows }) => ({
    sheet: name,
    data: [columns.map(([value]) => ({ value, ...HEADER_STYLE })), ...rows],
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
    rightToLeft: language === 'ar',
  }));
  return writeExcelFile(workbook).toBuffer();
}
