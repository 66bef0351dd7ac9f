import { selectPushPermission } from '../src/store/preferencesSlice';
import { registerForPush } from '../src/store/registerForPush';
import { signIn, signOut } from '../src/store/sessionThunks';
import { store } from '../src/store/store';
import { mockHttp } from './support/mockHttp';

// The store batches its notifications on a timer, which would otherwise fire after the last test.
jest.useFakeTimers();

let requests;

function signInTestUser() {
  return store.dispatch(signIn({ accessToken: 'access', refreshToken: 'refresh', user: { id: 'user-1' } }));
}

function listRegisteredTokens() {
  return requests.filter(({ path }) => path === '/me/push-tokens').map(({ body }) => body.token);
}

beforeEach(async () => {
  requests = mockHttp(() => [200, {}]);
  await signInTestUser();
});

afterEach(() => store.dispatch(signOut()));

test('the gateway and the server receive the same token', async () => {
  const register = jest.fn(async () => true);

  await store.dispatch(registerForPush({ register }));

  expect(listRegisteredTokens()).toEqual(register.mock.calls[0]);
});

test('a denial is stored and registers no token', async () => {
  await store.dispatch(registerForPush({ register: async () => false }));

  expect(selectPushPermission(store.getState())).toBe('denied');
  expect(listRegisteredTokens()).toEqual([]);
});

test('each sign-in has its own token', async () => {
  const pushGateway = { register: async () => true };
  await store.dispatch(registerForPush(pushGateway));

  await store.dispatch(signOut());
  await signInTestUser();
  await store.dispatch(registerForPush(pushGateway));

  expect(new Set(listRegisteredTokens()).size).toBe(2);
});
