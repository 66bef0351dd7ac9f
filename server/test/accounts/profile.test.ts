import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { deleteExpiredCredentialsJob } from '../../src/accounts/delete-expired-credentials';
import { createPhone, TEST_ADDRESS } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

describe('the profile', () => {
  test('stores a trimmed name and a governorate', async () => {
    const user = await server.createUser();
    await user.patch('/me', { name: '  سارة  ', governorate: 'najaf' });
    expect(await user.get('/me')).toMatchObject({ name: 'سارة', governorate: 'najaf' });
  });

  test('ignores fields that the user may not set', async () => {
    const user = await server.createUser();
    expect(await user.patch('/me', { role: 'admin', phone: createPhone() })).toMatchObject({
      role: 'buyer',
      phone: user.phone,
    });
  });

  test.each([
    [{ name: ' \u200f ' }, { name: 'required' }],
    [{ governorate: 'halabja' }, { governorate: 'invalid' }],
  ])('rejects %j and names the field', async (changes, expectedFields) => {
    const user = await server.createUser();
    expect((await user.request('PATCH', '/me', changes)).body.error.details.fields).toEqual(expectedFields);
  });
});

describe('addresses', () => {
  test('saving the same address twice stores it once', async () => {
    const user = await server.createUser();
    await Promise.all([user.post('/me/addresses', TEST_ADDRESS), user.post('/me/addresses', TEST_ADDRESS)]);
    expect((await user.get('/me/addresses')).items).toMatchObject([TEST_ADDRESS]);
  });

  test.each([
    [200, 200],
    [201, 400],
  ])('details of %i characters answer %i', async (length, expectedStatus) => {
    const user = await server.createUser();
    expect(
      (await user.request('POST', '/me/addresses', { ...TEST_ADDRESS, details: 'د'.repeat(length) })).status,
    ).toBe(expectedStatus);
  });

  test('the twenty-first address is rejected', async () => {
    const user = await server.createUser();
    for (let index = 0; index < 20; index++)
      await user.post('/me/addresses', { ...TEST_ADDRESS, details: `دار ${index}` });
    expect((await user.request('POST', '/me/addresses', TEST_ADDRESS)).body.error.details).toEqual({
      limit: 'savedAddressCount',
      max: 20,
    });
  });

  test.each(['PATCH', 'DELETE'])("%s of another user's address changes nothing", async (method) => {
    const [owner, unrelatedUser] = [await server.createUser(), await server.createUser()];
    const address = await owner.post('/me/addresses', TEST_ADDRESS);
    expect(
      (await unrelatedUser.request(method, `/me/addresses/${address.id}`, { ...TEST_ADDRESS, city: 'الفاو' }))
        .code,
    ).toBe('not_found');
    expect((await owner.get('/me/addresses')).items).toEqual([address]);
  });
});

test('the clean-up job deletes expired sessions and codes and keeps current ones', async () => {
  await server.guest.post('/auth/otp', { phone: createPhone() });
  await sql`update sign_in_codes set created_at = now() - interval '25 hours'`.execute(server.database);
  await sql`update refresh_tokens set created_at = now() - interval '61 days'`.execute(server.database);
  const currentUser = await server.createUser();

  await deleteExpiredCredentialsJob.run(server.context);

  expect(await server.database.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  expect(await server.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: currentUser.id },
  ]);
});
