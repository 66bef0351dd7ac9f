import { string } from '../validation/yup';
import { PHOTO_URL_PATTERN } from './photo-url';

/** A URL returned by `POST /media`. The server also checks its kind and its uploader. */
export const photoUrlField = string().matches(PHOTO_URL_PATTERN);
