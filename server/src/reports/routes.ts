import { pageQuerySchema } from '@nahar/shared/api/pagination';
import { getReportBaseName, getSlipBaseName } from '@nahar/shared/reports/format-report';
import { dayRangeSchema, reportRequestSchema } from '@nahar/shared/reports/schemas';
import { readOrder } from '../orders/get-order';
import { createNotFoundError } from '../platform/api-error';
import { openStoredFile } from '../platform/file-storage';
import { setDownloadHeaders } from '../platform/http/download';
import { defineRoute } from '../platform/http/route';
import { requireStore } from '../stores/access';
import { renderDocument } from './documents/render-document';
import { getReport, getReportFilePath, listReports } from './get-report';
import { readSnapshot } from './read-snapshot';
import { requestReport, retryReport } from './request-report';
import { summarizeSales } from './summarize-sales';

const access = requireStore('reports');

export const reportRoutes = [
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/sales',
    summary: "Summarise the store's sales in a range of days",
    access,
    query: dayRangeSchema,
    handle: (context, { params, query }) =>
      readSnapshot(context, (snapshot) => summarizeSales(snapshot, params.storeId, query)),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/reports',
    summary: 'Queue a PDF or Excel sales report',
    access,
    body: reportRequestSchema,
    handle: (context, { actor, params, body }) => requestReport(context, actor, params.storeId, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/reports',
    summary: "List the store's recent reports",
    access,
    query: pageQuerySchema,
    handle: (context, { params, query }) => listReports(context, params.storeId, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/reports/:reportId',
    summary: "Read a report's status",
    access,
    handle: (context, { params }) => getReport(context, params),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/reports/:reportId/retry',
    summary: 'Queue a failed report again',
    access,
    handle: (context, { params }) => retryReport(context, params),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/reports/:reportId/file',
    summary: 'Download a ready report',
    access,
    async handle(context, { params, reply }) {
      const report = await getReport(context, params);
      const file = await openStoredFile(context, getReportFilePath(report));
      setDownloadHeaders(reply, getReportBaseName(report), report.format);
      return file;
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/slip',
    summary: "Download an order's Arabic delivery slip",
    access: requireStore('orders'),
    async handle(context, { params, reply }) {
      const order = await readOrder(context, params.orderId);
      if (order.storeId !== params.storeId) throw createNotFoundError('Order');
      const content = await renderDocument({ type: 'slip', order });
      setDownloadHeaders(reply, getSlipBaseName(order.number), 'pdf');
      return content;
    },
  }),
];
