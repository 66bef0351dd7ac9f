import type { User } from '@nahar/shared/accounts/types';
import type { Order } from '@nahar/shared/orders/types';
import type { CreateReviewInput } from '@nahar/shared/reviews/schemas';
import type { Review } from '@nahar/shared/reviews/types';
import { notifyUsers } from '../notifications/notify-users';
import { readOrder } from '../orders/get-order';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { findStoreRole, listStoreUserIds, meetsRequirement } from '../stores/access';
import { readReview } from './select-reviews';
import { updateStoreRating } from './store-rating';

async function assertReviewable(
  context: ServerContext,
  user: User,
  order: Order,
  productId: string,
): Promise<void> {
  if (meetsRequirement(await findStoreRole(context, order.storeId, user.id), 'member')) {
    throw new ApiError('forbidden', "A store's owner and staff cannot review its products");
  }
  if (order.buyerId !== user.id) throw createNotFoundError('Order');
  if (!order.items.some((item) => item.productId === productId)) throw createNotFoundError('Order item');
  if (order.status !== 'delivered') {
    throw new ApiError('not_delivered', `Order status is "${order.status}"; expected "delivered"`);
  }
}

export function createReview(context: ServerContext, buyer: User, input: CreateReviewInput): Promise<Review> {
  return runTransaction(context, async (transaction) => {
    const order = await readOrder(transaction, input.orderId);
    await assertReviewable(transaction, buyer, order, input.productId);
    const { storeId } = order;
    const { id } = await transaction.database
      .insertInto('reviews')
      .values({ ...input, storeId, buyerId: buyer.id })
      .onConflict((conflict) => conflict.columns(['orderId', 'productId']).doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('already_reviewed', 'The order item already has a review'));
    await updateStoreRating(transaction, storeId);

    const review = await readReview(transaction, id);
    await notifyUsers(transaction, await listStoreUserIds(transaction, storeId, 'chat'), {
      type: 'review_received',
      storeId,
      params: { storeName: review.storeName, productTitle: review.productTitle },
    });
    return review;
  });
}
