import type { ProductPage } from '@nahar/shared/catalogue/listing';
import type { ProductsQuery } from '@nahar/shared/catalogue/listing-schemas';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { countFacets } from './count-facets';
import { buildCursor, buildCursorCondition, getListingOrder } from './listing-order';
import { buildListingSource, buildPlanComment } from './listing-source';
import { buildCardJson } from './product-json';
import { correctSearchText } from './search/correct-search-text';
import { serializeWithJson } from './serialize-with-json';

interface CardPage {
  itemsJson: string;
  nextCursor: string | null;
}

/** Chooses the page's ids among the narrow listing rows, and only then reads those products. */
async function selectCardPage({ database }: ServerContext, query: ProductsQuery): Promise<CardPage> {
  const order = getListingOrder(query);
  const orderBy = sql.raw(`order by sort_key ${order.direction}, listing_id ${order.direction}`);
  // The limit is a literal because PostgreSQL does not reuse a plan whose limit is a parameter.
  const limit = sql.lit(query.limit);
  const { rows } = await sql<CardPage>`
    ${buildPlanComment(query)}
    with page as (
      select listings.id as listing_id, ${order.key} as sort_key
      from ${buildListingSource(query, order.join)} and ${buildCursorCondition(order, query.cursor)}
      ${orderBy} limit ${limit} + 1
    )
    select
      array_to_json(array(
        select ${buildCardJson(query.governorate)}
        from page
        join products on products.id = page.listing_id
        join stores on stores.id = products.store_id
        ${orderBy} limit ${limit}
      ))::text as items_json,
      case when (select count(*) from page) > ${limit} then (
        select ${buildCursor('sortKey', 'listingId')} from page ${orderBy} offset ${limit} - 1 limit 1
      ) end as next_cursor
  `.execute(database);
  return rows[0] as CardPage;
}

async function summarizeResults(context: ServerContext, query: ProductsQuery): Promise<Partial<ProductPage>> {
  const { total, facets } = await countFacets(context, query);
  return { total, facets, didYouMean: total === 0 ? await correctSearchText(context, query) : undefined };
}

/** Returns a `ProductPage` as JSON text. */
export async function getProductPageJson(context: ServerContext, query: ProductsQuery): Promise<string> {
  const [{ itemsJson, nextCursor }, summary] = await Promise.all([
    selectCardPage(context, query),
    query.cursor ? undefined : summarizeResults(context, query),
  ]);
  return serializeWithJson<ProductPage, 'items'>({ ...summary, nextCursor }, 'items', itemsJson);
}
