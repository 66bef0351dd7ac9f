import { toApiError } from '../api/apiError';
import { httpClient } from '../api/httpClient';
import { DOWNLOAD_TIMEOUT_MS } from '../config/timeouts';

/** Safari reads the object URL asynchronously after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads `serverPath` (from the server's root) with the bearer token. Rejects with an `ApiError`. */
export async function downloadFile(serverPath: string, fileName: string): Promise<void> {
  const { data: blob } = await httpClient
    .get<Blob>(serverPath.replace(/^\/api/, ''), { responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS })
    .catch((error: unknown) => Promise.reject(toApiError(error)));

  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
