import { buildIdentityPattern, redactColumns } from '../accounts/redact-identity';
import type { ServerModule } from '../platform/server-module';
import { reviewRoutes } from './routes';
import { selectReviews } from './select-reviews';

export const reviewsModule: ServerModule = {
  name: 'reviews',
  routes: reviewRoutes,
  exportUserData: async (context, user) => ({
    reviews: await selectReviews(context).where('buyerId', '=', user.id).orderBy('id').execute(),
  }),
  /** Reviews stay, without the name or phone. A hidden review loses its text, which may identify its author. */
  async eraseUserData({ database }, user) {
    const reviews = database.updateTable('reviews').where('buyerId', '=', user.id);
    await reviews.set({ text: '' }).where('hiddenReason', 'is not', null).execute();
    await reviews.set(redactColumns(['text', 'reply', 'hiddenReason'], buildIdentityPattern(user))).execute();
  },
};
