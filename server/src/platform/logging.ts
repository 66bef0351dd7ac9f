import type { FastifyError, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Gateway and database errors can quote their input, so runs of six digits or more are masked. */
function maskDigits(text: string): string {
  return text.replace(/\d(?:[ -]?\d){5,}/g, '[redacted]');
}

/** Keeps only these properties: others, such as PostgreSQL's `detail`, hold row values. */
function serializeError(error: FastifyError) {
  return {
    type: error?.name,
    code: error?.code,
    message: maskDigits(String(error?.message ?? error)),
    stack: maskDigits(error?.stack ?? ''),
  };
}

export function createLoggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return { level, stream, serializers: { err: serializeError, req: ({ method }) => ({ method }) } };
}
