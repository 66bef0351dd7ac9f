import type { StoreProduct } from '@nahar/shared/catalogue/types';
import type { ServerContext } from '../platform/context';
import { subtractFromNow, toJsonb } from '../platform/database/expressions';
import { acquireAdvisoryLock, runTransaction } from '../platform/database/transaction';
import { createKeyReusedError } from '../platform/http/idempotency-key';
import { defineJob } from '../platform/jobs/job';
import { getStoreProduct } from './store-products';

const KEY_RETENTION_SECONDS = 7 * 24 * 3600;

export interface ProductSaveRequest {
  storeId: string;
  /** Absent for a new product. */
  productId?: string;
  body: object;
}

/** Runs `saveProduct` once per store and idempotency key. A repeated request returns the product's current state. */
export function saveProductOnce(
  context: ServerContext,
  idempotencyKey: string | undefined,
  request: ProductSaveRequest,
  saveProduct: (context: ServerContext) => Promise<StoreProduct>,
): Promise<StoreProduct> {
  if (!idempotencyKey) return saveProduct(context);
  const { storeId } = request;
  return runTransaction(context, async (transaction) => {
    await acquireAdvisoryLock(transaction, `product-save:${storeId}:${idempotencyKey}`);
    const previousSave = await transaction.database
      .selectFrom('productSaves')
      .select((expression) => ['productId', expression('request', '=', toJsonb(request)).as('isSameRequest')])
      .where(({ and }) => and({ storeId, idempotencyKey }))
      .executeTakeFirst();
    if (previousSave?.isSameRequest) return getStoreProduct(transaction, storeId, previousSave.productId);
    if (previousSave) throw createKeyReusedError();

    const product = await saveProduct(transaction);
    await transaction.database
      .insertInto('productSaves')
      .values({ storeId, idempotencyKey, request: toJsonb(request), productId: product.id })
      .execute();
    return product;
  });
}

export const deleteExpiredProductSavesJob = defineJob({
  name: 'delete-expired-product-saves',
  schedule: '40 0 * * *',
  async run({ database }) {
    await database
      .deleteFrom('productSaves')
      .where('createdAt', '<', subtractFromNow(KEY_RETENTION_SECONDS))
      .execute();
  },
});
