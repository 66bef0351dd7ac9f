import type { FastifyInstance } from 'fastify';
import { SettingError, type Settings } from '../settings';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_SWEEP_MS = 100;

async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info('shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  // A keep-alive connection that was busy at the signal would otherwise stay open after its response.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
  await app.close();
  process.exit(0);
}

/** Listens until SIGTERM or SIGINT, then finishes the running requests and jobs and exits. */
export async function listenUntilSignal(app: FastifyInstance, { host, port }: Settings): Promise<void> {
  await app.ready();
  await app.listen({ host, port }).catch((error: unknown) => {
    throw new SettingError('HOST and PORT', 'cannot be bound', error);
  });
  // npm forwards a signal that the process group has already received, so the handler must tolerate a repeat.
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      shutdown ??= shutDown(app);
    });
  }
}
