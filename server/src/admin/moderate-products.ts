import type { ProductVisibilityInput } from '@nahar/shared/admin/schemas';
import type { ModeratedProduct } from '@nahar/shared/admin/types';
import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import { sql } from 'kysely';
import { lockProducts } from '../catalogue/change-stock';
import { notifyUsers } from '../notifications/notify-users';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import { runTransaction } from '../platform/database/transaction';
import { listStoreUserIds } from '../stores/access';
import { STORE_SUMMARY } from '../stores/store-summary';
import { recordAuditEntry } from './record-audit-entry';

function selectModeratedProducts({ database }: ServerContext) {
  return database
    .selectFrom('products')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .select(['products.id', 'title', 'category', 'priceIqd', 'offerPriceIqd', 'hiddenReason'])
    .select([sql<string | null>`products.photos[1]`.as('photo'), STORE_SUMMARY.as('store')]);
}

export function listHiddenProducts(
  context: ServerContext,
  query: PageQuery,
): Promise<Page<ModeratedProduct>> {
  return selectPage(
    selectModeratedProducts(context).where('hiddenReason', 'is not', null),
    'products.id',
    query,
  );
}

/** Hiding is independent of the store's own `active` flag, so the store cannot undo it. */
export function setProductVisibility(
  context: ServerContext,
  adminId: string,
  productId: string,
  { hidden, reason }: ProductVisibilityInput,
): Promise<ModeratedProduct> {
  return runTransaction(context, async (transaction) => {
    await lockProducts(transaction, [productId]);
    const product = await selectModeratedProducts(transaction)
      .where('products.id', '=', productId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Product'));
    if (hidden === (product.hiddenReason !== null)) return product;

    const { store, title } = product;
    const hiddenReason = hidden ? reason : null;
    await transaction.database
      .updateTable('products')
      .set({ hiddenReason })
      .where('id', '=', productId)
      .execute();
    await recordAuditEntry(transaction, {
      actorId: adminId,
      action: hidden ? 'product_hidden' : 'product_restored',
      storeId: store.id,
      label: title,
      reason,
    });
    if (hidden) {
      await notifyUsers(transaction, await listStoreUserIds(transaction, store.id, 'products'), {
        type: 'product_hidden',
        storeId: store.id,
        params: { storeName: store.name, productTitle: title, reason },
      });
    }
    return { ...product, hiddenReason };
  });
}
