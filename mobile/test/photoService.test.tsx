import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { uploadPhoto } from '../src/api/uploadPhoto';
import { Button } from '../src/components';
import { LanguageProvider } from '../src/i18n';
import { usePhotoPicker } from '../src/screens/photos/usePhotoPicker';
import { pickPhotos, shrinkPhoto } from '../src/services/photo.service';
import { ThemeProvider } from '../src/theme';
import { mockHttp } from './support/mockHttp';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const HEIC_PHOTO = { uri: 'file:///photo.heic', mimeType: 'image/heic' };
const UPLOAD_OPTIONS = { kind: 'product', signal: new AbortController().signal, onProgress: jest.fn() };

function mockDecodedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/small.${format}` });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function PickerButton() {
  const { openPicker, pickerDialog } = usePhotoPicker({ maxCount: 1, onPicked: jest.fn() });
  return (
    <>
      <Button label="Open picker" onPress={openPicker} />
      {pickerDialog}
    </>
  );
}

describe('picking', () => {
  test('the library is opened with the selection limit', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: HEIC_PHOTO.uri, type: HEIC_PHOTO.mimeType }] });
    expect(await pickPhotos('library', 5)).toEqual({ status: 'picked', photos: [HEIC_PHOTO] });
    expect(launchImageLibrary).toHaveBeenLastCalledWith({ mediaType: 'photo', selectionLimit: 5 });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('the camera response %j is %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);
    expect(await pickPhotos('camera', 1)).toEqual({ status });
  });

  test('a missing native module is unavailable', async () => {
    launchCamera.mockRejectedValue(new TypeError("Cannot read property 'launchCamera' of null"));
    expect(await pickPhotos('camera', 1)).toEqual({ status: 'unavailable' });
  });

  test('denied access is explained with a way to Settings', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    render(
      <LanguageProvider language="en">
        <ThemeProvider colorScheme="dark">
          <PickerButton />
        </ThemeProvider>
      </LanguageProvider>,
    );
    fireEvent.press(screen.getByText('Open picker'));
    fireEvent.press(screen.getByText('Choose from your photos'));
    await screen.findByText(/not allowed to use your camera or photos/);
    fireEvent.press(screen.getByText('Open Settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('shrinking', () => {
  test.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [1600, 1200, []],
  ])('a %i by %i photo gets the resize calls %j', async (width, height, expectedCalls) => {
    const context = mockDecodedImage(width, height);
    await shrinkPhoto(HEIC_PHOTO);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
  ])('%s is saved as %s', async (mimeType, format) => {
    mockDecodedImage(800, 600);
    expect(await shrinkPhoto({ ...HEIC_PHOTO, mimeType })).toMatchObject({
      uri: `file:///cache/small.${format}`,
      mimeType: `image/${format}`,
    });
  });
});

describe('uploading', () => {
  test('the shrunk file is sent by its URI', async () => {
    mockDecodedImage(4032, 3024);
    mockHttp(() => [200, { url: '/api/media/id/full.webp' }]);
    const appendPart = jest.spyOn(FormData.prototype, 'append');
    expect(await uploadPhoto(HEIC_PHOTO, UPLOAD_OPTIONS)).toBe('/api/media/id/full.webp');
    expect(appendPart).toHaveBeenCalledWith('file', {
      uri: 'file:///cache/small.jpeg',
      name: 'upload',
      type: 'image/jpeg',
    });
  });

  test('a file that the device cannot decode is rejected as not a photo', async () => {
    mockDecodedImage(0, 0).renderAsync.mockRejectedValue(new Error('Could not decode the image'));
    await expect(uploadPhoto(HEIC_PHOTO, UPLOAD_OPTIONS)).rejects.toMatchObject({
      details: { reason: 'not_photo' },
    });
  });
});
