import { getCardPhotoUrl } from '@nahar/shared/media/photo-url';
import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { resolveServerUrl } from '../../config/serverUrl';

export interface PhotoProps extends Omit<ImageProps, 'source'> {
  /** A path from the server's root. */
  url: string;
  rendition?: 'card' | 'full';
  /** Without a label the photo is decorative. */
  label?: string;
  /** Rendered when the photo fails to load. */
  fallback?: ReactNode;
}

export function Photo({ url, rendition = 'card', label = '', fallback, ...imageProps }: PhotoProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = resolveServerUrl(rendition === 'card' ? getCardPhotoUrl(url) : url);
  if (fallback && failedUri === uri) return fallback;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      onError={() => setFailedUri(uri)}
      {...imageProps}
    />
  );
}
