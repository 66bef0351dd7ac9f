import { Platform } from 'react-native';
import { startTokenSession } from '../src/api/accessToken';
import { setServerUrl } from '../src/config/serverUrl';
import { downloadFile } from '../src/services/download.service';

const mockFetch = jest.fn();
const mockBlobUtil = {
  config: () => ({ fetch: mockFetch }),
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  MediaCollection: { copyToMediaStore: jest.fn() },
};
jest.mock('react-native-blob-util', () => ({ __esModule: true, default: mockBlobUtil }));

const openFile =
  Platform.OS === 'ios' ? mockBlobUtil.ios.openDocument : mockBlobUtil.android.actionViewIntent;

function respondWithStatus(status) {
  mockFetch.mockResolvedValue({ info: () => ({ status, headers: { 'Content-Type': 'application/pdf' } }) });
}

function downloadSlip() {
  return downloadFile('/api/slip', 'slip.pdf');
}

beforeEach(async () => {
  jest.clearAllMocks();
  setServerUrl('https://nahar.test');
  await startTokenSession({ accessToken: 'access', refreshToken: 'refresh' });
  respondWithStatus(200);
});

test('the request carries the bearer token', async () => {
  await downloadSlip();
  expect(mockFetch).toHaveBeenCalledWith('GET', 'https://nahar.test/api/slip', {
    Authorization: 'Bearer access',
  });
});

test("the file opens in the platform's viewer", async () => {
  await downloadSlip();
  expect(openFile.mock.calls[0][0]).toBe('/cache/slip.pdf');
});

test('an error response is deleted and rejects with its code', async () => {
  respondWithStatus(403);
  await expect(downloadSlip()).rejects.toMatchObject({ code: 'forbidden' });
  expect(mockBlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/slip.pdf');
  expect(openFile).not.toHaveBeenCalled();
});

test('a dropped connection rejects as a network error', async () => {
  mockFetch.mockRejectedValue(new Error('Connection reset'));
  await expect(downloadSlip()).rejects.toMatchObject({ code: 'network' });
});

if (Platform.OS === 'android') {
  test('from Android 10 the file is saved to Downloads, even when no app opens it', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    openFile.mockRejectedValueOnce(new Error('ENOAPP'));
    await downloadSlip();
    expect(mockBlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      { name: 'slip.pdf', parentFolder: '', mimeType: 'application/pdf' },
      'Download',
      '/cache/slip.pdf',
    );
  });

  test('before Android 10 a file that no app opens is a failure', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
    openFile.mockRejectedValueOnce(new Error('ENOAPP'));
    await expect(downloadSlip()).rejects.toThrow('ENOAPP');
  });
}
