import { getPhotoUrl } from '@nahar/shared/media/photo-url';
import type { ServerModule } from '../platform/server-module';
import { deleteUnusedPhotosJob, eraseUserPhotos } from './delete-unused-photos';
import { mediaRoutes } from './routes';

export const mediaModule: ServerModule = {
  name: 'media',
  routes: mediaRoutes,
  jobs: [deleteUnusedPhotosJob],
  async exportUserData({ database }, user) {
    const rows = await database
      .selectFrom('media')
      .select(['id', 'kind'])
      .where('uploaderId', '=', user.id)
      .execute();
    return { photos: rows.map(({ id, kind }) => ({ kind, url: getPhotoUrl(id) })) };
  },
  eraseUserData: (context, user) => eraseUserPhotos(context, user.id),
};
