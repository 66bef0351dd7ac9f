import { storePhoto } from '@nahar/server/media/store-photo';
import type { ServerContext } from '@nahar/server/platform/context';
import type { MediaKind } from '@nahar/shared/media/photo-url';
import sharp from 'sharp';

/** Rasterizes `svg` at its own width and height, stores it as a photo and returns the URL. */
export async function storeSvgPhoto(context: ServerContext, kind: MediaKind, svg: string): Promise<string> {
  const content = await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer();
  return storePhoto(context, { kind, uploaderId: null, content });
}
