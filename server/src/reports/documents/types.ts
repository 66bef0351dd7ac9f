import type { Governorate } from '@nahar/shared/geography/governorates';
import type { Language } from '@nahar/shared/language';
import type { Order, OrderItem } from '@nahar/shared/orders/types';
import type { ReportFormat, SalesSummary } from '@nahar/shared/reports/types';

export interface DeliveredOrder extends Pick<
  Order,
  'number' | 'subtotalIqd' | 'deliveryFeeIqd' | 'totalIqd'
> {
  deliveredAtMs: number;
  governorate: Governorate;
  /** Empty for a PDF, which lists no items. */
  items: Pick<OrderItem, 'title' | 'qty'>[];
}

export interface ReportData {
  language: Language;
  storeName: string;
  summary: SalesSummary;
  orders: DeliveredOrder[];
}

export type DocumentRequest =
  | { type: 'slip'; order: Order }
  | ({ type: 'report'; format: ReportFormat; ordersJson: string } & Omit<ReportData, 'orders'>);
