export const RENDITIONS = ['card', 'full'] as const;
export type Rendition = (typeof RENDITIONS)[number];

/** Media ids are random, so their first two digits spread photos evenly over 256 directories. */
export function getPhotoDirectory(mediaId: string): string {
  return `media/${mediaId.slice(0, 2)}/${mediaId}`;
}

export function getPhotoPath(mediaId: string, rendition: Rendition): string {
  return `${getPhotoDirectory(mediaId)}/${rendition}.webp`;
}
