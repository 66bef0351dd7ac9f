import {
  endTokenSession,
  resumeTokenSession,
  setSessionExpiryHandler,
  startTokenSession,
} from '../src/api/accessToken';
import { toApiError } from '../src/api/apiError';
import { httpClient } from '../src/api/httpClient';
import { loadTokens } from '../src/services/token.service';
import { mockHttp } from './support/mockHttp';

const OLD_TOKENS = { accessToken: 'expired', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'valid', refreshToken: 'refresh-2' };
const UNAUTHENTICATED = [401, { error: { code: 'unauthenticated', message: 'Sign in' } }];
const handleExpiry = jest.fn();

function mockServer(respondToRefresh = () => [200, NEW_TOKENS]) {
  return mockHttp(({ path, authorization }) => {
    if (path === '/auth/refresh') return respondToRefresh();
    return authorization === 'Bearer valid' ? [200, {}] : UNAUTHENTICATED;
  });
}

beforeEach(async () => {
  handleExpiry.mockClear();
  setSessionExpiryHandler(handleExpiry);
  await startTokenSession(OLD_TOKENS);
});

test('five requests with an expired token share one refresh and all succeed', async () => {
  const requests = mockServer();

  const responses = await Promise.all(Array.from({ length: 5 }, () => httpClient.get('/me')));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('a refresh stores the rotated token', async () => {
  mockServer();
  await httpClient.get('/me');

  expect(await loadTokens()).toEqual(NEW_TOKENS);
});

test('after a restart the stored refresh token is exchanged before the first request', async () => {
  const requests = mockServer();
  resumeTokenSession();

  await httpClient.get('/me');

  expect(requests).toMatchObject([
    { path: '/auth/refresh', body: { refreshToken: 'refresh-1' } },
    { path: '/me', authorization: 'Bearer valid' },
  ]);
});

test.each([
  ['network', null],
  ['unavailable', [502, '<html>Bad gateway</html>']],
  ['rate_limited', [429, { error: { code: 'rate_limited', message: 'Too many requests' } }]],
])('a refresh that fails with %s keeps the sign-in', async (expectedCode, refreshResponse) => {
  mockServer(() => refreshResponse);

  const error = await httpClient.get('/me').catch(toApiError);

  expect(error.code).toBe(expectedCode);
  expect(handleExpiry).not.toHaveBeenCalled();
  expect(await loadTokens()).toEqual(OLD_TOKENS);
});

test('a rejected refresh token ends the sign-in once', async () => {
  mockServer(() => UNAUTHENTICATED);

  await Promise.allSettled([httpClient.get('/me'), httpClient.get('/orders')]);

  expect(handleExpiry).toHaveBeenCalledTimes(1);
  expect(await loadTokens()).toBeNull();
});

test('a request is repeated at most once', async () => {
  const requests = mockHttp(({ path }) => (path === '/auth/refresh' ? [200, NEW_TOKENS] : UNAUTHENTICATED));

  await expect(httpClient.get('/me')).rejects.toThrow('401');

  expect(requests.map(({ path }) => path)).toEqual(['/me', '/auth/refresh', '/me']);
});

test('a refresh that finishes after sign-out does not authenticate the waiting request', async () => {
  mockServer(() => {
    endTokenSession();
    return [200, NEW_TOKENS];
  });

  const error = await httpClient.get('/me').catch(toApiError);

  expect(error.code).toBe('unauthenticated');
});
