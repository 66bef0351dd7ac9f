import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, test } from 'vitest';
import { SERVER_MODULES } from '../../src/modules';
import { createPhone } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const server = await useTestServer({ environment: { METRICS_PORT: String(await findFreePort()) } });
const limitedServer = await useTestServer({
  environment: { LIMIT_REQUESTS_PER_MINUTE: '5', LIMIT_CODES_PER_HOUR: '3' },
});

/** Injects a request in process, as if it came from `remoteAddress`, and returns the limit that it exceeded. */
async function getExceededLimit(remoteAddress, options = {}) {
  const response = await limitedServer.app.inject({ url: '/api/courses', remoteAddress, ...options });
  return response.json().error?.details.limit ?? null;
}

async function repeatInSequence(count, action) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await action(index));
  return results;
}

describe('the request limit', () => {
  const SIXTH_REFUSED = [null, null, null, null, null, 'requestsPerMinute'];

  test("counts a guest's requests by address", async () => {
    expect(await repeatInSequence(6, () => getExceededLimit('192.0.2.1'))).toEqual(SIXTH_REFUSED);
  });

  test("counts a user's requests across addresses", async () => {
    const headers = { authorization: `Bearer ${(await limitedServer.createUser()).accessToken}` };
    expect(await repeatInSequence(6, (index) => getExceededLimit(`192.0.2.1${index}`, { headers }))).toEqual(
      SIXTH_REFUSED,
    );
  });

  test('counts an IPv6 /64 as one address', async () => {
    expect(await repeatInSequence(6, (index) => getExceededLimit(`2001:db8::${index}`))).toEqual(
      SIXTH_REFUSED,
    );
  });

  test('believes the forwarded address of a trusted proxy', async () => {
    const limits = await repeatInSequence(6, (index) =>
      getExceededLimit('127.0.0.1', { headers: { 'x-forwarded-for': `198.51.100.${index}` } }),
    );
    expect(limits).toEqual(Array(6).fill(null));
  });

  test('ignores the forwarded address of any other client', async () => {
    const limits = await repeatInSequence(6, (index) =>
      getExceededLimit('192.0.2.2', { headers: { 'x-forwarded-for': `203.0.113.${index}` } }),
    );
    expect(limits).toEqual(SIXTH_REFUSED);
  });
});

test('the code limit counts all numbers requested from one address', async () => {
  const limits = await repeatInSequence(4, () =>
    getExceededLimit('192.0.2.3', {
      method: 'POST',
      url: '/api/auth/otp',
      payload: { phone: createPhone() },
    }),
  );
  expect(limits).toEqual([null, null, null, 'codesPerHour']);
});

test.each([
  [256 * 1024, undefined],
  [256 * 1024 + 1, 'too_large'],
])('a JSON body of %i bytes gives error %s', async (byteCount, expectedCode) => {
  const user = await server.createUser();
  const padding = 'x'.repeat(byteCount - JSON.stringify({ padding: '' }).length);
  expect((await user.request('PATCH', '/me', { padding })).code).toBe(expectedCode);
});

test.each([
  ['broken JSON', { payload: '{"phone":', headers: { 'content-type': 'application/json' } }],
  ['another content type', { payload: 'phone=1', headers: { 'content-type': 'text/plain' } }],
  ['a malformed URL', { url: '/api/orders/%E0%A4%A/status' }],
])('%s gives invalid_input', async (_case, options) => {
  const response = await server.app.inject({ method: 'POST', url: '/api/auth/otp', ...options });
  expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalid_input']);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body of type %s is accepted',
  async (contentType) => {
    const headers = { 'content-type': contentType };
    expect((await server.guest.request('POST', '/auth/sign-out', undefined, headers)).status).toBe(200);
  },
);

test('responses forbid inline and foreign scripts', async () => {
  const { headers } = await server.guest.request('GET', '/health');
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
});

test("a response's request id finds its log line", async () => {
  const requestId = (await server.guest.request('GET', '/health')).headers.get('x-request-id');
  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)).find(({ reqId }) => reqId === requestId))
    .toMatchObject({ route: '/api/health', status: 200 });
});

test('metrics are served on their own port only', async () => {
  await server.guest.get('/health');
  const metrics = await (await fetch(`http://127.0.0.1:${server.settings.metricsPort}/metrics`)).text();
  expect(metrics).toContain(
    'nahar_http_request_duration_seconds_count{method="GET",route="/api/health",status="200"}',
  );
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('the OpenAPI document describes every route with its input', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    SERVER_MODULES.flatMap(({ routes }) => routes).length,
  );
  expect(
    paths['/api/orders'].post.requestBody.content['application/json'].schema.properties.items,
  ).toMatchObject({ type: 'array', maxItems: 100 });
});
