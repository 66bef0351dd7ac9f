import type { User } from '@nahar/shared/accounts/types';
import type { Page } from '@nahar/shared/api/pagination';
import type { ModerationQuery, ReviewsQuery } from '@nahar/shared/reviews/schemas';
import { summarizeRatings } from '@nahar/shared/reviews/summarize-ratings';
import type { RatingSummary, Review, ReviewPage } from '@nahar/shared/reviews/types';
import { sql, type RawBuilder } from 'kysely';
import { readOrder } from '../orders/get-order';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import { findStoreRole, meetsRequirement } from '../stores/access';
import { selectReviews } from './select-reviews';

/** The reviews of a store that buyers cannot see are for its team and admins only. */
async function assertStoreVisible(
  context: ServerContext,
  viewer: User | null,
  { productId, storeId }: ReviewsQuery,
): Promise<void> {
  const createMissingError = () => createNotFoundError(productId ? 'Product' : 'Store');
  const subjectStoreId = productId
    ? sql<string>`(select store_id from products where id = ${productId})`
    : sql<string>`${storeId}`;
  const store = await context.database
    .selectFrom('stores')
    .select(['id', 'status'])
    .where('id', '=', subjectStoreId)
    .executeTakeFirstOrThrow(createMissingError);
  if (store.status === 'approved' || viewer?.role === 'admin') return;
  if (viewer && meetsRequirement(await findStoreRole(context, store.id, viewer.id), 'member')) return;
  throw createMissingError();
}

async function readSummary({ database }: ServerContext, scope: RawBuilder<boolean>): Promise<RatingSummary> {
  const rows = await database
    .selectFrom('reviews')
    .select(({ fn }) => ['stars', fn.countAll<number>().as('count')])
    .where(scope)
    .groupBy('stars')
    .execute();
  return summarizeRatings(rows);
}

/** Lists a product's visible reviews or, without `productId`, a store's. */
export async function listReviews(
  context: ServerContext,
  viewer: User | null,
  query: ReviewsQuery,
): Promise<ReviewPage> {
  await assertStoreVisible(context, viewer, query);
  const subject = query.productId ? sql`product_id = ${query.productId}` : sql`store_id = ${query.storeId}`;
  const scope = sql<boolean>`${subject} and hidden_reason is null`;
  let reviews = selectReviews(context).where(scope);
  if (query.stars) reviews = reviews.where('stars', '=', query.stars);
  const page = await selectPage(reviews, 'id', query);
  return { ...page, summary: query.cursor ? undefined : await readSummary(context, scope) };
}

/** Lists the buyer's own reviews of an order, hidden ones included. An order's lines fit in one page. */
export async function listOrderReviews(
  context: ServerContext,
  buyerId: string,
  orderId: string,
): Promise<Page<Review>> {
  const order = await readOrder(context, orderId);
  if (order.buyerId !== buyerId) throw createNotFoundError('Order');
  return { items: await selectReviews(context).where('orderId', '=', orderId).execute(), nextCursor: null };
}

export function listReviewsForModeration(
  context: ServerContext,
  query: ModerationQuery,
): Promise<Page<Review>> {
  let reviews = selectReviews(context).where('hiddenReason', query.hidden ? 'is not' : 'is', null);
  if (query.stars) reviews = reviews.where('stars', '=', query.stars);
  return selectPage(reviews, 'id', query);
}
