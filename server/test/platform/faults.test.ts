import { expect, test } from 'vitest';
import { terminateConnections } from '../../../dev/database/manage-database';
import { runTransaction } from '../../src/platform/database/transaction';
import { createPhone } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer({ environment: { DATABASE_POOL_SIZE: '1' } });

test('an exhausted pool gives unavailable and does not spend the sign-in code', async () => {
  const phone = createPhone();
  await server.guest.post('/auth/otp', { phone });
  const verifyCode = () =>
    server.guest.request('POST', '/auth/verify', { phone, code: server.getSignInCode(phone) });

  const [verifyResponse, healthResponse] = await runTransaction(server.context, () =>
    Promise.all([verifyCode(), server.guest.request('GET', '/health')]),
  );

  expect(verifyResponse).toMatchObject({ status: 503, code: 'unavailable' });
  expect(healthResponse.status).toBe(503);
  expect((await verifyCode()).status).toBe(200);
});

test('open sockets are asked to refetch after each loss of the database connections', async () => {
  const socket = await (await server.createUser()).connectSocket();
  for (const expectedCount of [1, 2]) {
    await terminateConnections(server.settings.databaseUrl);
    await expect.poll(() => socket.getEvents('sync:required')).toHaveLength(expectedCount);
  }
});
