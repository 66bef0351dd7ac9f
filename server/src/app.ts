import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { requireUser } from './accounts/access';
import { SERVER_MODULES } from './modules';
import { createAccessTokens } from './platform/access-tokens';
import type { ServerContext } from './platform/context';
import { createDatabase } from './platform/database/create-database';
import { migrateDatabase } from './platform/database/migrate';
import { acquireAdvisoryLock, runTransaction } from './platform/database/transaction';
import type { Gateways } from './platform/gateways';
import { createHttpServer } from './platform/http/create-http-server';
import { createOpenApiRoute } from './platform/http/openapi';
import { registerRoutes } from './platform/http/register-routes';
import { serveWebApp } from './platform/http/serve-web-app';
import { startJobRunner } from './platform/jobs/start-job-runner';
import type { LogStream } from './platform/logging';
import { serveMetrics } from './platform/metrics';
import { createSocketServer } from './platform/realtime/create-socket-server';
import { registerSocketEvents } from './platform/realtime/register-socket-events';
import { createRequestLimiter } from './platform/request-limiter';
import { SettingError, type Settings } from './platform/settings';

export interface ServerOptions {
  settings: Settings;
  gateways: Gateways;
  /** The web build to serve beside the API. */
  webDirectory?: string;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export interface NaharServer {
  app: FastifyInstance;
  context: ServerContext;
}

async function prepareFilesDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new SettingError('FILES_DIR', 'is not a writable directory', error);
  }
}

async function installContent(context: ServerContext): Promise<void> {
  await acquireAdvisoryLock(context, 'install-content');
  for (const module of SERVER_MODULES) await module.installContent?.(context);
}

/** Migrates the database, starts the job runner and returns a server that is ready to listen. */
export async function buildServer({
  settings,
  gateways,
  webDirectory,
  logStream,
}: ServerOptions): Promise<NaharServer> {
  const app = await createHttpServer(settings, logStream);
  const logDatabaseError = (error: Error) => app.log.error({ err: error }, 'database connection error');
  await prepareFilesDirectory(settings.filesDirectory);
  await migrateDatabase(settings.databaseUrl, logDatabaseError);

  const context: ServerContext = {
    settings,
    gateways,
    log: app.log,
    accessTokens: createAccessTokens(settings.tokenSecret),
    sockets: createSocketServer(app, settings.databaseUrl),
    database: createDatabase(
      { connectionString: settings.databaseUrl, max: settings.databasePoolSize },
      logDatabaseError,
    ),
    runAfterCommit: (effect) => effect(),
  };
  await runTransaction(context, installContent);

  const limitRequest = createRequestLimiter(settings.maxRequestsPerMinute);
  const routes = [...SERVER_MODULES.flatMap((module) => module.routes), createOpenApiRoute(SERVER_MODULES)];
  const events = SERVER_MODULES.flatMap((module) => module.socketEvents ?? []);
  const jobs = SERVER_MODULES.flatMap((module) => module.jobs ?? []);
  registerRoutes(app, context, routes, limitRequest);
  registerSocketEvents(context, { connectionAccess: requireUser, events, limitRequest });
  await serveWebApp(app, webDirectory);
  if (settings.metricsPort) await serveMetrics(app, context.sockets, settings.metricsPort);

  const stopJobRunner = await startJobRunner(context, jobs);
  app.addHook('onClose', async () => {
    await stopJobRunner();
    await context.database.destroy();
  });
  return { app, context };
}
