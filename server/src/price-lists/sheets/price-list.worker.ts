import { serveWorkerRequest } from '../../platform/worker-process';
import type { SheetRequest } from './types';

// The process serves one request, so it imports only the half that the request needs.
serveWorkerRequest(async (request: SheetRequest) => {
  if (request.type === 'read') {
    const { readPriceList } = await import('./read-price-list');
    return readPriceList(request.content);
  }
  const { writePriceList } = await import('./write-price-list');
  return writePriceList(request.products, request.language);
});
