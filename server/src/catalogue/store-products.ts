import type { StoreProductFilter, StoreProductPage } from '@nahar/shared/catalogue/listing';
import type { StoreProductsQuery } from '@nahar/shared/catalogue/listing-schemas';
import { LOW_STOCK_THRESHOLD } from '@nahar/shared/catalogue/product-limits';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { sql, type RawBuilder } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import { foldSku } from './product-values';
import { buildSearchCondition } from './search/search-query';

const STORE_PRODUCT_COLUMNS = [
  'id',
  'storeId',
  'sku',
  'category',
  'title',
  'brand',
  'modelKey',
  'description',
  'warrantyMonths',
  'saleUnit',
  'priceIqd',
  'offerPriceIqd',
  'stock',
  'photos',
  'watts',
  'batteryType',
  'capacityAh',
  'specs',
  'active',
  'hiddenReason',
] as const;

const FILTER_CONDITIONS: Record<StoreProductFilter, RawBuilder<boolean>> = {
  active: sql`active`,
  sold_out: sql`active and stock = 0`,
  low_stock: sql`active and stock between 1 and ${sql.lit(LOW_STOCK_THRESHOLD)}`,
  archived: sql`not active`,
};

/** Starts a query for a store's products as `StoreProduct` rows, archived and hidden ones included. */
export function selectStoreProducts({ database }: ServerContext, storeId: string) {
  return database.selectFrom('products').select(STORE_PRODUCT_COLUMNS).where('storeId', '=', storeId);
}

export function getStoreProduct(
  context: ServerContext,
  storeId: string,
  productId: string,
  { lock } = { lock: false },
): Promise<StoreProduct> {
  return selectStoreProducts(context, storeId)
    .where('id', '=', productId)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => createNotFoundError('Product'));
}

function countByFilter(
  products: ReturnType<typeof selectStoreProducts>,
): Promise<StoreProductPage['counts']> {
  const filterCounts = Object.entries(FILTER_CONDITIONS).map(
    ([filter, condition]) => sql`${sql.lit(filter)}, count(*) filter (where ${condition})`,
  );
  return products
    .clearSelect()
    .select(
      sql<StoreProductPage['counts']>`json_build_object('all', count(*), ${sql.join(filterCounts)})`.as(
        'counts',
      ),
    )
    .executeTakeFirstOrThrow()
    .then(({ counts }) => counts);
}

export async function listStoreProducts(
  context: ServerContext,
  storeId: string,
  query: StoreProductsQuery,
): Promise<StoreProductPage> {
  let products = selectStoreProducts(context, storeId);
  if (query.category) products = products.where('category', '=', query.category);
  if (query.q) {
    const matchesWords = buildSearchCondition('searchVector', query.q);
    products = products.where(sql<boolean>`(${matchesWords} or strpos(sku_key, ${foldSku(query.q)}) > 0)`);
  }
  const filteredProducts = query.filter ? products.where(FILTER_CONDITIONS[query.filter]) : products;
  const page = await selectPage(filteredProducts, 'id', query);
  return { ...page, counts: query.cursor ? undefined : await countByFilter(products) };
}
