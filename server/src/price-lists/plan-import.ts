import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Product } from '@nahar/shared/catalogue/types';
import { foldSku } from '../catalogue/product-values';
import { selectStoreProducts } from '../catalogue/store-products';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { getHeldUnits } from './get-held-units';
import { planNewProduct, planProductUpdate, type RowPlan } from './plan-row';
import type { PriceListRow } from './sheets/types';

const ROWS_PER_EVENT_LOOP_TURN = 500;

export type PlannedRow = RowPlan & { rowNumber: number };

function getSkuKey({ values }: PriceListRow): string {
  return foldSku(String(values.sku ?? ''));
}

async function getProductsBySkuKey(
  context: ServerContext,
  storeId: string,
  rows: PriceListRow[],
  lock: boolean,
): Promise<Map<string, Product>> {
  const products = await selectStoreProducts(context, storeId)
    .where(equalsAny('skuKey', rows.map(getSkuKey)))
    .$if(lock, (query) => query.orderBy('id').forNoKeyUpdate())
    .execute();
  return new Map(products.map((product) => [foldSku(product.sku), product]));
}

/** Decides what each row does to the catalogue. With `lock`, the plan holds until the transaction ends. */
export async function planImport(
  context: ServerContext,
  storeId: string,
  rows: PriceListRow[],
  { lock }: { lock: boolean },
): Promise<PlannedRow[]> {
  const productsBySkuKey = await getProductsBySkuKey(context, storeId, rows, lock);
  // Read after the lock: an order that takes or returns units locks the same product rows.
  const heldUnits = await getHeldUnits(context, storeId);
  const seenSkuKeys = new Set<string>();

  function planRow(row: PriceListRow): RowPlan {
    const skuKey = getSkuKey(row);
    if (seenSkuKeys.has(skuKey))
      return {
        action: 'reject',
        problems: [{ field: 'sku', code: 'duplicate', value: String(row.values.sku) }],
      };
    if (skuKey !== '') seenSkuKeys.add(skuKey);
    const current = productsBySkuKey.get(skuKey);
    return current
      ? planProductUpdate(row.values, current, heldUnits.get(current.id) ?? 0)
      : planNewProduct(row.values);
  }

  const plannedRows: PlannedRow[] = [];
  for (const row of rows) {
    plannedRows.push({ ...planRow(row), rowNumber: row.rowNumber });
    if (plannedRows.length % ROWS_PER_EVENT_LOOP_TURN === 0) await yieldToEventLoop();
  }
  return plannedRows;
}
