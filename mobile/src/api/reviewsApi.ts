import type { Page } from '@nahar/shared/api/pagination';
import type { CreateReviewInput, ModerateReviewInput } from '@nahar/shared/reviews/schemas';
import type { Review, ReviewPage } from '@nahar/shared/reviews/types';
import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';

export interface ReviewSubject {
  productId?: string;
  storeId?: string;
}

/** The catalogue and the admin console show the store's rating. */
const RATING_TAGS = ['Review', 'Catalogue', 'Admin'] as const;

export const reviewsApi = baseApi.enhanceEndpoints({ addTagTypes: RATING_TAGS }).injectEndpoints({
  endpoints: (build) => ({
    listReviews: build.infiniteQuery<ReviewPage, ReviewSubject & { stars?: number; limit?: number }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({ url: '/reviews', params: { ...queryArg, cursor: pageParam } }),
      extraOptions: { offlineCache: 'catalogue' },
      providesTags: ['Review'],
    }),
    listOrderReviews: build.query<Page<Review>, string>({
      query: (orderId) => ({ url: `/orders/${orderId}/reviews` }),
      providesTags: ['Review'],
    }),
    listReviewsForModeration: build.infiniteQuery<Page<Review>, { hidden: boolean; stars?: number }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/admin/reviews',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Review'],
    }),
    createReview: build.mutation<Review, CreateReviewInput>({
      query: (data) => ({ url: '/reviews', method: 'POST', data }),
      invalidatesTags: RATING_TAGS,
    }),
    replyToReview: build.mutation<Review, { review: Review; text: string }>({
      query: ({ review, text }) => ({
        url: `/stores/${review.storeId}/reviews/${review.id}/reply`,
        method: 'POST',
        data: { text },
      }),
      invalidatesTags: ['Review'],
    }),
    moderateReview: build.mutation<Review, ModerateReviewInput & { reviewId: string }>({
      query: ({ reviewId, ...data }) => ({ url: `/admin/reviews/${reviewId}`, method: 'PATCH', data }),
      invalidatesTags: RATING_TAGS,
    }),
  }),
});

export const {
  useListReviewsInfiniteQuery,
  useListOrderReviewsQuery,
  useListReviewsForModerationInfiniteQuery,
  useCreateReviewMutation,
  useReplyToReviewMutation,
  useModerateReviewMutation,
} = reviewsApi;
