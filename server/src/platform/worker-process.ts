import { fork, type Serializable } from 'node:child_process';
import path from 'node:path';
import type { ApiErrorBody } from '@nahar/shared/api/errors';
import { ApiError } from './api-error';
import { resolveServerPath } from './server-path';

interface WorkerOptions {
  /** The caller's `import.meta.url`. The worker is the file `<name>.worker.ts` beside it. */
  moduleUrl: string;
  name: string;
  timeoutMs: number;
  maxHeapMegabytes?: number;
}

type WorkerReply<Result> = { result: Result } | { error: ApiErrorBody };

/** A signal ended the worker: it reached its timeout or its heap limit. */
export class WorkerKilledError extends Error {}

/** Serves one CPU-bound request in a child process, whose memory is returned to the system when it exits. */
export function runWorkerProcess<Result>(options: WorkerOptions, request: Serializable): Promise<Result> {
  const { moduleUrl, name, timeoutMs, maxHeapMegabytes } = options;
  // The worker is a TypeScript file in the source, and a JavaScript file in the bundle.
  const extension = path.extname(moduleUrl);
  const worker = fork(new URL(`${name}.worker${extension}`, moduleUrl), {
    cwd: resolveServerPath(),
    execArgv: [
      // The default young generation would add about 30 MB to each worker.
      '--max-semi-space-size=4',
      ...(extension === '.ts' ? ['--import', 'tsx'] : []),
      ...(maxHeapMegabytes ? [`--max-old-space-size=${maxHeapMegabytes}`] : []),
    ],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: timeoutMs,
  });

  return new Promise((resolve, reject) => {
    let errorOutput = '';
    worker.stderr?.on('data', (chunk) => (errorOutput += chunk));
    worker.on('error', reject);
    worker.once('message', (reply: WorkerReply<Result>) => {
      if ('result' in reply) resolve(reply.result);
      else reject(new ApiError(reply.error.code, reply.error.message, reply.error.details));
      worker.kill();
    });
    worker.once('close', (exitCode, signal) => {
      const message = `Worker ${name} exited with ${signal ?? exitCode}: ${errorOutput}`;
      reject(signal ? new WorkerKilledError(message) : new Error(message));
    });
    worker.send(request);
  });
}

/** The worker's side of `runWorkerProcess`. An `ApiError` reaches the caller; any other error crashes the worker. */
export function serveWorkerRequest<Request>(handleRequest: (request: Request) => Promise<unknown>): void {
  process.on('message', async (request: Request) => {
    try {
      process.send?.({ result: await handleRequest(request) });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      process.send?.({ error: error.toBody() });
    }
  });
}
