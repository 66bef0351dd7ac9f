import type { ImportResult } from '@nahar/shared/price-lists/types';
import { insertProducts, updateProducts } from '../catalogue/save-products';
import type { ServerContext } from '../platform/context';
import { acquireAdvisoryLock, runTransaction } from '../platform/database/transaction';
import { listWarnings } from './list-warnings';
import { planImport } from './plan-import';
import type { PriceList } from './sheets/types';
import { summarizeImport } from './summarize-import';

export async function previewPriceList(
  context: ServerContext,
  storeId: string,
  priceList: PriceList,
): Promise<ImportResult> {
  const rows = await planImport(context, storeId, priceList.rows, { lock: false });
  return summarizeImport(priceList, rows, await listWarnings(context, storeId, rows));
}

/** Applies every row in one transaction, or none of them when any row has a problem. */
export function applyPriceList(
  context: ServerContext,
  storeId: string,
  userId: string,
  priceList: PriceList,
): Promise<ImportResult> {
  return runTransaction(context, async (transaction) => {
    // Concurrent imports of one list would both find a SKU absent and both insert it.
    await acquireAdvisoryLock(transaction, `price-list:${storeId}`);
    const rows = await planImport(transaction, storeId, priceList.rows, { lock: true });
    const result = summarizeImport(priceList, rows, await listWarnings(transaction, storeId, rows));
    if (result.problemCount > 0) return result;

    const options = { storeId, userId, cause: 'imported' } as const;
    await updateProducts(
      transaction,
      options,
      rows.flatMap((row) => (row.action === 'update' ? [row.update] : [])),
    );
    await insertProducts(
      transaction,
      options,
      rows.flatMap((row) => (row.action === 'create' ? [row.input] : [])),
    );
    return { ...result, applied: true };
  });
}
