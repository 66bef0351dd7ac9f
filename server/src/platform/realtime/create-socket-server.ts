import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@nahar/shared/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';
import { createPool } from '../database/pool';
import { createBatchingPool } from './create-batching-pool';

/** One connection listens and one publishes, which keeps a process's events in order. */
const ADAPTER_POOL_SIZE = 2;
/** Replaces a publishing connection that has stopped answering, because every later event waits for it. */
const ADAPTER_QUERY_TIMEOUT_MS = 4000;
/** The adapter retries its listening connection after at most three seconds. */
const ADAPTER_RECONNECT_MS = 3500;

/** The adapter never releases a listening client that lost its connection, which would exhaust the pool. */
function releaseLostListeners(pool: pg.Pool, onListenerLost: () => void): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      onListenerLost();
    }),
  );
}

/** Events from other processes are lost while nothing listens, so this process's clients must refetch. */
async function requestClientSync(sockets: Server, pool: pg.Pool): Promise<void> {
  let isReachable = false;
  while (!isReachable && !pool.ending) {
    const [probe] = await Promise.allSettled([pool.query('select 1')]);
    isReachable = probe.status === 'fulfilled';
    await sleep(ADAPTER_RECONNECT_MS, undefined, { ref: false });
  }
  sockets.local.emit('sync:required', {});
}

/** Attaches Socket.IO to the HTTP server, with PostgreSQL carrying events between server processes. */
export function createSocketServer(app: FastifyInstance, databaseUrl: string): Server {
  const errorHandler = (error: Error) => app.log.error({ err: error }, 'socket adapter error');
  const pool = createPool(
    { connectionString: databaseUrl, max: ADAPTER_POOL_SIZE, query_timeout: ADAPTER_QUERY_TIMEOUT_MS },
    errorHandler,
  );
  const batchingPool = createBatchingPool(pool);
  const sockets = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
  });
  releaseLostListeners(pool, () => void requestClientSync(sockets, pool));
  sockets.adapter(createAdapter(batchingPool, { errorHandler }));

  // Closing the transports makes clients reconnect to another process. Running requests can still publish.
  app.addHook('preClose', async () => {
    sockets.engine.close();
  });
  app.addHook('onClose', async () => {
    await sockets.sockets.adapter.close();
    // Queued behind the unpublished events, which `pool.end` would drop.
    await Promise.allSettled([batchingPool.query('select 1')]);
    await pool.end();
  });
  return sockets;
}
