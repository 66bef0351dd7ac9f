import { getMediaId, type MediaKind } from '@nahar/shared/media/photo-url';
import { sql } from 'kysely';
import { createFieldError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';

type OptionalUrl = string | null | undefined;

interface PhotoUsage {
  userId: string;
  kind: MediaKind;
  /** The field that an `invalid_input` error names. */
  field: string;
  urls: readonly OptionalUrl[];
  /** URLs that the entity already holds. They stay usable, whoever uploaded them. */
  currentUrls?: readonly OptionalUrl[];
}

/**
 * Throws `invalid_input` unless every new URL is a photo of `kind` that `userId` uploaded.
 * Lesson photos are shared between admins, the only callers with that kind.
 * It also marks the photos as used, so that the clean-up job cannot delete one while it is being attached.
 */
export async function assertPhotosUsable(
  { database }: ServerContext,
  { userId, kind, field, urls, currentUrls = [] }: PhotoUsage,
): Promise<void> {
  const newUrls = new Set(urls.filter((url) => url != null).filter((url) => !currentUrls.includes(url)));
  if (newUrls.size === 0) return;

  const usablePhotos = await database
    .updateTable('media')
    .set({ usedAt: sql`now()` })
    .where(equalsAny('id', [...newUrls].map(getMediaId)))
    .where('kind', '=', kind)
    .$if(kind !== 'lesson', (query) => query.where('uploaderId', '=', userId))
    .returning('id')
    .execute();
  if (usablePhotos.length < newUrls.size) throw createFieldError(field, 'invalid');
}
