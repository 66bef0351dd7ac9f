import { randomUUID } from 'node:crypto';
import { getPhotoUrl, type MediaKind } from '@nahar/shared/media/photo-url';
import type { ServerContext } from '../platform/context';
import { writeStoredFile } from '../platform/file-storage';
import { getPhotoPath, RENDITIONS } from './photo-paths';
import { renderPhoto } from './render-photo';

interface NewPhoto {
  kind: MediaKind;
  /** Null for shipped content. */
  uploaderId: string | null;
  /** A JPEG, PNG or WebP image. */
  content: Buffer;
}

/** Stores a photo's renditions and returns its URL. */
export async function storePhoto(
  context: ServerContext,
  { kind, uploaderId, content }: NewPhoto,
): Promise<string> {
  const renditions = await renderPhoto(content);
  const id = randomUUID();
  // The row is written first, so that the clean-up job finds the files of an interrupted upload.
  await context.database.insertInto('media').values({ id, kind, uploaderId }).execute();
  await Promise.all(
    RENDITIONS.map((rendition) =>
      writeStoredFile(context, getPhotoPath(id, rendition), renditions[rendition]),
    ),
  );
  return getPhotoUrl(id);
}
