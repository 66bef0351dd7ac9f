import { isId } from '@nahar/shared/validation/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import type { RequestLimiter } from '../request-limiter';
import { validateInput } from '../validate-input';
import { getClientAddress } from './client-address';
import type { AccessRequest, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    actor: unknown;
  }
  interface FastifyContextConfig {
    accessRuleName?: string;
  }
}

export const API_PREFIX = '/api';

function readClaims(context: ServerContext, request: FastifyRequest): AccessRequest['claims'] {
  const { authorization } = request.headers;
  return authorization ? context.accessTokens.verify(authorization.replace(/^Bearer /i, '')) : undefined;
}

function assertIdParams(params: Record<string, string>): void {
  for (const [name, value] of Object.entries(params)) {
    if (/^id$|Id$/.test(name) && !isId(value))
      throw new ApiError('not_found', `Path parameter ${name} is not a known id`);
  }
}

/** Registers API routes. The caller is limited and authorized before the body is read. */
export function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  routes: Route[],
  limitRequest: RequestLimiter,
): void {
  app.decorateRequest('actor', null);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (url.startsWith(API_PREFIX) && !config?.accessRuleName)
      throw new Error(`Route ${method} ${url} declares no access rule`);
  });

  for (const route of routes) {
    app.route<{ Params: Record<string, string> }>({
      method: route.method,
      url: API_PREFIX + route.path,
      config: { accessRuleName: route.access.name },
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        const claims = readClaims(context, request);
        if (route.rateLimited !== false) await limitRequest(claims?.userId ?? getClientAddress(request));
        assertIdParams(request.params);
        request.actor = await route.access.authorize(context, { claims, params: request.params });
      },
      async handler(request, reply) {
        const query = route.query && validateInput(route.query, request.query);
        const body = route.body && validateInput(route.body, request.body);
        const { actor, params } = request;
        return (await route.handle(context, { actor, params, query, body, request, reply })) ?? {};
      },
    });
  }
}
