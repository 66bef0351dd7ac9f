import { defineRoutes } from '../../navigation/defineRoutes';

export type ReviewsParams = {
  Reviews: { productId?: string; storeId?: string; stars?: number } | undefined;
};

export const reviewsRoutes = defineRoutes<ReviewsParams>(() => import('./screens'), {
  Reviews: { path: 'reviews', tab: 'Home', parse: { stars: Number } },
});
