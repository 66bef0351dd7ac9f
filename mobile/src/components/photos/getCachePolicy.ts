import type { ImageSource } from 'expo-image';

/** A source with headers is a private photo, which must not stay on the disk after the sign-in ends. */
export function getCachePolicy(source: ImageSource | undefined): 'memory' | 'disk' {
  return source?.headers ? 'memory' : 'disk';
}
