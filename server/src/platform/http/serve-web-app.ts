import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createNotFoundError } from '../api-error';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const API_OR_FILE_PATH = /^\/api(\/|$)|\.\w+$/;

function isScreenRequest({ method, url }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return (method === 'GET' || method === 'HEAD') && !API_OR_FILE_PATH.test(pathname);
}

/** Serves the web build, with `index.html` for every screen URL. Any other unknown path is `not_found`. */
export async function serveWebApp(app: FastifyInstance, webDirectory: string | undefined): Promise<void> {
  if (webDirectory) {
    await app.register(fastifyStatic, {
      root: webDirectory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, filePath) {
        reply.header(
          'cache-control',
          CONTENT_HASH.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!webDirectory || !isScreenRequest(request)) throw createNotFoundError('Route');
    return reply.sendFile('index.html');
  });
}
