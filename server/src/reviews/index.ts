import type { ServerModule } from '../platform/server-module';
import { reviewRoutes } from './routes';
import { selectReviews } from './select-reviews';

export const reviewsModule: ServerModule = {
  name: 'reviews',
  routes: reviewRoutes,
  exportUserData: async (context, user) => ({
    reviews: await selectReviews(context).where('buyerId', '=', user.id).orderBy('id').execute(),
  }),
  /** Public reviews stay, without a name. A hidden review loses its text, which may identify its author. */
  async eraseUserData({ database }, user) {
    await database
      .updateTable('reviews')
      .set({ text: '' })
      .where('buyerId', '=', user.id)
      .where('hiddenReason', 'is not', null)
      .execute();
  },
};
