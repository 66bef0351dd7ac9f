import { expect, test } from 'vitest';
import { createStoreChat, listMessages, sendMessage } from '../support/chat';
import { uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

async function sendPhoto(user, conversation) {
  const { photoUrl } = await sendMessage(user, conversation, { photoUrl: await uploadPhoto(user, 'chat') });
  return photoUrl;
}

test("the data export holds the buyer's conversations", async () => {
  const { conversation, store, owner, buyer } = await createStoreChat(server);
  const messages = [await sendMessage(buyer, conversation), await sendMessage(owner, conversation)];
  expect((await buyer.get('/me/export')).conversations).toMatchObject([{ storeName: store.name, messages }]);
});

test('deleting a buyer deletes their conversations and messages', async () => {
  const { conversation, store, owner, buyer } = await createStoreChat(server);
  await sendMessage(buyer, conversation);
  await sendMessage(buyer, await buyer.post('/conversations', { type: 'official' }));
  await buyer.delete('/me');
  expect((await owner.get(`/stores/${store.id}/conversations`)).items).toEqual([]);
  expect(
    await server.database.selectFrom('messages').select('id').where('senderId', '=', buyer.id).execute(),
  ).toEqual([]);
});

test('deleting a buyer deletes the photos that either side sent', async () => {
  const { conversation, owner, buyer } = await createStoreChat(server);
  await sendPhoto(buyer, conversation);
  await sendPhoto(owner, conversation);
  await buyer.delete('/me');
  expect(
    await server.database
      .selectFrom('media')
      .select('id')
      .where('kind', '=', 'chat')
      .where('uploaderId', 'in', [buyer.id, owner.id])
      .execute(),
  ).toEqual([]);
});

test('deleting a staff member keeps what they sent for the store', async () => {
  const { conversation, store, buyer } = await createStoreChat(server);
  const staff = await server.createStaff(store, ['chat']);
  const photoUrl = await sendPhoto(staff, conversation);
  await staff.delete('/me');
  expect(await listMessages(buyer, conversation)).toMatchObject([{ photoUrl }]);
  expect((await buyer.request('GET', photoUrl)).status).toBe(200);
});
