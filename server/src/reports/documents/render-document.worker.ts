import { serveWorkerRequest } from '../../platform/worker-process';
import type { DocumentRequest } from './types';

/** Imports only the renderer that the request needs, since the process serves one request. */
async function renderRequest(request: DocumentRequest): Promise<Uint8Array> {
  if (request.type === 'slip') {
    const { renderDeliverySlip } = await import('./render-delivery-slip');
    return renderDeliverySlip(request.order);
  }
  const data = { ...request, orders: JSON.parse(request.ordersJson) };
  if (request.format === 'pdf') {
    const { renderReportPdf } = await import('./render-report-pdf');
    return renderReportPdf(data);
  }
  const { renderReportWorkbook } = await import('./render-report-workbook');
  return renderReportWorkbook(data);
}

serveWorkerRequest(renderRequest);
