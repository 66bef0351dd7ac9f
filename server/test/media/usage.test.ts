import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { getCardPhotoUrl, getMediaId, getPhotoUrl } from '@nahar/shared/media/photo-url';
import { describe, expect, test } from 'vitest';
import { sendMessage } from '../../src/chat/send-message';
import { deleteUnusedPhotosJob } from '../../src/media/delete-unused-photos';
import { getPhotoDirectory } from '../../src/media/photo-paths';
import { uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

async function getStatus(client, url) {
  return (await client.request('GET', url)).status;
}

function isOnDisk(url) {
  return existsSync(path.join(server.settings.filesDirectory, getPhotoDirectory(getMediaId(url))));
}

async function createLicensedStore() {
  const owner = await server.createUser();
  return server.createStore({ owner, licencePhotoUrl: await uploadPhoto(owner, 'licence') });
}

async function createConversation() {
  const [store, buyer] = [await server.createStore(), await server.createUser()];
  const { id } = await buyer.post('/conversations', { type: 'store', storeId: store.id });
  async function sendPhoto(sender) {
    const photoUrl = await uploadPhoto(sender, 'chat');
    await sendMessage(server.context, sender, {
      conversationId: id,
      clientId: randomUUID(),
      text: '',
      photoUrl,
    });
    return photoUrl;
  }
  return { store, buyer, sendPhoto };
}

function runCleanup() {
  return deleteUnusedPhotosJob.run(server.context, {}, { isLast: false });
}

async function expireAndCleanUp() {
  await server.database.updateTable('media').set({ usedAt: '2020-01-01' }).execute();
  await runCleanup();
}

describe('private photos', () => {
  test('a licence is served to its owner and to admins, uncached', async () => {
    const { owner, licencePhotoUrl } = await createLicensedStore();
    for (const viewer of [owner, await server.createAdmin()]) {
      const { status, headers } = await viewer.request('GET', licencePhotoUrl);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    }
  });

  test('both renditions of a licence are rejected to staff and guests', async () => {
    const store = await createLicensedStore();
    const staff = await server.createStaff(store, ['products', 'orders', 'chat', 'reports']);
    for (const url of [store.licencePhotoUrl, getCardPhotoUrl(store.licencePhotoUrl)])
      expect([await getStatus(staff, url), await getStatus(server.guest, url)]).toEqual([404, 401]);
  });

  test('a licence follows the store to its new owner', async () => {
    const { id, owner, licencePhotoUrl } = await createLicensedStore();
    const newOwner = await server.createUser();
    await server.database.updateTable('stores').set({ ownerId: newOwner.id }).where('id', '=', id).execute();
    expect([await getStatus(newOwner, licencePhotoUrl), await getStatus(owner, licencePhotoUrl)]).toEqual([
      200, 404,
    ]);
  });

  test("a chat photo is served to the conversation's members only", async () => {
    const { store, buyer, sendPhoto } = await createConversation();
    const url = await sendPhoto(buyer);
    const viewers = [
      buyer,
      store.owner,
      await server.createStaff(store, ['orders']),
      await server.createAdmin(),
    ];
    expect(await Promise.all(viewers.map((viewer) => getStatus(viewer, url)))).toEqual([200, 200, 404, 404]);
  });
});

describe('attaching', () => {
  test.each([
    ["another user's upload", async () => uploadPhoto(await server.createUser(), 'product')],
    ['a photo of another kind', (owner) => uploadPhoto(owner, 'licence')],
    ['a photo that does not exist', async () => getPhotoUrl(randomUUID())],
  ])('a product rejects %s', async (_, createUrl) => {
    const store = await server.createStore();
    const photos = [await createUrl(store.owner)];
    await expect(server.createProduct(store, { photos })).rejects.toThrow('"photos":"invalid"');
  });

  test("staff can add a photo beside a colleague's", async () => {
    const store = await server.createStore();
    const staff = await server.createStaff(store, ['products']);
    const product = await server.createProduct(store, {
      photos: [await uploadPhoto(store.owner, 'product')],
    });
    const photos = [await uploadPhoto(staff, 'product'), ...product.photos];
    expect(await staff.patch(`/stores/${store.id}/products/${product.id}`, { photos })).toMatchObject({
      photos,
    });
  });
});

describe('clean-up', () => {
  test('an old upload that nothing refers to leaves the disk', async () => {
    const url = await uploadPhoto(await server.createUser(), 'product');
    expect(isOnDisk(url)).toBe(true);
    await expireAndCleanUp();
    await expect.poll(() => isOnDisk(url)).toBe(false);
  });

  test('a recent upload stays', async () => {
    const url = await uploadPhoto(await server.createUser(), 'product');
    await runCleanup();
    expect(await getStatus(server.guest, url)).toBe(200);
  });

  test('the photos of a store, a product, a lesson and a message stay', async () => {
    const owner = await server.createAdmin();
    const kinds = ['licence', 'logo', 'cover', 'product', 'lesson'];
    const urls = await Promise.all(kinds.map((kind) => uploadPhoto(owner, kind)));
    const [licencePhotoUrl, logoUrl, coverUrl, productUrl, lessonUrl] = urls;
    const store = await server.createStore({ owner, licencePhotoUrl, logoUrl, coverUrl });
    await server.createProduct(store, { photos: [productUrl], active: false });
    await server.database
      .updateTable('lessons')
      .set({ imageUrls: [lessonUrl] })
      .execute();
    const { buyer, sendPhoto } = await createConversation();
    const chatUrl = await sendPhoto(buyer);

    await expireAndCleanUp();

    for (const url of urls) expect(await getStatus(owner, url)).toBe(200);
    expect(await getStatus(buyer, chatUrl)).toBe(200);
  });

  test('a photo that only an order line shows stays', async () => {
    const store = await server.createStore();
    const url = await uploadPhoto(store.owner, 'product');
    const product = await server.createProduct(store, { photos: [url] });
    await server.createOrder({ store, product });
    await store.owner.patch(`/stores/${store.id}/products/${product.id}`, { photos: [] });
    await expireAndCleanUp();
    expect(await getStatus(server.guest, url)).toBe(200);
  });
});

describe('account deletion', () => {
  test("both sides' chat photos and the licence leave the disk", async () => {
    const { store, buyer, sendPhoto } = await createConversation();
    const urls = [await sendPhoto(buyer), await sendPhoto(store.owner), await uploadPhoto(buyer, 'licence')];
    await buyer.delete('/me');
    await expect.poll(() => urls.map(isOnDisk)).toEqual([false, false, false]);
  });

  test('what departing staff uploaded for the store stays', async () => {
    const { store, buyer, sendPhoto } = await createConversation();
    const staff = await server.createStaff(store, ['products', 'chat']);
    const product = await server.createProduct(
      { ...store, owner: staff },
      { photos: [await uploadPhoto(staff, 'product')] },
    );
    const chatUrl = await sendPhoto(staff);
    await staff.delete('/me');
    expect([await getStatus(buyer, product.photos[0]), await getStatus(buyer, chatUrl)]).toEqual([200, 200]);
  });
});
