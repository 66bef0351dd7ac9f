import { LIMITS } from '@nahar/shared/limits';
import { INVALID_PHOTO_ERROR } from '@nahar/shared/media/invalid-photo-error';
import { PHOTO_EDGE_PIXELS } from '@nahar/shared/media/photo-size';
import type { Sharp } from 'sharp';
import { ApiError, createSizeError } from '../platform/api-error';
import type { Rendition } from './photo-paths';

type RenderedPhoto = Record<Rendition, Buffer>;

/** The first bytes of a JPEG, a PNG and a WebP, in hexadecimal. No other libvips decoder sees an upload. */
const PHOTO_SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;
const WEBP_OPTIONS = { quality: 80, effort: 3 };

let renderQueue: Promise<unknown> = Promise.resolve();

function throwInvalidPhotoError(): never {
  const { code, message, details } = INVALID_PHOTO_ERROR;
  throw new ApiError(code, message, details);
}

function resizeImage(image: Sharp, rendition: Rendition): Sharp {
  const edge = PHOTO_EDGE_PIXELS[rendition];
  return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

async function createRenditions(content: Buffer): Promise<RenderedPhoto> {
  // libvips is loaded on first use and keeps no cache, so an idle server does not hold its memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  // Phone cameras write JPEGs that decode with warnings, so only errors and truncation are rejected.
  const source = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await source.metadata().catch(throwInvalidPhotoError);
  if (width * height > LIMITS.photoPixels) throw createSizeError('photoPixels', LIMITS.photoPixels);

  const { data: pixels, info } = await resizeImage(source, 'full')
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhotoError);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encodeRendition = (rendition: Rendition) =>
    resizeImage(sharp(pixels, { raw }), rendition).webp(WEBP_OPTIONS).toBuffer();
  const [card, full] = await Promise.all([encodeRendition('card'), encodeRendition('full')]);
  return { card, full };
}

/**
 * Converts an upload to upright WebP renditions without metadata.
 * Photos are decoded one at a time, because a 50-megapixel one can take hundreds of megabytes.
 */
export async function renderPhoto(content: Buffer): Promise<RenderedPhoto> {
  if (!PHOTO_SIGNATURE.test(content.toString('hex', 0, SIGNATURE_BYTE_COUNT))) throwInvalidPhotoError();
  const renditions = renderQueue.then(() => createRenditions(content));
  renderQueue = Promise.allSettled([renditions]).then(() => undefined);
  return renditions;
}
