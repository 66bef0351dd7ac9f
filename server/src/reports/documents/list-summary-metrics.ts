import type { Language } from '@nahar/shared/language';
import { appendCurrency, calculateChange } from '@nahar/shared/reports/format-report';
import { REPORT_LABELS } from '@nahar/shared/reports/labels';
import type { SalesSummary, SalesTotals } from '@nahar/shared/reports/types';

/** The rows of the summary table, in the PDF and the workbook alike. */
export function listSummaryMetrics({ totals, previous }: SalesSummary, language: Language) {
  const labels = REPORT_LABELS[language];
  const metrics: [keyof SalesTotals, string][] = [
    ['revenueIqd', appendCurrency(labels.revenue, language)],
    ['goodsIqd', appendCurrency(labels.goods, language)],
    ['deliveryFeesIqd', appendCurrency(labels.deliveryFees, language)],
    ['averageOrderIqd', appendCurrency(labels.averageOrder, language)],
    ['orderCount', labels.deliveredOrders],
    ['cancelledCount', labels.cancelledOrders],
    ['rejectedCount', labels.rejectedOrders],
    ['undeliveredCount', labels.undeliveredOrders],
  ];
  return metrics.map(([key, label]) => ({
    label,
    current: totals[key],
    previous: previous[key],
    change: calculateChange(totals[key], previous[key]),
  }));
}
