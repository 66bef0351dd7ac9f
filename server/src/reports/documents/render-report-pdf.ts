import { toBaghdadTime } from '@nahar/shared/dates/baghdad-time';
import { GOVERNORATE_NAMES } from '@nahar/shared/geography/governorates';
import { formatIqd } from '@nahar/shared/money/iqd';
import {
  appendCurrency,
  calculateShare,
  formatAxisLabel,
  formatChange,
  formatDayRange,
  formatPercent,
} from '@nahar/shared/reports/format-report';
import { REPORT_LABELS } from '@nahar/shared/reports/labels';
import { isolateText } from '@nahar/shared/text/bidi';
import { formatNumber } from '@nahar/shared/text/numbers';
import { PDFDocument } from 'pdf-lib';
import { compilePdf } from './compile-pdf';
import { listSummaryMetrics } from './list-summary-metrics';
import type { ReportData } from './types';

/** Typst takes about 30 KB of memory per row, so the order list compiles in batches of whole pages. */
const ORDERS_PER_BATCH = 250;

function createPageData({ language, storeName, summary }: ReportData, pageOffset: number) {
  return {
    language,
    pageOffset,
    labels: REPORT_LABELS[language],
    storeName: isolateText(storeName),
    range: formatDayRange(summary, language),
  };
}

function compileOrderPages(data: ReportData, pageOffset: number): Buffer {
  const { language, orders } = data;
  const labels = REPORT_LABELS[language];
  const amountLabels = [labels.goods, labels.deliveryFees, labels.total].map((label) =>
    appendCurrency(label, language),
  );
  return compilePdf('report-orders.typ', {
    ...createPageData(data, pageOffset),
    header: [labels.orderNumber, labels.deliveredOn, labels.governorate, ...amountLabels],
    rows: orders.map((order) => [
      String(order.number),
      toBaghdadTime(order.deliveredAtMs).format('YYYY/MM/DD'),
      GOVERNORATE_NAMES[order.governorate][language],
      formatNumber(order.subtotalIqd),
      formatNumber(order.deliveryFeeIqd),
      formatNumber(order.totalIqd),
    ]),
  });
}

function createChart({ language, summary: { series, interval } }: ReportData) {
  const maxRevenueIqd = Math.max(...series.map((bucket) => bucket.revenueIqd));
  return {
    title: REPORT_LABELS[language].series[interval],
    maxLabel: formatIqd(maxRevenueIqd, language),
    bars: series.map(({ from, revenueIqd }) => ({
      label: formatAxisLabel(from, interval),
      ratio: calculateShare(revenueIqd, maxRevenueIqd),
    })),
  };
}

function compileSummaryPages(data: ReportData): Buffer {
  const { language, summary } = data;
  const { totals } = summary;
  const labels = REPORT_LABELS[language];
  return compilePdf('report-summary.typ', {
    ...createPageData(data, 0),
    previousRange: formatDayRange(summary.previous, language),
    cards: [
      [labels.revenue, formatIqd(totals.revenueIqd, language)],
      [labels.deliveredOrders, formatNumber(totals.orderCount)],
      [labels.averageOrder, formatIqd(totals.averageOrderIqd, language)],
    ],
    metrics: listSummaryMetrics(summary, language).map(({ label, current, previous, change }) => [
      label,
      formatNumber(current),
      formatNumber(previous),
      change === null ? '–' : formatChange(change),
    ]),
    chart: createChart(data),
    products: summary.topProducts.map((product) => [
      isolateText(product.title),
      formatNumber(product.qty),
      formatIqd(product.averagePriceIqd, language),
      formatIqd(product.goodsIqd, language),
      formatPercent(calculateShare(product.goodsIqd, totals.goodsIqd)),
    ]),
    governorates: summary.governorates.map(({ governorate, orderCount, revenueIqd }) => [
      GOVERNORATE_NAMES[governorate][language],
      formatNumber(orderCount),
      formatIqd(revenueIqd, language),
      formatPercent(calculateShare(revenueIqd, totals.revenueIqd)),
    ]),
  });
}

async function appendPages(report: PDFDocument, content: Buffer): Promise<void> {
  const part = await PDFDocument.load(content);
  for (const page of await report.copyPages(part, part.getPageIndices())) report.addPage(page);
}

/** Typst lays out all text. pdf-lib, which cannot shape Arabic, only concatenates the finished pages. */
export async function renderReportPdf(data: ReportData): Promise<Uint8Array> {
  const report = await PDFDocument.create();
  report.setTitle(REPORT_LABELS[data.language].title);
  report.setLanguage(data.language);

  await appendPages(report, compileSummaryPages(data));
  for (let offset = 0; offset < data.orders.length; offset += ORDERS_PER_BATCH) {
    const orders = data.orders.slice(offset, offset + ORDERS_PER_BATCH);
    await appendPages(report, compileOrderPages({ ...data, orders }, report.getPageCount()));
  }
  return report.save({ useObjectStreams: false });
}
