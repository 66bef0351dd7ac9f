import type { ApiErrorBody } from '../api/errors';
import { encodeIssue } from '../validation/issues';

/** The error for a file that the server, or the device before uploading it, cannot decode. */
export const INVALID_PHOTO_ERROR = {
  code: 'invalid_input',
  message: 'Field file is not a complete JPEG, PNG or WebP image',
  details: { fields: { file: encodeIssue('invalid') }, reason: 'not_photo' },
} satisfies ApiErrorBody;
