import type { ImportProblem } from '@nahar/shared/price-lists/types';
import { getCellExcerpt, isBlankCell } from './cells';
import { createCellParser, type CellParser } from './create-cell-parser';
import type { Header, HeaderColumn } from './find-header';
import type { PriceList, PriceListRow, SheetRow } from './types';

/** Two adjacent cells that read as one amount, such as `450` and `000`. */
const SPLIT_AMOUNT_PATTERN = /(?:^|\t)[1-9]\d{0,2}\t\d{2}0(?:\t|$)/;

/** Detects a CSV row that an unquoted delimiter has shifted. A workbook's rows are as wide as its header. */
function hasExtraCells({ cells }: SheetRow, header: Header): boolean {
  const extraCells = cells.slice(header.cells.length);
  if (extraCells.length === 0) return false;
  return !extraCells.every(isBlankCell) || SPLIT_AMOUNT_PATTERN.test(cells.join('\t'));
}

function parseRow({ rowNumber, cells }: SheetRow, columns: (HeaderColumn & { parseCell: CellParser })[]) {
  const values: PriceListRow['values'] = {};
  const problems: ImportProblem[] = [];
  for (const { key, index, header, parseCell } of columns) {
    const cell = cells[index] ?? null;
    if (isBlankCell(cell)) continue;
    const result = parseCell(cell);
    if ('value' in result) values[key] = result.value;
    else problems.push({ row: rowNumber, column: header, field: key, ...result.problem });
  }
  return { values, problems };
}

function findDuplicateColumns({ rowNumber, columns }: Header): ImportProblem[] {
  return columns
    .filter((column) => columns.find(({ key }) => key === column.key) !== column)
    .map(({ key, header }) => ({ row: rowNumber, column: header, field: key, code: 'duplicate' }));
}

/** Validates every cell. An empty cell leaves its field alone, but an empty offer beside a price ends the offer. */
export function parseRows(header: Header, sheetRows: SheetRow[]): Pick<PriceList, 'rows' | 'problems'> {
  const rows: PriceListRow[] = [];
  const problems = findDuplicateColumns(header);
  if (problems.length > 0) return { rows, problems };

  const columns = header.columns.map((column) => ({ ...column, parseCell: createCellParser(column.key) }));
  const hasOfferColumn = columns.some(({ key }) => key === 'offerPriceIqd');
  const lastHeader = getCellExcerpt(header.cells.at(-1) ?? null);
  for (const sheetRow of sheetRows) {
    const { rowNumber } = sheetRow;
    if (hasExtraCells(sheetRow, header)) {
      problems.push({ row: rowNumber, column: lastHeader, code: 'extra_cells' });
      continue;
    }
    const { values, problems: rowProblems } = parseRow(sheetRow, columns);
    if (hasOfferColumn && values.priceIqd !== undefined) values.offerPriceIqd ??= null;
    if (rowProblems.length === 0) rows.push({ rowNumber, values });
    problems.push(...rowProblems);
  }
  return { rows, problems };
}
