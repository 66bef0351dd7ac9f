import { findImplausiblePrice } from '@nahar/shared/catalogue/implausible-price';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import type { ImportWarning } from '@nahar/shared/price-lists/types';
import { applyProductChanges } from '../catalogue/product-values';
import type { ServerContext } from '../platform/context';
import type { PlannedRow } from './plan-import';

export type RowWarning = Omit<ImportWarning, 'column'> & { field: ColumnKey };

/** Returns the product as the row leaves it, if the row sets a price. An unchanged price was accepted before. */
function getRepricedProduct(row: PlannedRow) {
  if (row.action === 'create') return row.input;
  if (row.action !== 'update') return undefined;
  const { current, changes } = row.update;
  return changes.priceIqd || changes.offerPriceIqd ? applyProductChanges(current, changes) : undefined;
}

function listPriceWarnings(row: PlannedRow): RowWarning[] {
  const product = getRepricedProduct(row);
  const warning = product && findImplausiblePrice(product);
  if (!product || !warning) return [];
  const { field, direction } = warning;
  return [
    {
      row: row.rowNumber,
      field,
      code: `price_${direction}`,
      title: product.title,
      priceIqd: product[field] ?? undefined,
    },
  ];
}

/** A row without a SKU always adds a product, so importing the same list twice would double the catalogue. */
async function listTitleWarnings(
  { database }: ServerContext,
  storeId: string,
  rows: PlannedRow[],
): Promise<RowWarning[]> {
  const candidates = rows.flatMap((row): RowWarning[] =>
    row.action === 'create' && !row.input.sku
      ? [{ row: row.rowNumber, field: 'title', code: 'same_title', title: row.input.title }]
      : [],
  );
  if (candidates.length === 0) return [];
  const products = await database
    .selectFrom('products')
    .select('title')
    .where('storeId', '=', storeId)
    .execute();
  const existingTitles = new Set(products.map(({ title }) => title));
  return candidates.filter(({ title }) => existingTitles.has(title));
}

export async function listWarnings(
  context: ServerContext,
  storeId: string,
  rows: PlannedRow[],
): Promise<RowWarning[]> {
  return [...rows.flatMap(listPriceWarnings), ...(await listTitleWarnings(context, storeId, rows))];
}
