import { storeImage } from '../../../services/imageStorage.service';

const localUris = new Map<string, Promise<string>>();

/** Stores an image for offline reading and returns its local URI. Callers share one download; a failure is retried. */
export function loadLessonImage(url: string): Promise<string> {
  let localUri = localUris.get(url);
  if (!localUri) {
    localUri = storeImage(url);
    localUris.set(url, localUri);
    localUri.catch(() => localUris.delete(url));
  }
  return localUri;
}
