import { toBaghdadTime } from '@nahar/shared/dates/baghdad-time';
import { GOVERNORATE_NAMES } from '@nahar/shared/geography/governorates';
import { appendCurrency, calculateShare } from '@nahar/shared/reports/format-report';
import { REPORT_LABELS, type ReportLabels } from '@nahar/shared/reports/labels';
import type { CellObject } from 'write-excel-file/node';
import { toNumberCell, toUserTextCell, writeWorkbook, type SheetContent } from '../../platform/workbook';
import { listSummaryMetrics } from './list-summary-metrics';
import type { ReportData } from './types';

const TOTAL_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;

function toPercentCell(value: number): CellObject {
  return { type: Number, value, format: '0.0%' };
}

function toDayCell(day: string): CellObject {
  return { type: Date, value: new Date(day), format: 'yyyy-mm-dd' };
}

/** Excel has no time zones, so the cell holds Baghdad's clock time. */
function toTimeCell(timeMs: number): CellObject {
  return {
    type: Date,
    value: toBaghdadTime(timeMs).startOf('second').utc(true).toDate(),
    format: 'yyyy-mm-dd hh:mm',
  };
}

function createOrdersSheet(
  { language, orders, summary: { totals } }: ReportData,
  labels: ReportLabels,
): SheetContent {
  const orderRows = orders.map((order) => [
    order.number,
    toTimeCell(order.deliveredAtMs),
    GOVERNORATE_NAMES[order.governorate][language],
    { ...toUserTextCell(order.items.map(({ title, qty }) => `${title} × ${qty}`).join('\n')), wrap: true },
    ...[order.subtotalIqd, order.deliveryFeeIqd, order.totalIqd].map(toNumberCell),
  ]);
  const totalCells = [totals.goodsIqd, totals.deliveryFeesIqd, totals.revenueIqd].map(toNumberCell);
  const totalRow = [{ value: labels.total }, {}, {}, {}, ...totalCells].map((cell) => ({
    ...cell,
    ...TOTAL_STYLE,
  }));
  return {
    name: labels.orders,
    columns: [
      [labels.orderNumber, 14],
      [labels.deliveredOn, 18],
      [labels.governorate, 16],
      [labels.items, 60],
      [appendCurrency(labels.goods, language), 20],
      [appendCurrency(labels.deliveryFees, language), 20],
      [appendCurrency(labels.total, language), 20],
    ],
    rows: [...orderRows, totalRow],
  };
}

function createSummarySheet(
  { language, storeName, summary }: ReportData,
  labels: ReportLabels,
): SheetContent {
  return {
    name: labels.summary,
    columns: [
      [labels.title, 28],
      [labels.currentPeriod, 24],
      [labels.previousPeriod, 24],
      [labels.change, 12],
    ],
    rows: [
      [labels.store, toUserTextCell(storeName)],
      [labels.from, toDayCell(summary.from), toDayCell(summary.previous.from)],
      [labels.to, toDayCell(summary.to), toDayCell(summary.previous.to)],
      ...listSummaryMetrics(summary, language).map(({ label, current, previous, change }) => [
        label,
        toNumberCell(current),
        toNumberCell(previous),
        change === null ? null : toPercentCell(change),
      ]),
    ],
  };
}

function createProductsSheet({ language, summary }: ReportData, labels: ReportLabels): SheetContent {
  return {
    name: labels.topProducts,
    columns: [
      [labels.product, 60],
      [labels.quantity, 12],
      [appendCurrency(labels.averagePrice, language), 20],
      [appendCurrency(labels.sales, language), 20],
      [labels.share, 12],
    ],
    rows: summary.topProducts.map(({ title, qty, averagePriceIqd, goodsIqd }) => [
      toUserTextCell(title),
      ...[qty, averagePriceIqd, goodsIqd].map(toNumberCell),
      toPercentCell(calculateShare(goodsIqd, summary.totals.goodsIqd)),
    ]),
  };
}

function createGovernoratesSheet({ language, summary }: ReportData, labels: ReportLabels): SheetContent {
  return {
    name: labels.salesByGovernorate,
    columns: [
      [labels.governorate, 20],
      [labels.orders, 12],
      [appendCurrency(labels.revenue, language), 20],
      [labels.share, 12],
    ],
    rows: summary.governorates.map(({ governorate, orderCount, revenueIqd }) => [
      GOVERNORATE_NAMES[governorate][language],
      toNumberCell(orderCount),
      toNumberCell(revenueIqd),
      toPercentCell(calculateShare(revenueIqd, summary.totals.revenueIqd)),
    ]),
  };
}

export function renderReportWorkbook(data: ReportData): Promise<Buffer> {
  const sheets = [createOrdersSheet, createSummarySheet, createProductsSheet, createGovernoratesSheet].map(
    (createSheet) => createSheet(data, REPORT_LABELS[data.language]),
  );
  return writeWorkbook(sheets, data.language);
}
