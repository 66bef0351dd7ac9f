import { Share } from 'react-native';
import { resolveServerUrl } from '../config/serverUrl';

export type ShareOutcome = 'presented' | 'copied';

/** Opens the system share sheet. Android ignores the `url` field, so the link is part of the message. */
export async function shareLink(title: string, path: string): Promise<ShareOutcome> {
  await Share.share({ title, message: `${title}\n${resolveServerUrl(path)}` });
  return 'presented';
}
