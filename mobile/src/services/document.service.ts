import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './localFile';

export interface PickedDocument extends LocalFile {
  size: number;
}

/** Returns null when the user cancels. No type filter is set, because Android labels CSV files inconsistently. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  if (!assets?.[0]) return null;
  const { uri, name, mimeType, size = 0 } = assets[0];
  return { uri, name, size, mimeType: mimeType || 'application/octet-stream' };
}
