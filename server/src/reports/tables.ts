import type { Language } from '@nahar/shared/language';
import type { ReportFormat, ReportRequest } from '@nahar/shared/reports/types';
import type { Generated, Selectable } from 'kysely';

interface ReportsTable {
  id: Generated<string>;
  storeId: string;
  fromDay: string;
  toDay: string;
  format: ReportFormat;
  language: Language;
  status: Generated<ReportRequest['status']>;
  /** The time of the request, or of its latest retry. */
  queuedAt: Generated<string>;
}

export type ReportRow = Selectable<ReportsTable>;

declare module '../platform/database/tables' {
  interface Tables {
    reports: ReportsTable;
    deliveredLines: {
      orderId: string;
      storeId: string;
      productId: string;
      endedAt: string;
      goodsIqd: number;
      qty: number;
    };
    quarterlyProductTotals: {
      storeId: string;
      productId: string;
      quarterStart: string;
      goodsIqd: number;
      qty: number;
    };
  }
}
