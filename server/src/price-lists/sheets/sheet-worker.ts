import type { Product } from '@nahar/shared/catalogue/types';
import type { Language } from '@nahar/shared/language';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/api-error';
import { runWorkerProcess, WorkerKilledError } from '../../platform/worker-process';
import { createFileError } from './create-file-error';
import type { PriceList, SheetRequest } from './types';

const WORKER_OPTIONS = {
  moduleUrl: import.meta.url,
  name: 'price-list',
  timeoutMs: 30_000,
  maxHeapMegabytes: 512,
};
const MAX_WAITING_REQUEST_COUNT = 20;

const limitConcurrency = pLimit(2);

async function runSheetWorker<Result>(request: SheetRequest): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_WAITING_REQUEST_COUNT)
    throw new ApiError('unavailable', `${MAX_WAITING_REQUEST_COUNT} price lists are already waiting`);
  return limitConcurrency(() => runWorkerProcess<Result>(WORKER_OPTIONS, request));
}

/** Parses an upload outside the server process, so that no file can stall requests or exhaust its memory. */
export async function readPriceListInWorker(content: Buffer): Promise<PriceList> {
  try {
    return await runSheetWorker<PriceList>({ type: 'read', content });
  } catch (error) {
    throw error instanceof WorkerKilledError ? createFileError('unreadable') : error;
  }
}

export function writePriceListInWorker(products: Product[], language: Language): Promise<Buffer> {
  return runSheetWorker({ type: 'write', products, language });
}
