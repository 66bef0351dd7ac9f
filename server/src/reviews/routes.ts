import {
  createReviewSchema,
  moderateReviewSchema,
  moderationQuerySchema,
  reviewReplySchema,
  reviewsQuerySchema,
} from '@nahar/shared/reviews/schemas';
import { allowGuestOrUser, requireAdmin, requireUser } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { requireStore } from '../stores/access';
import { createReview } from './create-review';
import { listOrderReviews, listReviews, listReviewsForModeration } from './list-reviews';
import { moderateReview } from './moderate-review';
import { replyToReview } from './reply-to-review';

export const reviewRoutes = [
  defineRoute({
    method: 'POST',
    path: '/reviews',
    summary: 'Review a product of a delivered order',
    access: requireUser,
    body: createReviewSchema,
    handle: (context, { actor, body }) => createReview(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/reviews',
    summary: "List a product's or a store's reviews, with the rating summary",
    access: allowGuestOrUser,
    query: reviewsQuerySchema,
    handle: (context, { actor, query }) => listReviews(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/orders/:id/reviews',
    summary: "List the buyer's own reviews of an order",
    access: requireUser,
    handle: (context, { actor, params }) => listOrderReviews(context, actor.id, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/reviews/:reviewId/reply',
    summary: 'Reply to a review, once',
    access: requireStore('chat'),
    body: reviewReplySchema,
    handle: (context, { params, body }) => replyToReview(context, params.storeId, params.reviewId, body.text),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/reviews',
    summary: 'List the visible or the hidden reviews of all stores',
    access: requireAdmin,
    query: moderationQuerySchema,
    handle: (context, { query }) => listReviewsForModeration(context, query),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/admin/reviews/:id',
    summary: 'Hide a review with a reason, or restore it',
    access: requireAdmin,
    body: moderateReviewSchema,
    handle: (context, { actor, params, body }) => moderateReview(context, actor, params.id, body),
  }),
];
