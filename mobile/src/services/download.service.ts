import { Platform } from 'react-native';
import { getAuthHeaders } from '../api/accessToken';
import { getCodeForStatus, type ApiError } from '../api/apiError';
import { resolveServerUrl } from '../config/serverUrl';
import { DOWNLOAD_TIMEOUT_MS } from '../config/timeouts';

/** From Android 10, an app can write to the shared Downloads collection without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/** The module is not part of Expo Go, so it loads on first use. */
async function loadBlobUtil() {
  return (await import('react-native-blob-util')).default;
}

function getMimeType(headers: Record<string, string>): string {
  const contentType = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];
  return contentType?.split(';')[0] ?? 'application/octet-stream';
}

async function fetchToCache(serverPath: string, fileName: string) {
  const blobUtil = await loadBlobUtil();
  const filePath = `${blobUtil.fs.dirs.CacheDir}/${fileName}`;
  const response = await blobUtil
    .config({ path: filePath, timeout: DOWNLOAD_TIMEOUT_MS })
    .fetch('GET', resolveServerUrl(serverPath), await getAuthHeaders())
    .catch((error: unknown) =>
      Promise.reject({ code: 'network', message: String(error) } satisfies ApiError),
    );

  const { status, headers } = response.info();
  if (status !== 200) {
    await blobUtil.fs.unlink(filePath);
    throw {
      code: getCodeForStatus(status),
      message: `GET ${serverPath} returned ${status}`,
    } satisfies ApiError;
  }
  return { filePath, mimeType: getMimeType(headers) };
}

async function saveAndOpenOnAndroid(filePath: string, fileName: string, mimeType: string): Promise<void> {
  const { MediaCollection, android } = await loadBlobUtil();
  const hasScopedStorage = Number(Platform.Version) >= SCOPED_STORAGE_API_LEVEL;
  if (hasScopedStorage) {
    await MediaCollection.copyToMediaStore(
      { name: fileName, parentFolder: '', mimeType },
      'Download',
      filePath,
    );
  }
  try {
    await android.actionViewIntent(filePath, mimeType);
  } catch (error) {
    // No installed app opens this type. The copy in Downloads still completes the download.
    if (!hasScopedStorage) throw error;
  }
}

/**
 * Downloads `serverPath` (from the server's root) with the bearer token and opens it in the system viewer,
 * which offers saving, sharing and printing. Rejects with an `ApiError` when the request fails.
 */
export async function downloadFile(serverPath: string, fileName: string): Promise<void> {
  const { filePath, mimeType } = await fetchToCache(serverPath, fileName);
  if (Platform.OS === 'android') return saveAndOpenOnAndroid(filePath, fileName, mimeType);
  await (await loadBlobUtil()).ios.openDocument(filePath);
}
