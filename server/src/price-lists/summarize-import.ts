import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import type { ImportedRow, ImportResult } from '@nahar/shared/price-lists/types';
import type { RowWarning } from './list-warnings';
import type { PlannedRow } from './plan-import';
import type { PriceList } from './sheets/types';

const MAX_LISTED_ENTRY_COUNT = 500;
const NEW_PRODUCT_FIELDS = ['category', 'priceIqd', 'offerPriceIqd', 'stock'] as const;

function truncateList<Entry>(entries: Entry[]): Entry[] {
  return entries.slice(0, MAX_LISTED_ENTRY_COUNT);
}

export function summarizeImport(
  priceList: PriceList,
  rows: PlannedRow[],
  warnings: RowWarning[],
): ImportResult {
  const getHeader = (field: ColumnKey) => priceList.headers[field] ?? field;
  const problems = [...priceList.problems];
  const createdRows: ImportedRow[] = [];
  const updatedRows: ImportedRow[] = [];

  for (const { rowNumber: row, ...plan } of rows) {
    if (plan.action === 'reject') {
      problems.push(
        ...plan.problems.map((problem) => ({ row, column: getHeader(problem.field), ...problem })),
      );
    } else if (plan.action === 'update') {
      updatedRows.push({ row, title: plan.update.current.title, changes: plan.fieldChanges });
    } else if (plan.action === 'create') {
      const changes = NEW_PRODUCT_FIELDS.map((field) => ({
        field,
        from: null,
        to: plan.input[field] ?? null,
      }));
      createdRows.push({ row, title: plan.input.title, changes: changes.filter(({ to }) => to !== null) });
    }
  }

  return {
    applied: false,
    created: createdRows.length,
    updated: updatedRows.length,
    unchanged: rows.filter(({ action }) => action === 'skip').length,
    problemCount: problems.length,
    warningCount: warnings.length,
    problems: truncateList(problems.sort((first, second) => first.row - second.row)),
    warnings: truncateList(warnings).map((warning) => ({ ...warning, column: getHeader(warning.field) })),
    createdRows: truncateList(createdRows),
    updatedRows: truncateList(updatedRows),
    ignoredColumns: truncateList(priceList.ignoredColumns),
    ignoredSheets: truncateList(priceList.ignoredSheets),
  };
}
