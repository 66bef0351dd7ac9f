import type { ReadStream } from 'node:fs';
import type { User } from '@nahar/shared/accounts/types';
import { getPhotoUrl, isPrivateKind } from '@nahar/shared/media/photo-url';
import type { FastifyReply } from 'fastify';
import { canViewChatPhoto } from '../chat/can-view-chat-photo';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { openStoredFile } from '../platform/file-storage';
import { getPhotoPath, type Rendition } from './photo-paths';
import type { MediaRow } from './tables';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

interface PhotoRequest {
  mediaId: string;
  rendition: Rendition;
  viewer: User | null;
}

/** A licence belongs to its uploader until a store holds it, and to that store's current owner afterwards. */
async function canViewLicence({ database }: ServerContext, viewer: User, photo: MediaRow): Promise<boolean> {
  if (viewer.role === 'admin') return true;
  const stores = await database
    .selectFrom('stores')
    .select('ownerId')
    .where('licencePhotoUrl', '=', getPhotoUrl(photo.id))
    .execute();
  if (stores.length === 0) return photo.uploaderId === viewer.id;
  return stores.some(({ ownerId }) => ownerId === viewer.id);
}

async function canViewPrivatePhoto(context: ServerContext, viewer: User, photo: MediaRow): Promise<boolean> {
  if (photo.kind === 'licence') return canViewLicence(context, viewer, photo);
  return photo.uploaderId === viewer.id || canViewChatPhoto(context, viewer, getPhotoUrl(photo.id));
}

/** Sends a rendition. A private photo keeps the API's `no-store`, so that it never outlives a sign-out. */
export async function sendPhoto(
  context: ServerContext,
  { mediaId, rendition, viewer }: PhotoRequest,
  reply: FastifyReply,
): Promise<ReadStream> {
  const photo = await context.database
    .selectFrom('media')
    .selectAll()
    .where('id', '=', mediaId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Photo'));

  if (isPrivateKind(photo.kind)) {
    if (!viewer) throw new ApiError('unauthenticated', 'A private photo requires the access token');
    if (!(await canViewPrivatePhoto(context, viewer, photo))) throw createNotFoundError('Photo');
  } else {
    reply.header('cache-control', IMMUTABLE_CACHE_CONTROL);
  }
  reply.type('image/webp');
  return openStoredFile(context, getPhotoPath(photo.id, rendition));
}
