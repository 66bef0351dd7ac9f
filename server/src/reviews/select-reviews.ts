import type { Review } from '@nahar/shared/reviews/types';
import { sql } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';

/** Selects reviews in the API's shape, hidden ones included. */
export function selectReviews({ database }: ServerContext) {
  return database
    .selectFrom('reviews')
    .selectAll()
    .select([
      sql<string | null>`(select name from users where users.id = reviews.buyer_id)`.as('buyerName'),
      sql<string>`(select title from products where products.id = reviews.product_id)`.as('productTitle'),
      sql<string>`(select name from stores where stores.id = reviews.store_id)`.as('storeName'),
    ]);
}

export function readReview(context: ServerContext, reviewId: string): Promise<Review> {
  return selectReviews(context)
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Review'));
}
