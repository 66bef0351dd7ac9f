import { Directory, File, Paths } from 'expo-file-system';
import { resolveServerUrl } from '../config/serverUrl';

/**
 * Returns a local URI for a server image, downloading it when needed. The file is kept in the document
 * directory, because the system and expo-image both evict their caches.
 */
export async function storeImage(url: string): Promise<string> {
  const directory = new Directory(Paths.document, 'lesson-images');
  const fileName = url.replace(/[^\w.]/g, '-');
  const file = new File(directory, fileName);
  if (file.exists) return file.uri;

  // Android leaves a partial file after a failed download, so only a complete one is moved into the directory.
  const download = await File.downloadFileAsync(resolveServerUrl(url), new File(Paths.cache, fileName), {
    idempotent: true,
  });
  directory.create({ idempotent: true });
  await download.move(file);
  return file.uri;
}
