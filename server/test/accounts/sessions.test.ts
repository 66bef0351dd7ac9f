import { sql } from 'kysely';
import { createSigner } from 'fast-jwt';
import { describe, expect, test } from 'vitest';
import { grantAdmin, revokeAdmin } from '../../src/accounts/admin-role';
import { createApiClient } from '../support/api-client';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const DAY_SECONDS = 86_400;

function refreshTokens({ refreshToken }) {
  return server.guest.request('POST', '/auth/refresh', { refreshToken });
}

function backdateTokens(seconds) {
  const age = sql`make_interval(secs => ${seconds})`;
  return sql`update refresh_tokens set created_at = created_at - ${age}, first_used_at = first_used_at - ${age}`.execute(
    server.database,
  );
}

function decodeClaims(accessToken) {
  return JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url').toString());
}

describe('access tokens', () => {
  test('last 15 minutes', async () => {
    const { iat, exp } = decodeClaims((await server.createUser()).accessToken);
    expect(exp - iat).toBe(900);
  });

  test('are rejected once expired', async () => {
    const claims = decodeClaims((await server.createUser()).accessToken);
    const expiredToken = createSigner({ key: server.settings.tokenSecret })({
      ...claims,
      exp: claims.iat - 1,
    });
    expect((await createApiClient(server.url, expiredToken).request('GET', '/me')).code).toBe(
      'unauthenticated',
    );
  });

  test.each([undefined, 'a.b.c'])('a socket with token %s is rejected', async (token) => {
    await expect(createApiClient(server.url, token).connectSocket()).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  test('carry no role: granting and revoking apply on the next request', async () => {
    const user = await server.createUser();
    await grantAdmin(server.database, user.phone);
    expect((await user.get('/me')).role).toBe('admin');
    await revokeAdmin(server.database, user.phone);
    expect((await user.get('/me')).role).toBe('buyer');
  });
});

describe('refresh tokens', () => {
  test('rotate', async () => {
    const user = await server.createUser();
    const { body } = await refreshTokens(user);
    expect(body.refreshToken).not.toBe(user.refreshToken);
    expect((await createApiClient(server.url, body.accessToken).get('/me')).id).toBe(user.id);
  });

  test('survive a lost response for as long as the successor is unused', async () => {
    const user = await server.createUser();
    const lostResponse = await refreshTokens(user);
    await backdateTokens(DAY_SECONDS);
    expect((await refreshTokens(user)).body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  test.each([
    [50, 200],
    [61, 401],
  ])(
    'reuse %i seconds after the successor was used leaves the session answering %i',
    async (seconds, expectedStatus) => {
      const user = await server.createUser();
      const latest = await refreshTokens((await refreshTokens(user)).body);
      await backdateTokens(seconds);
      expect((await refreshTokens(user)).status).toBe(expectedStatus);
      expect((await refreshTokens(latest.body)).status).toBe(expectedStatus);
    },
  );

  test.each([
    [59, 200],
    [60, 401],
  ])('aged %i days answer %i', async (dayCount, expectedStatus) => {
    const user = await server.createUser();
    await backdateTokens(dayCount * DAY_SECONDS);
    expect((await refreshTokens(user)).status).toBe(expectedStatus);
  });

  test('sent as a cookie are never returned in the body', async () => {
    const { refreshToken } = await server.createUser();
    const body = await server.guest.post('/auth/refresh', {}, { cookie: `nahar_refresh=${refreshToken}` });
    expect(Object.keys(body)).toEqual(['accessToken']);
  });
});

describe('signing out', () => {
  test('ends the access token', async () => {
    const user = await server.createUser();
    await server.guest.post('/auth/sign-out', { refreshToken: user.refreshToken });
    expect((await user.request('GET', '/me')).status).toBe(401);
  });

  test("everywhere closes another device's socket", async () => {
    const user = await server.createUser();
    await server.guest.post('/auth/otp', { phone: user.phone });
    const { accessToken } = await server.guest.post('/auth/verify', {
      phone: user.phone,
      code: server.getSignInCode(user.phone),
    });
    const socket = await createApiClient(server.url, accessToken).connectSocket();
    await user.post('/auth/sign-out-everywhere');
    await expect.poll(() => socket.connected).toBe(false);
  });
});
