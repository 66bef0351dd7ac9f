import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server } from 'socket.io';
import { SettingError } from './settings';

/** Serves Prometheus metrics on a loopback port of their own, which the public proxy never forwards to. */
export async function serveMetrics(app: FastifyInstance, sockets: Server, port: number): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'nahar_http_request_duration_seconds',
    help: 'HTTP request duration by route and status',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const socketCount = new Gauge({
    name: 'nahar_open_sockets',
    help: 'Open Socket.IO connections',
    registers: [registry],
  });

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metricsServer = Fastify();
  metricsServer.get('/metrics', async (_request, reply) => {
    socketCount.set(sockets.engine.clientsCount);
    reply.type(registry.contentType);
    return registry.metrics();
  });
  await metricsServer.listen({ host: '127.0.0.1', port }).catch((error: unknown) => {
    throw new SettingError('METRICS_PORT', 'cannot be bound', error);
  });
  app.addHook('onClose', () => metricsServer.close());
}
