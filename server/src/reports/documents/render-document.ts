import pLimit from 'p-limit';
import { ApiError } from '../../platform/api-error';
import { runWorkerProcess } from '../../platform/worker-process';
import type { DocumentRequest } from './types';

const WORKER_OPTIONS = { moduleUrl: import.meta.url, name: 'render-document', timeoutMs: 120_000 };
const MAX_WAITING_RENDER_COUNT = 50;

/** Separate limiters keep a delivery slip from waiting behind a long report. */
const RENDER_LIMITERS = { report: pLimit(1), slip: pLimit(2) };

/**
 * Renders a document in a child process. Typst blocks its thread and keeps its native memory until its
 * process exits, so a worker thread would leave the server's resident memory high.
 */
export async function renderDocument(request: DocumentRequest): Promise<Uint8Array> {
  const limiter = RENDER_LIMITERS[request.type];
  if (limiter.pendingCount >= MAX_WAITING_RENDER_COUNT)
    throw new ApiError('unavailable', `${MAX_WAITING_RENDER_COUNT} documents are already waiting to render`);
  return limiter(() => runWorkerProcess<Uint8Array>(WORKER_OPTIONS, request));
}
