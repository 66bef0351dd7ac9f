import type { Governorate } from '../geography/governorates';
import type { Language } from '../language';
import type { OrderItem } from '../orders/types';

/** Baghdad calendar days as `YYYY-MM-DD`. Both ends are inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

export const REPORT_FORMATS = ['pdf', 'xlsx'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export const REPORT_RETENTION_DAYS = 7;

export interface ReportRequest extends DayRange {
  id: string;
  storeId: string;
  format: ReportFormat;
  language: Language;
  status: 'queued' | 'ready' | 'failed';
  /** Null until the status is `ready`. Requires the bearer token. */
  fileUrl: string | null;
  createdAt: string;
}

export interface SalesFigures {
  /** Delivered orders only, like every amount in a report. */
  orderCount: number;
  revenueIqd: number;
}

export interface SalesTotals extends SalesFigures {
  goodsIqd: number;
  deliveryFeesIqd: number;
  averageOrderIqd: number;
  cancelledCount: number;
  rejectedCount: number;
  undeliveredCount: number;
}

export interface ProductSales extends Pick<OrderItem, 'productId' | 'title' | 'category' | 'photo' | 'qty'> {
  goodsIqd: number;
  averagePriceIqd: number;
}

export type SeriesInterval = 'day' | 'week' | 'month';

export interface SalesSummary extends DayRange {
  totals: SalesTotals;
  previous: DayRange & SalesTotals;
  interval: SeriesInterval;
  /** One entry per interval of the range, including those without sales. */
  series: (DayRange & SalesFigures)[];
  topProducts: ProductSales[];
  governorates: (SalesFigures & { governorate: Governorate })[];
}
