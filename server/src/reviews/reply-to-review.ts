import type { Review } from '@nahar/shared/reviews/types';
import { sql } from 'kysely';
import { notifyUsers } from '../notifications/notify-users';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { readReview } from './select-reviews';

export function replyToReview(
  context: ServerContext,
  storeId: string,
  reviewId: string,
  text: string,
): Promise<Review> {
  return runTransaction(context, async (transaction) => {
    const review = await readReview(transaction, reviewId);
    if (review.storeId !== storeId || review.hiddenReason !== null) throw createNotFoundError('Review');
    const replyFields = await transaction.database
      .updateTable('reviews')
      .set({ reply: text, repliedAt: sql`now()` })
      .where('id', '=', reviewId)
      .where('reply', 'is', null)
      .returning(['reply', 'repliedAt'])
      .executeTakeFirstOrThrow(() => new ApiError('already_replied', 'The review already has a reply'));

    const { buyerId, storeName, productTitle } = review;
    await notifyUsers(transaction, [buyerId], {
      type: 'review_replied',
      storeId,
      params: { storeName, productTitle },
    });
    return { ...review, ...replyFields };
  });
}
