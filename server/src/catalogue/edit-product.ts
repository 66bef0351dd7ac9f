import type { UpdateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { LIMITS } from '@nahar/shared/limits';
import { assertPhotosUsable } from '../media/assert-photos-usable';
import { createFieldError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { applyProductChanges, findMissingSpec } from './product-values';
import { updateProducts } from './save-products';
import { getStoreProduct } from './store-products';

function assertChangesApplicable(current: StoreProduct, changes: UpdateProductInput): void {
  const missingSpec = findMissingSpec(applyProductChanges(current, changes));
  if (missingSpec) throw createFieldError(missingSpec, 'required');
  const newStock = current.stock + (changes.stockDelta ?? 0);
  if (newStock < 0) throw createFieldError('stockDelta', 'min', -current.stock);
  // A cancelled order can leave the stock above the limit, which must not block other edits.
  const maxStock = Math.max(LIMITS.stock, current.stock);
  if (newStock > maxStock) throw createFieldError('stockDelta', 'max', maxStock - current.stock);
}

export function editProduct(
  context: ServerContext,
  userId: string,
  { storeId, productId }: { storeId: string; productId: string },
  changes: UpdateProductInput,
): Promise<StoreProduct> {
  return runTransaction(context, async (transaction) => {
    const current = await getStoreProduct(transaction, storeId, productId, { lock: true });
    assertChangesApplicable(current, changes);
    await assertPhotosUsable(transaction, {
      userId,
      kind: 'product',
      field: 'photos',
      urls: changes.photos ?? [],
      currentUrls: current.photos,
    });
    await updateProducts(transaction, { storeId, userId, cause: 'edited' }, [{ current, changes }]);
    return getStoreProduct(transaction, storeId, productId);
  });
}
