import { LIMITS } from '@nahar/shared/limits';
import { getCardPhotoUrl } from '@nahar/shared/media/photo-url';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createFileForm } from '../support/api-client';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const user = await server.createUser();

function createImage(width, height, background = 'steelblue') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function sendPhoto(content, kind = 'product', sender = user) {
  return sender.request('POST', `/media?kind=${kind}`, createFileForm(content));
}

async function uploadAndDownload(content) {
  const { body } = await sendPhoto(content);
  return sharp(await server.guest.get(body.url));
}

/** A portrait photo as a phone stores it: sideways pixels whose left edge, the scene's top, is white. */
function createPhonePhoto() {
  return createImage(200, 300, 'black')
    .extend({ left: 200, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

describe('renditions', () => {
  test('a portrait phone photo is stored upright', async () => {
    const photo = await uploadAndDownload(await createPhonePhoto());
    const { data: pixels, info } = await photo.raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 300, height: 400 });
    expect(pixels.at(0)).toBeGreaterThan(240);
    expect(pixels.at(-1)).toBeLessThan(15);
  });

  test('location data and all other metadata are removed', async () => {
    const original = await createPhonePhoto();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    const { exif, xmp, icc, orientation } = await (await uploadAndDownload(original)).metadata();
    expect([exif, xmp, icc, orientation]).toEqual([undefined, undefined, undefined, undefined]);
  });

  test('a large photo is stored as WebP in card and full sizes', async () => {
    const { body } = await sendPhoto(await createImage(2400, 1800).jpeg().toBuffer());
    const getMetadata = async (url) => sharp(await server.guest.get(url)).metadata();
    expect(await getMetadata(body.url)).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
    expect(await getMetadata(getCardPhotoUrl(body.url))).toMatchObject({
      format: 'webp',
      width: 480,
      height: 360,
    });
  });

  test.each(['png', 'webp'] as const)('a %s keeps its transparency', async (format) => {
    const photo = await uploadAndDownload(await createImage(8, 8, 'transparent').toFormat(format).toBuffer());
    expect((await photo.stats()).isOpaque).toBe(false);
  });

  test.each([
    ['cmyk', 'jpeg'],
    ['b-w', 'jpeg'],
    ['rgb16', 'png'],
    ['grey16', 'png'],
  ] as const)('a %s %s keeps its tone', async (colourspace, format) => {
    const original = await createImage(8, 8, '#808080')
      .toColourspace(colourspace)
      .toFormat(format)
      .toBuffer();
    const [red] = await (await uploadAndDownload(original)).raw().toBuffer();
    expect(Math.abs(red - 0x80)).toBeLessThan(16);
  });

  test('a public photo is served with immutable caching', async () => {
    const { body } = await sendPhoto(await createPhonePhoto());
    const { headers } = await server.guest.request('GET', body.url);
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', async () => ''],
    ['text', async () => 'not a photo'],
    ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['a GIF', () => createImage(8, 8).gif().toBuffer()],
    ['a truncated JPEG', async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1500)],
  ])('%s is rejected as not a photo', async (_, createContent) => {
    expect((await sendPhoto(await createContent())).body.error).toMatchObject({
      code: 'invalid_input',
      details: { fields: { file: 'invalid' }, reason: 'not_photo' },
    });
  });

  test('the size limit is inclusive', async () => {
    const photo = await createImage(8, 8).jpeg().toBuffer();
    expect((await sendPhoto(Buffer.concat([photo], LIMITS.photoBytes))).status).toBe(200);
    const { body } = await sendPhoto(Buffer.concat([photo], LIMITS.photoBytes + 1));
    expect(body.error).toMatchObject({ code: 'too_large', details: { limit: 'photoBytes' } });
  });

  test('the pixel limit is inclusive', async () => {
    const createJpeg = (height) => createImage(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
    expect((await sendPhoto(await createJpeg(5000))).status).toBe(200);
    const { body } = await sendPhoto(await createJpeg(5001));
    expect(body.error).toMatchObject({ code: 'too_large', details: { limit: 'photoPixels' } });
  });

  test('only an admin uploads a lesson photo', async () => {
    const photo = await createPhonePhoto();
    expect((await sendPhoto(photo, 'lesson')).code).toBe('forbidden');
    expect((await sendPhoto(photo, 'lesson', await server.createAdmin())).status).toBe(200);
  });

  test('an unknown kind is invalid_input', async () => {
    expect((await sendPhoto(await createPhonePhoto(), 'avatar')).code).toBe('invalid_input');
  });
});
