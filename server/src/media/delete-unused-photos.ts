import {
  getMediaId,
  getPhotoUrl,
  isPrivateKind,
  MEDIA_KINDS,
  type MediaKind,
} from '@nahar/shared/media/photo-url';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny, subtractFromNow } from '../platform/database/expressions';
import { runTransaction } from '../platform/database/transaction';
import { deleteStoredFiles } from '../platform/file-storage';
import { defineJob } from '../platform/jobs/job';
import { getPhotoDirectory } from './photo-paths';

/** How long an upload may wait in an unsaved form. */
const RETENTION_SECONDS = 3 * 24 * 3600;

/** For each kind, the queries that list the photo URLs in use. */
const REFERENCE_QUERIES: Record<MediaKind, RawBuilder<unknown>[]> = {
  product: [
    sql`select unnest(photos) from products`,
    sql`select jsonb_array_elements(items) ->> 'photo' from orders`,
  ],
  logo: [sql`select logo_url from stores`],
  cover: [sql`select cover_url from stores`],
  licence: [sql`select licence_photo_url from stores`],
  lesson: [sql`select unnest(image_urls) from lessons`],
  chat: [sql`select photo_url from messages where photo_url is not null`],
};

/** Deletes the photos of `kind` that match `condition` and that nothing refers to, with their files. */
function deleteUnusedPhotos(
  context: ServerContext,
  kind: MediaKind,
  condition: RawBuilder<SqlBool>,
): Promise<void> {
  const unusedConditions = REFERENCE_QUERIES[kind].map(
    (query) => sql<SqlBool>`not exists (
      select from (${query}) as used (url) where used.url = format(${sql.lit(getPhotoUrl('%s'))}, media.id)
    )`,
  );
  return runTransaction(context, async (transaction) => {
    const deletedPhotos = await transaction.database
      .deleteFrom('media')
      .where('kind', '=', kind)
      .where(({ and }) => and([condition, ...unusedConditions]))
      .returning('id')
      .execute();
    await deleteStoredFiles(
      transaction,
      deletedPhotos.map(({ id }) => getPhotoDirectory(id)),
    );
  });
}

/** Deletes the photos of deleted messages, unless another message holds them. */
export function deleteChatPhotos(context: ServerContext, photoUrls: string[]): Promise<void> {
  return deleteUnusedPhotos(context, 'chat', equalsAny('id', photoUrls.map(getMediaId)));
}

/** Deletes a user's private photos. What a store or a course still uses stays, without its uploader. */
export async function eraseUserPhotos(context: ServerContext, userId: string): Promise<void> {
  for (const kind of MEDIA_KINDS.filter(isPrivateKind))
    await deleteUnusedPhotos(context, kind, sql`uploader_id = ${userId}`);
  await context.database
    .updateTable('media')
    .set({ uploaderId: null })
    .where('uploaderId', '=', userId)
    .execute();
}

export const deleteUnusedPhotosJob = defineJob({
  name: 'delete-unused-photos',
  // It reads every order's items, so it runs once a day, at night in Iraq.
  schedule: '20 0 * * *',
  async run(context) {
    for (const kind of MEDIA_KINDS)
      await deleteUnusedPhotos(context, kind, sql`used_at < ${subtractFromNow(RETENTION_SECONDS)}`);
  },
});
