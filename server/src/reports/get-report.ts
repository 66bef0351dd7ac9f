import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import type { ReportRequest } from '@nahar/shared/reports/types';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import type { ReportRow } from './tables';

export interface ReportKey {
  storeId: string;
  reportId: string;
}

export function getReportFilePath({ id, format }: Pick<ReportRequest, 'id' | 'format'>): string {
  return `reports/${id}.${format}`;
}

export function toReportRequest({ fromDay, toDay, queuedAt, ...fields }: ReportRow): ReportRequest {
  const fileUrl =
    fields.status === 'ready' ? `/api/stores/${fields.storeId}/reports/${fields.id}/file` : null;
  return { ...fields, from: fromDay, to: toDay, fileUrl, createdAt: queuedAt };
}

function selectReports({ database }: ServerContext, storeId: string) {
  return database.selectFrom('reports').selectAll().where('storeId', '=', storeId);
}

export async function getReport(
  context: ServerContext,
  { storeId, reportId }: ReportKey,
): Promise<ReportRequest> {
  const row = await selectReports(context, storeId)
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Report'));
  return toReportRequest(row);
}

export async function listReports(
  context: ServerContext,
  storeId: string,
  query: PageQuery,
): Promise<Page<ReportRequest>> {
  const page = await selectPage(selectReports(context, storeId), 'id', query);
  return { ...page, items: page.items.map(toReportRequest) };
}
