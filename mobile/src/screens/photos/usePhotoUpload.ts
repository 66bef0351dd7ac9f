import type { MediaKind } from '@nahar/shared/media/photo-url';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { toApiError, type ApiError } from '../../api/apiError';
import { uploadPhoto } from '../../api/uploadPhoto';
import type { PickedPhoto } from '../../services/pickedPhoto';

export interface PhotoUpload extends PickedPhoto {
  id: string;
  /** From 0 to 1. */
  progress: number;
  error?: ApiError;
}

interface PhotoUploadOptions {
  kind: MediaKind;
  onUploaded: (url: string) => void;
}

/**
 * Uploads photos one at a time, in the order in which they were added.
 * A photo leaves `uploads` when it succeeds; a failed one stays there until it is retried or removed.
 */
export function usePhotoUpload({ kind, onUploaded }: PhotoUploadOptions) {
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  const queueRef = useRef(Promise.resolve());
  const onUploadedRef = useRef(onUploaded);

  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });
  useEffect(() => () => abortControllers.forEach((controller) => controller.abort()), [abortControllers]);

  function updateUpload(id: string, changes: Partial<PhotoUpload>) {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload(id: string) {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function runUpload(upload: PhotoUpload, signal: AbortSignal) {
    if (signal.aborted) return;
    try {
      const onProgress = (progress: number) => updateUpload(upload.id, { progress });
      const url = await uploadPhoto(upload, { kind, signal, onProgress });
      removeUpload(upload.id);
      onUploadedRef.current(url);
    } catch (error) {
      updateUpload(upload.id, { error: toApiError(error) });
    }
  }

  function enqueueUpload(upload: PhotoUpload) {
    const controller = new AbortController();
    abortControllers.set(upload.id, controller);
    queueRef.current = queueRef.current.then(() => runUpload(upload, controller.signal));
  }

  function addPhotos(photos: PickedPhoto[]) {
    const newUploads = photos.map(({ uri, mimeType }) => ({ id: nanoid(), uri, mimeType, progress: 0 }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(enqueueUpload);
  }

  function retryUpload(id: string) {
    const failedUpload = uploads.find((upload) => upload.id === id && upload.error);
    if (!failedUpload) return;
    updateUpload(id, { progress: 0, error: undefined });
    enqueueUpload(failedUpload);
  }

  return { uploads, addPhotos, retryUpload, removeUpload };
}
