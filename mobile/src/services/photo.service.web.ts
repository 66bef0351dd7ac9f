import { PHOTO_EDGE_PIXELS } from '@nahar/shared/media/photo-size';
import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './localFile';
import {
  getUploadFormat,
  JPEG_QUALITY,
  type PhotoPickResult,
  type PhotoSource,
  type PickedPhoto,
} from './pickedPhoto';

/** A phone browser's file chooser offers the camera by itself. */
export const PHOTO_SOURCES: readonly PhotoSource[] = ['library'];

export async function pickPhotos(_source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1, base64: false });
  return assets?.length ? { status: 'picked', photos: assets } : { status: 'cancelled' };
}

/** Uses the canvas directly: expo-image-manipulator resamples in JavaScript here, which freezes the page. */
export async function shrinkPhoto(photo: PickedPhoto): Promise<LocalFile> {
  const image = new Image();
  image.src = photo.uri;
  await image.decode();

  const scale = Math.min(1, PHOTO_EDGE_PIXELS.full / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  const format = getUploadFormat(photo);
  const mimeType = `image/${format}`;
  return { uri: canvas.toDataURL(mimeType, JPEG_QUALITY), name: `photo.${format}`, mimeType };
}
