import type { DayRange, ReportFormat, ReportRequest } from '@nahar/shared/reports/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { writeStoredFile } from '../platform/file-storage';
import { defineJob } from '../platform/jobs/job';
import { renderDocument } from './documents/render-document';
import { getReportFilePath } from './get-report';
import { readSnapshot } from './read-snapshot';
import { selectDeliveredOrders } from './select-delivered';
import { summarizeSales } from './summarize-sales';
import type { ReportRow } from './tables';

const TOP_PRODUCT_COUNT = 50;

const ORDER_ITEMS_JSON = sql`(
  select json_agg(json_build_object('title', item -> 'title', 'qty', item -> 'qty'))
  from jsonb_array_elements(items) as item
)`;

/** Returns `DeliveredOrder[]` as JSON text, which only the renderer's process parses. It has no buyer data. */
async function readOrdersJson(
  context: ServerContext,
  storeId: string,
  range: DayRange,
  format: ReportFormat,
): Promise<string> {
  const { ordersJson } = await selectDeliveredOrders(context, storeId, range)
    .select(
      sql<string | null>`json_agg(json_build_object(
        'number', number, 'deliveredAtMs', floor(extract(epoch from ended_at) * 1000), 'governorate', governorate,
        'subtotalIqd', subtotal_iqd, 'deliveryFeeIqd', delivery_fee_iqd, 'totalIqd', total_iqd,
        'items', ${format === 'xlsx' ? ORDER_ITEMS_JSON : sql`'[]'::json`}
      ) order by ended_at, number)::text`.as('ordersJson'),
    )
    .executeTakeFirstOrThrow();
  return ordersJson ?? '[]';
}

async function writeReportFile(
  context: ServerContext,
  report: ReportRow & { storeName: string },
): Promise<void> {
  const { storeId, storeName, format, language } = report;
  const range = { from: report.fromDay, to: report.toDay };
  const sales = await readSnapshot(context, async (snapshot) => ({
    summary: await summarizeSales(snapshot, storeId, range, TOP_PRODUCT_COUNT),
    ordersJson: await readOrdersJson(snapshot, storeId, range, format),
  }));
  const content = await renderDocument({ type: 'report', format, language, storeName, ...sales });
  await writeStoredFile(context, getReportFilePath(report), content);
}

/** An error marks the report as failed at once, since its user is waiting and can retry it. */
export const generateReportJob = defineJob({
  name: 'generate-report',
  maxAttempts: 3,
  async run(context, { reportId }: { reportId: string }) {
    const report = await context.database
      .selectFrom('reports')
      .innerJoin('stores', 'stores.id', 'reports.storeId')
      .selectAll('reports')
      .select('stores.name as storeName')
      .where('reports.id', '=', reportId)
      .executeTakeFirst();
    if (report?.status !== 'queued') return;

    let status: ReportRequest['status'] = 'ready';
    try {
      await writeReportFile(context, report);
    } catch (error) {
      context.log.error({ err: error, reportId }, 'report generation failed');
      status = 'failed';
    }
    await context.database.updateTable('reports').set({ status }).where('id', '=', reportId).execute();
  },
});
