import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './share.service';

/** Opens the browser's share sheet, or copies the link where there is none. */
export async function shareLink(title: string, path: string): Promise<ShareOutcome> {
  const url = location.origin + path;
  if (!navigator.share) {
    if (!(await setStringAsync(url))) throw new Error('The clipboard write was rejected.');
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: unknown) => {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
  return 'presented';
}
