import type { Page } from '@nahar/shared/api/pagination';
import type { ProductPage } from '@nahar/shared/catalogue/listing';
import type { ProductsQuery } from '@nahar/shared/catalogue/listing-schemas';
import type { ProductCard } from '@nahar/shared/catalogue/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { toPage } from '../platform/database/pagination';
import { countFacets } from './count-facets';
import { buildCursorCondition, encodeCursor, getListingOrder } from './listing-order';
import { buildListingSource } from './listing-source';
import { buildCardJson } from './product-json';
import { correctSearchText } from './search/correct-search-text';

/** Chooses the page's ids among the narrow listing rows, and only then reads those products. */
async function selectCardPage({ database }: ServerContext, query: ProductsQuery): Promise<Page<ProductCard>> {
  const order = getListingOrder(query);
  const direction = sql.raw(order.direction);
  // The limit is a literal because PostgreSQL does not reuse a plan whose limit is a parameter.
  const { rows } = await sql<{ card: ProductCard; sortKey: number | boolean }>`
    select ${buildCardJson(query.governorate)} as card, page.sort_key
    from (
      select listings.id, ${order.key} as sort_key
      from ${buildListingSource(query)} and ${buildCursorCondition(order, query.cursor)}
      order by sort_key ${direction}, listings.id ${direction}
      limit ${sql.lit(query.limit + 1)}
    ) as page
    join products on products.id = page.id
    join stores on stores.id = products.store_id
    order by page.sort_key ${direction}, page.id ${direction}
  `.execute(database);
  const { items, nextCursor } = toPage(rows, query.limit, ({ sortKey, card }) =>
    encodeCursor(sortKey, card.id),
  );
  return { items: items.map(({ card }) => card), nextCursor };
}

export async function listProducts(context: ServerContext, query: ProductsQuery): Promise<ProductPage> {
  if (query.cursor) return selectCardPage(context, query);
  const [page, counts] = await Promise.all([selectCardPage(context, query), countFacets(context, query)]);
  const didYouMean = counts.total === 0 ? await correctSearchText(context, query) : undefined;
  return { ...page, ...counts, didYouMean };
}
