import type { Governorate } from '@nahar/shared/geography/governorates';
import type { OrderStatus } from '@nahar/shared/orders/status';
import type { OrderHistoryEntry, OrderItem } from '@nahar/shared/orders/types';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface OrdersTable {
  id: Generated<string>;
  number: Generated<number>;
  buyerId: string;
  storeId: string;
  items: OrderItem[];
  subtotalIqd: number;
  deliveryFeeIqd: number;
  totalIqd: GeneratedAlways<number>;
  governorate: Governorate;
  city: string;
  addressDetails: string;
  phone: string | null;
  note: Generated<string>;
  status: Generated<OrderStatus>;
  reason: string | null;
  driverName: string | null;
  driverPhone: string | null;
  /** The store's delivery time when the order was placed. */
  deliveryDays: number | null;
  expectedDay: string | null;
  /** Names are resolved when the order is read, so that a deleted account leaves none here. */
  history: Omit<OrderHistoryEntry, 'byName'>[];
  createdAt: Generated<string>;
  endedAt: string | null;
}

export type OrderRow = Selectable<OrdersTable>;

/** The ended orders of one store, Baghdad day, status and governorate. Triggers maintain it. */
interface DailyOrderTotalsTable {
  storeId: string;
  day: string;
  status: OrderStatus;
  governorate: Governorate;
  orderCount: number;
  goodsIqd: number;
  revenueIqd: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    orders: OrdersTable;
    dailyOrderTotals: DailyOrderTotalsTable;
    checkouts: { buyerId: string; idempotencyKey: string; requestHash: string; orderIds: string[] };
    orderReminders: { storeId: string; sentAt: string };
  }
}
