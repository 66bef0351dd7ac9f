import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { ERROR_STATUS } from '@nahar/shared/api/errors';
import { LIMITS } from '@nahar/shared/limits';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import helmet from 'helmet';
import { ApiError } from '../api-error';
import { createLoggerOptions, type LogStream } from '../logging';
import type { Settings } from '../settings';
import { toApiError } from '../to-api-error';

/** Long enough for the largest photo on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 300_000;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web inserts its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Picked and private photos are shown and uploaded from data and blob URLs.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = toApiError(error, request.log).toBody();
  if (body.details?.retryAfterSeconds) reply.header('retry-after', body.details.retryAfterSeconds);
  reply.removeHeader('content-disposition').header('cache-control', 'no-store').type('application/json');
  reply.code(ERROR_STATUS[body.code]).send({ error: body });
}

/** Accepts JSON, and an empty body of any content type, which many clients send with DELETE or a bodiless POST. */
function registerBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(
      body.length === 0
        ? null
        : new ApiError(
            'invalid_input',
            'Content-Type must be application/json, or multipart/form-data for an upload',
          ),
    ),
  );
}

/** Uses helmet directly: its Fastify plugin rebuilds the policy for every request. */
function registerSecurityHeaders(app: FastifyInstance): void {
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}

function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  // The route pattern is logged in place of the URL, because a query string can hold a phone number.
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'request');
    done();
  });
}

export async function createHttpServer(settings: Settings, logStream?: LogStream): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  registerBodyParsers(app);
  registerRequestLog(app);
  registerSecurityHeaders(app);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(cookie);
  await app.register(multipart);
  return app;
}
