import type { CreateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { assertPhotosUsable } from '../media/assert-photos-usable';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { insertProducts } from './save-products';
import { getStoreProduct } from './store-products';

export function createProduct(
  context: ServerContext,
  userId: string,
  storeId: string,
  input: CreateProductInput,
): Promise<StoreProduct> {
  return runTransaction(context, async (transaction) => {
    await assertPhotosUsable(transaction, {
      userId,
      kind: 'product',
      field: 'photos',
      urls: input.photos ?? [],
    });
    const [productId = ''] = await insertProducts(transaction, { storeId, userId, cause: 'created' }, [
      input,
    ]);
    return getStoreProduct(transaction, storeId, productId);
  });
}
