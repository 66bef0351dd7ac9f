import { MEDIA_KINDS } from '@nahar/shared/media/photo-url';
import { createChoiceField } from '@nahar/shared/validation/fields';
import { object } from '@nahar/shared/validation/yup';
import { allowGuestOrUser, requireUser } from '../accounts/access';
import { ApiError } from '../platform/api-error';
import { readUpload } from '../platform/http/read-upload';
import { defineRoute } from '../platform/http/route';
import { RENDITIONS } from './photo-paths';
import { sendPhoto } from './send-photo';
import { storePhoto } from './store-photo';

const uploadQuerySchema = object({ kind: createChoiceField(MEDIA_KINDS).required() });

export const mediaRoutes = [
  defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP photo; kind "lesson" requires the admin role',
    access: requireUser,
    query: uploadQuerySchema,
    multipart: true,
    async handle(context, { actor, query: { kind }, request }) {
      if (kind === 'lesson' && actor.role !== 'admin')
        throw new ApiError('forbidden', 'The admin role is required for kind "lesson"');
      const { content } = await readUpload(request, 'photoBytes');
      return { url: await storePhoto(context, { kind, uploaderId: actor.id, content }) };
    },
  }),
  ...RENDITIONS.map((rendition) =>
    defineRoute({
      method: 'GET',
      path: `/media/:id/${rendition}.webp`,
      summary: `Read a photo's ${rendition} rendition; a licence or chat photo requires the bearer token`,
      access: allowGuestOrUser,
      rateLimited: false,
      handle: (context, { actor, params, reply }) =>
        sendPhoto(context, { mediaId: params.id, rendition, viewer: actor }, reply),
    }),
  ),
];
