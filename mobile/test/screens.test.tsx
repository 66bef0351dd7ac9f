import { render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { ErrorState, Skeleton, Spinner } from '../src/components';
import { signIn, signOut } from '../src/store/sessionThunks';
import { store } from '../src/store/store';

// The phone presets have no working XMLHttpRequest, so axios reaches the server through Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: jest.requireActual('../app.config').default },
}));

const SCREEN_TIMEOUT_MS = 60_000;
const ROLE_TIMEOUT_MS = 240_000;
let serverProcess;
let server;

beforeAll(async () => {
  serverProcess = fork(`${__dirname}/support/seededServer.mts`, { execArgv: ['--import', 'tsx'] });
  [server] = await once(serverProcess, 'message');
});

afterAll(async () => {
  await store.dispatch(signOut());
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

function getScreenState(path) {
  const hasPendingQuery = Object.values(store.getState().api.queries).some(
    ({ status }) => status === 'pending',
  );
  const isShown = (component) => screen.UNSAFE_queryAllByType(component).length > 0;
  return {
    path,
    hasTitle: screen.queryAllByRole('heading').length > 0,
    isLoading: hasPendingQuery || isShown(Skeleton) || isShown(Spinner),
    errors: screen.UNSAFE_queryAllByType(ErrorState).map(({ props }) => props.error),
  };
}

async function expectDeepLinkToRender(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`nahar:/${path}`);
  render(<App serverUrl={server.url} />);
  await waitFor(
    () => expect(getScreenState(path)).toEqual({ path, hasTitle: true, isLoading: false, errors: [] }),
    {
      timeout: SCREEN_TIMEOUT_MS,
    },
  );
  screen.unmount();
}

test.each(['guest', 'buyer', 'owner', 'admin'])(
  'every %s screen renders from its deep link',
  async (role) => {
    const { user, paths } = server.groups.find((group) => group.role === role);
    if (user)
      await store.dispatch(signIn({ user, accessToken: user.accessToken, refreshToken: user.refreshToken }));
    const consoleError = jest.spyOn(console, 'error').mockClear();

    for (const path of paths) await expectDeepLinkToRender(path);

    expect(consoleError).not.toHaveBeenCalled();
  },
  ROLE_TIMEOUT_MS,
);
