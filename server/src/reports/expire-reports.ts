import { REPORT_RETENTION_DAYS } from '@nahar/shared/reports/types';
import type { ServerContext } from '../platform/context';
import { subtractFromNow } from '../platform/database/expressions';
import { runTransaction } from '../platform/database/transaction';
import { deleteStoredFiles } from '../platform/file-storage';
import { defineJob } from '../platform/jobs/job';
import { getReportFilePath } from './get-report';

const RETENTION_SECONDS = REPORT_RETENTION_DAYS * 24 * 3600;
const QUEUE_TIMEOUT_SECONDS = 30 * 60;

/** Deletes old reports with their files, and fails reports whose job ran out of attempts in a crash. */
export function expireReports(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const expiredReports = await transaction.database
      .deleteFrom('reports')
      .where('queuedAt', '<', subtractFromNow(RETENTION_SECONDS))
      .returning(['id', 'format'])
      .execute();
    await deleteStoredFiles(transaction, expiredReports.map(getReportFilePath));

    await transaction.database
      .updateTable('reports')
      .set({ status: 'failed' })
      .where('status', '=', 'queued')
      .where('queuedAt', '<', subtractFromNow(QUEUE_TIMEOUT_SECONDS))
      .execute();
  });
}

export const expireReportsJob = defineJob({
  name: 'expire-reports',
  schedule: '*/15 * * * *',
  run: expireReports,
});
