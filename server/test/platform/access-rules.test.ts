import { randomUUID } from 'node:crypto';
import { STORE_PERMISSIONS } from '@nahar/shared/stores/types';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { SERVER_MODULES } from '../../src/modules';
import { registerRoutes } from '../../src/platform/http/register-routes';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

// The owner calls last, because the owner's call can close the store.
const SIGNED_IN = ['buyer', ...STORE_PERMISSIONS, 'otherOwner', 'admin', 'owner'];
const EVERYONE = ['guest', ...SIGNED_IN];

/** Who may call each route, stated apart from the rules that the routes declare. The first match applies. */
const EXPECTED_CALLERS = [
  [/ \/admin\//, ['admin']],
  [/^POST \/stores\/:storeId\/(staff|transfer)\/(accept|decline)$/, SIGNED_IN],
  [/ \/stores\/:storeId\/orders/, ['orders', 'owner']],
  [/ \/stores\/:storeId\/products/, ['products', 'owner']],
  [/ \/stores\/:storeId\/(conversations|canned-replies|reviews)/, ['chat', 'owner']],
  [/ \/stores\/:storeId\/(reports|sales)/, ['reports', 'owner']],
  [/ \/stores\/:storeId\/|^PATCH \/stores\/:storeId$/, ['owner']],
  [/^GET \/(health|stores|products|planner|reviews|courses|diagrams|media)/, EVERYONE],
  [/^POST \/(orders\/quote|auth\/(otp|verify|sign-out))$/, EVERYONE],
  // Its credential is the refresh token, which this walk does not send.
  [/^POST \/auth\/refresh$/, []],
  [/./, SIGNED_IN],
];

async function createCallers() {
  const store = await server.createStore();
  const callers = {
    guest: server.guest,
    buyer: await server.createUser(),
    owner: store.owner,
    otherOwner: (await server.createStore()).owner,
    admin: await server.createAdmin(),
  };
  for (const permission of STORE_PERMISSIONS)
    callers[permission] = await server.createStaff(store, [permission]);
  return { store, callers };
}

const routeNames = SERVER_MODULES.flatMap(({ routes }) => routes).map(
  ({ method, path }) => `${method} ${path}`,
);
const readOnlyCallers = await createCallers();

test.each(routeNames)('%s admits only the expected callers', async (routeName) => {
  const [method, pathPattern] = routeName.split(' ');
  // A write can close the store or end a session, so each write gets callers of its own.
  const { store, callers } = method === 'GET' ? readOnlyCallers : await createCallers();
  const path = pathPattern.replace(':storeId', store.id).replace(/:\w+/g, () => randomUUID());

  const admittedCallers = [];
  for (const callerName of EVERYONE) {
    const { status } = await callers[callerName].request(method, path);
    if (status !== 401 && status !== 403) admittedCallers.push(callerName);
  }
  expect(admittedCallers).toEqual(EXPECTED_CALLERS.find(([pattern]) => pattern.test(routeName))[1]);
});

test('an API route without an access rule cannot be registered', () => {
  const app = Fastify();
  registerRoutes(app, server.context, [], async () => {});
  expect(() => app.get('/api/unguarded', async () => ({}))).toThrow('declares no access rule');
});
