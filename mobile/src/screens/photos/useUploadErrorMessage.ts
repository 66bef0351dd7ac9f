import { useErrorMessage } from '../../i18n';
import { usePhotosText } from '../../i18n/photos';
import type { PhotoUpload } from './usePhotoUpload';

/** Describes the first failed upload, if there is one. */
export function useUploadErrorMessage(uploads: PhotoUpload[]): string | undefined {
  const t = usePhotosText();
  const getErrorMessage = useErrorMessage();
  const error = uploads.find((upload) => upload.error)?.error;
  return error && t('uploadFailed', { reason: getErrorMessage(error) });
}
