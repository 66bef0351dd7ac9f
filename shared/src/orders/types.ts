import type { DeliveryAddress } from '../accounts/types';
import type { Page } from '../api/pagination';
import type { Category, SaleUnit } from '../catalogue/types';
import type { DeliveryTerms, StoreSummary } from '../stores/types';
import type { OrderParty, OrderStatus } from './status';

/** A line as it was when the order was placed. */
export interface OrderItem {
  productId: string;
  title: string;
  category: Category;
  saleUnit: SaleUnit;
  photo: string | null;
  unitPriceIqd: number;
  qty: number;
}

export interface OrderHistoryEntry {
  status: OrderStatus;
  at: string;
  byUserId: string;
  byParty: OrderParty;
  /** The staff member's name. Null for other parties, and in the buyer's view. */
  byName: string | null;
}

export interface Order {
  id: string;
  /** Short enough to read over the phone. */
  number: number;
  buyerId: string;
  /** Null for a former buyer. */
  buyerName: string | null;
  storeId: string;
  store: StoreSummary & { contactPhone: string | null };
  items: OrderItem[];
  subtotalIqd: number;
  deliveryFeeIqd: number;
  totalIqd: number;
  paymentMethod: 'cod';
  /** `city` and `details` are empty, and `phone` is null, once a former buyer's order has ended. */
  address: DeliveryAddress;
  phone: string | null;
  note: string;
  status: OrderStatus;
  /** Why the order was rejected, cancelled or undelivered. */
  reason: string | null;
  driverName: string | null;
  driverPhone: string | null;
  /** `YYYY-MM-DD` */
  expectedDay: string | null;
  history: OrderHistoryEntry[];
  createdAt: string;
}

export type OrderStatusCounts = Record<OrderStatus, number>;

/** The first page of an order list carries the count of each status, regardless of the `status` filter. */
export interface OrderPage extends Page<Order> {
  counts?: OrderStatusCounts;
}

/** Payload of the `order:status` socket event. */
export interface OrderStatusEvent {
  orderId: string;
  storeId: string;
  status: OrderStatus;
  at: string;
}

export interface QuoteLine extends OrderItem {
  /** The price before any offer. */
  priceIqd: number;
  stock: number;
}

/** One store's part of a quote, which becomes one order. */
export interface QuoteGroup {
  store: StoreSummary;
  lines: QuoteLine[];
  /** Null when the store does not deliver to the governorate. */
  delivery: DeliveryTerms | null;
  subtotalIqd: number;
  totalIqd: number;
}

/** The result of `POST /orders/quote`, also sent as `details.quote` when `POST /orders` conflicts with it. */
export interface Quote {
  groups: QuoteGroup[];
  /** Unknown or archived products, and products of stores that are not listed. */
  unavailableProductIds: string[];
  /** The sum over the groups that can be delivered. */
  totalIqd: number;
}
