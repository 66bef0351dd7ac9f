import type { ReportRequestInput } from '@nahar/shared/reports/schemas';
import type { User } from '@nahar/shared/accounts/types';
import type { ReportRequest } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import { createRateLimitError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { enqueueJob } from '../platform/jobs/job';
import { generateReportJob } from './generate-report';
import { getReport, toReportRequest, type ReportKey } from './get-report';

const MAX_QUEUED_REPORTS_PER_STORE = 50;

/** A store's reports run one at a time, so that they cannot occupy every job slot. */
function enqueueReport(context: ServerContext, { storeId, reportId }: ReportKey): Promise<void> {
  return enqueueJob(context, generateReportJob, { reportId }, { queueName: `reports:${storeId}` });
}

async function assertWithinQueueLimit({ database }: ServerContext, storeId: string): Promise<void> {
  const queuedReports = await database
    .selectFrom('reports')
    .select('id')
    .where('storeId', '=', storeId)
    .where('status', '=', 'queued')
    .execute();
  if (queuedReports.length >= MAX_QUEUED_REPORTS_PER_STORE)
    throw createRateLimitError('queuedReports', MAX_QUEUED_REPORTS_PER_STORE);
}

export function requestReport(
  context: ServerContext,
  user: User,
  storeId: string,
  { from, to, format, language = user.language }: ReportRequestInput,
): Promise<ReportRequest> {
  return runTransaction(context, async (transaction) => {
    await assertWithinQueueLimit(transaction, storeId);
    const row = await transaction.database
      .insertInto('reports')
      .values({ storeId, fromDay: from, toDay: to, format, language })
      .returningAll()
      .executeTakeFirstOrThrow();
    await enqueueReport(transaction, { storeId, reportId: row.id });
    return toReportRequest(row);
  });
}

/** Queues a failed report again. A report in any other status is returned unchanged. */
export function retryReport(context: ServerContext, key: ReportKey): Promise<ReportRequest> {
  return runTransaction(context, async (transaction) => {
    const { numUpdatedRows } = await transaction.database
      .updateTable('reports')
      .set({ status: 'queued', queuedAt: sql`now()` })
      .where('id', '=', key.reportId)
      .where('storeId', '=', key.storeId)
      .where('status', '=', 'failed')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await enqueueReport(transaction, key);
    return getReport(transaction, key);
  });
}
