import { File } from 'expo-file-system';
import { setServerUrl } from '../src/config/serverUrl';
import { storeImage } from '../src/services/imageStorage.service';

setServerUrl('https://nahar.test');

afterEach(() => jest.restoreAllMocks());

test('a stored image is returned without the network', async () => {
  const uri = await storeImage('/api/diagrams/sun-hours.webp');
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Network request failed'));

  expect(await storeImage('/api/diagrams/sun-hours.webp')).toBe(uri);
});

test('uploads with the same file name are stored separately', async () => {
  expect(await storeImage('/api/media/1/full.webp')).not.toBe(await storeImage('/api/media/2/full.webp'));
});

test('an interrupted download is replaced by the next attempt', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });
  await expect(storeImage('/api/diagrams/payback.webp')).rejects.toThrow('Connection reset');

  const uri = await storeImage('/api/diagrams/payback.webp');

  // The library's mock writes the requested URL as the file's content.
  expect(await new File(uri).text()).toContain('https://nahar.test/api/diagrams/payback.webp');
});
