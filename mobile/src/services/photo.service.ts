import { PHOTO_EDGE_PIXELS } from '@nahar/shared/media/photo-size';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerResponse } from 'react-native-image-picker';
import type { LocalFile } from './localFile';
import {
  getUploadFormat,
  JPEG_QUALITY,
  type PhotoPickResult,
  type PhotoSource,
  type PickedPhoto,
} from './pickedPhoto';

export const PHOTO_SOURCES: readonly PhotoSource[] = ['camera', 'library'];

async function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResponse> {
  try {
    // Expo Go lacks this native module, so it is loaded on first use and the rest of the app opens there.
    const { launchCamera, launchImageLibrary } = await import('react-native-image-picker');
    return source === 'camera'
      ? await launchCamera({ mediaType: 'photo' })
      : await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
  } catch {
    return { errorCode: 'others' };
  }
}

/** Some pickers ignore `maxCount`, so the result may hold more photos. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  const { errorCode, assets = [] } = await launchPicker(source, maxCount);
  if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  const photos = assets.flatMap(({ uri, type }) => (uri ? [{ uri, mimeType: type }] : []));
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
}

/** Scales a photo down to the size that the server keeps, and converts formats such as HEIC. */
export async function shrinkPhoto(photo: PickedPhoto): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    // The picker's own dimensions can ignore the EXIF orientation, so the decoded image is measured.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    const edge = PHOTO_EDGE_PIXELS.full;
    if (Math.max(width, height) > edge) context.resize(width >= height ? { width: edge } : { height: edge });

    const format = getUploadFormat(photo);
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri, name: `photo.${format}`, mimeType: `image/${format}` };
  } finally {
    context.release();
  }
}
