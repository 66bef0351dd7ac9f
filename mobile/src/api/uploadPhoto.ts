import { INVALID_PHOTO_ERROR } from '@nahar/shared/media/invalid-photo-error';
import type { MediaKind } from '@nahar/shared/media/photo-url';
import { createFileForm } from '../services/fileForm.service';
import { shrinkPhoto } from '../services/photo.service';
import type { PickedPhoto } from '../services/pickedPhoto';
import { createUploadRequest } from './createUploadRequest';
import { httpClient } from './httpClient';

interface UploadOptions {
  kind: MediaKind;
  signal: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Shrinks and uploads a picked photo, and returns its URL. */
export async function uploadPhoto(photo: PickedPhoto, options: UploadOptions): Promise<string> {
  const file = await shrinkPhoto(photo).catch(() => Promise.reject(INVALID_PHOTO_ERROR));
  const { data } = await httpClient.request<{ url: string }>({
    ...createUploadRequest('/media', await createFileForm(file)),
    params: { kind: options.kind },
    signal: options.signal,
    onUploadProgress: ({ progress = 0 }) => options.onProgress(progress),
  });
  return data.url;
}
