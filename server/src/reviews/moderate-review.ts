import type { User } from '@nahar/shared/accounts/types';
import type { ModerateReviewInput } from '@nahar/shared/reviews/schemas';
import type { Review } from '@nahar/shared/reviews/types';
import { recordAuditEntry } from '../admin/record-audit-entry';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { readReview } from './select-reviews';
import { updateStoreRating } from './store-rating';

/** Hides or restores a review. Repeating a decision changes nothing and is not logged again. */
export function moderateReview(
  context: ServerContext,
  admin: User,
  reviewId: string,
  { hidden, reason }: ModerateReviewInput,
): Promise<Review> {
  return runTransaction(context, async (transaction) => {
    const changedRow = await transaction.database
      .updateTable('reviews')
      .set({ hiddenReason: hidden ? reason : null })
      .where('id', '=', reviewId)
      .where('hiddenReason', hidden ? 'is' : 'is not', null)
      .returning('id')
      .executeTakeFirst();
    const review = await readReview(transaction, reviewId);
    if (!changedRow) return review;

    await updateStoreRating(transaction, review.storeId);
    await recordAuditEntry(transaction, {
      actorId: admin.id,
      action: hidden ? 'review_hidden' : 'review_restored',
      storeId: review.storeId,
      subjectUserId: review.buyerId,
      label: review.productTitle,
      reason,
    });
    return review;
  });
}
