export const MEDIA_KINDS = ['product', 'logo', 'cover', 'lesson', 'licence', 'chat'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const PHOTO_URL_PATTERN = /^\/api\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/full\.webp$/;

export function getPhotoUrl(mediaId: string): string {
  return `/api/media/${mediaId}/full.webp`;
}

export function getMediaId(photoUrl: string): string | undefined {
  return PHOTO_URL_PATTERN.exec(photoUrl)?.[1];
}

/** Returns the URL of the small rendition, for cards and thumbnails. */
export function getCardPhotoUrl(photoUrl: string): string {
  return photoUrl.replace(/full\.webp$/, 'card.webp');
}

/** A private photo is served only with a bearer token. */
export function isPrivateKind(kind: MediaKind): boolean {
  return kind === 'licence' || kind === 'chat';
}
