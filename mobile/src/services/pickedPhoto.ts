export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  mimeType?: string;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export const JPEG_QUALITY = 0.85;

/** A PNG or WebP may be a cut-out, whose transparent background would turn black in a JPEG. */
export function getUploadFormat({ mimeType }: PickedPhoto): 'png' | 'jpeg' {
  return mimeType === 'image/png' || mimeType === 'image/webp' ? 'png' : 'jpeg';
}
