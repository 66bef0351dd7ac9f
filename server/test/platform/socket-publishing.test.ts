import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { emitToUsers } from '../../src/platform/realtime/emit';
import { createApiClient } from '../support/api-client';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const environment = { DATABASE_URL: server.settings.databaseUrl };
const secondServer = await useTestServer({ environment });

const BURST = Array.from({ length: 500 }, (_, index) => ({ index }));

async function connectToSecondServer() {
  const user = await server.createUser();
  return { user, socket: await createApiClient(secondServer.url, user.accessToken).connectSocket() };
}

function emitBurst({ context }, user) {
  for (const payload of BURST) emitToUsers(context, [user.id], 'burst', payload);
}

function spyOnPoolQueries() {
  const querySpy = vi.spyOn(pg.Pool.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  return querySpy;
}

test('a burst of events reaches another server in order', async () => {
  const { user, socket } = await connectToSecondServer();
  emitBurst(server, user);
  await expect.poll(() => socket.getEvents('burst')).toEqual(BURST);
});

test('a burst of events is published by one statement', async () => {
  const { user, socket } = await connectToSecondServer();
  const querySpy = spyOnPoolQueries();
  emitBurst(server, user);
  await expect.poll(() => socket.getEvents('burst')).toHaveLength(BURST.length);
  expect(querySpy.mock.calls.filter(([, values]) => String(values).includes(user.id))).toHaveLength(1);
});

test('an event is published after an earlier batch has failed', async () => {
  const { user, socket: remoteSocket } = await connectToSecondServer();
  const localSocket = await user.connectSocket();
  spyOnPoolQueries().mockRejectedValueOnce(new Error('Connection terminated'));
  emitToUsers(server.context, [user.id], 'first');
  await expect.poll(() => localSocket.getEvents('first')).toEqual([{}]);

  emitToUsers(server.context, [user.id], 'second');
  await expect.poll(() => remoteSocket.getEvents('second')).toEqual([{}]);
});

test('a server publishes its remaining events before it stops', async () => {
  const { user, socket } = await connectToSecondServer();
  const stoppingServer = await startTestServer({ environment });
  emitBurst(stoppingServer, user);
  await stoppingServer.stop();
  await expect.poll(() => socket.getEvents('burst')).toEqual(BURST);
  expect(stoppingServer.getErrorLogs()).toEqual([]);
});
