import { LIMITS } from '@nahar/shared/limits';
import { createSizeError } from '../../platform/api-error';
import { getCellExcerpt } from './cells';
import { createFileError } from './create-file-error';
import { findHeader, HEADER_SEARCH_ROW_COUNT, listIgnoredColumns, type Header } from './find-header';
import { parseRows } from './parse-rows';
import { readCsv } from './read-csv';
import type { PriceList, Sheet, SheetRow } from './types';

const ZIP_SIGNATURE = '504b0304';
/** The container of `.xls` files and of encrypted `.xlsx` files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readSheets(content: Uint8Array): Promise<Sheet[]> {
  const signature = Buffer.from(content.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) throw createFileError('legacy_excel');
  if (signature !== ZIP_SIGNATURE)
    return [readCsv(content, HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount + 1)];
  const { readWorkbook } = await import('./read-workbook');
  return readWorkbook(content);
}

function isRepeatedHeader({ cells }: SheetRow, { columns }: Header): boolean {
  return columns.every(({ index, header }) => getCellExcerpt(cells[index] ?? null) === header);
}

/** Reads the first sheet that has a header row. The format is told by the content, not by the file name. */
export async function readPriceList(content: Uint8Array): Promise<PriceList> {
  const [sheet, ...otherSheets] = (await readSheets(content)).flatMap(({ name, rows }) => {
    const header = findHeader(rows);
    return header
      ? [{ name, header, rows: rows.filter(({ rowNumber }) => rowNumber > header.rowNumber) }]
      : [];
  });
  if (!sheet) throw createFileError('no_header');
  const { header, rows } = sheet;
  if (rows.length > LIMITS.importRowCount) throw createSizeError('importRowCount', LIMITS.importRowCount);

  return {
    ...parseRows(
      header,
      rows.filter((row) => !isRepeatedHeader(row, header)),
    ),
    headers: Object.fromEntries(header.columns.map((column) => [column.key, column.header])),
    ignoredColumns: listIgnoredColumns(header),
    ignoredSheets: otherSheets.map(({ name }) => name),
  };
}
