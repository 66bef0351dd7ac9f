import { toJsonb } from '@nahar/server/platform/database/expressions';
import type { Tables } from '@nahar/server/platform/database/tables';
import type { OrderRow } from '@nahar/server/orders/tables';
import type { User } from '@nahar/shared/accounts/types';
import type { Product } from '@nahar/shared/catalogue/types';
import { addDays, getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { DISTRICTS } from '@nahar/shared/geography/districts';
import { toOrderItem } from '@nahar/shared/orders/calculate-quote';
import { isOrderOpen, type OrderStatus } from '@nahar/shared/orders/status';
import type { OrderItem } from '@nahar/shared/orders/types';
import { getDeliveryTerms } from '@nahar/shared/stores/delivery';
import type { InsertObject } from 'kysely';
import { createSeededRandom, type Random } from '../seeded-random';
import { addMinutes, createBackdatedColumns, DAY_MINUTES } from './backdating';
import type { DemoStore } from './seed-stores';

export interface OrderPlan {
  store: DemoStore;
  buyer: User;
  status: OrderStatus;
  placedAt: Date;
}

/** The statuses that follow `pending` on the way to each status. */
const STATUS_PATHS: Record<OrderStatus, OrderStatus[]> = {
  pending: [],
  confirmed: ['confirmed'],
  shipped: ['confirmed', 'shipped'],
  delivered: ['confirmed', 'shipped', 'delivered'],
  undelivered: ['confirmed', 'shipped', 'undelivered'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

/** How long after an order is placed it reaches each status. */
export const STATUS_DELAY_MINUTES: Record<OrderStatus, number> = {
  pending: 0,
  cancelled: 12,
  confirmed: 23,
  rejected: 41,
  shipped: 197,
  delivered: DAY_MINUTES + 64,
  undelivered: DAY_MINUTES + 131,
};

const REASONS: Partial<Record<OrderStatus, string[]>> = {
  rejected: ['نفدت الكمية', 'لا يمكننا التوصيل إلى هذا العنوان حالياً'],
  undelivered: ['رفض المشتري الاستلام', 'تعذّر الاتصال بالمشتري'],
};
const QUARTERS = ['حي المعلمين', 'حي الجامعة', 'حي الشهداء', 'حي السلام', 'حي الضباط', 'حي المهندسين'];
const LANDMARKS = [
  'قرب الجامع الكبير',
  'مقابل المركز الصحي',
  'خلف السوق',
  'قرب محطة الوقود',
  'مجاور المدرسة الابتدائية',
];
const NOTES = ['', '', '', 'الرجاء الاتصال قبل الوصول بساعة.', 'التسليم بعد الرابعة عصراً إن أمكن.'];
const DRIVER_NAMES = ['أبو علي', 'أبو مصطفى', 'كرار جبار', 'سيف عادل'];
const DRIVER_PHONE = '+9647500000001';

/** The address is seeded by the phone number, so a buyer has the same one on every order. */
export function generateAddress(buyer: User) {
  const random = createSeededRandom(Number(buyer.phone.slice(-9)));
  const governorate = buyer.governorate ?? 'baghdad';
  return {
    governorate,
    details: `${random.pickItem(QUARTERS)}، زقاق ${random.getInteger(3, 60)}، ${random.pickItem(LANDMARKS)}`,
    city: random.pickItem(DISTRICTS[governorate]).ar,
  };
}

function generateQuantity(random: Random, product: Product): number {
  if (product.saleUnit === 'metre') return random.getInteger(2, 10) * 10;
  if (product.category === 'panel') return random.getInteger(1, 6) * 2;
  return product.category === 'accessory' || product.batteryType === 'gel' ? random.getInteger(2, 4) : 1;
}

function generateItem(random: Random, product: Product): OrderItem {
  return toOrderItem(product, generateQuantity(random, product));
}

function createHistory({ store, buyer, status, placedAt }: OrderPlan): OrderRow['history'] {
  const statuses: OrderStatus[] = ['pending', ...STATUS_PATHS[status]];
  return statuses.map((stepStatus) => {
    const isByBuyer = stepStatus === 'pending' || stepStatus === 'cancelled';
    return {
      status: stepStatus,
      at: addMinutes(placedAt, STATUS_DELAY_MINUTES[stepStatus]).toISOString(),
      byUserId: isByBuyer ? buyer.id : store.owner.id,
      byParty: isByBuyer ? 'buyer' : 'store',
    };
  });
}

/** Returns a row of `orders` that holds a few of `products`. */
export function generateOrder(
  random: Random,
  plan: OrderPlan,
  products: Product[],
): InsertObject<Tables, 'orders'> {
  const { store, buyer, status, placedAt } = plan;
  const { governorate, city, details } = generateAddress(buyer);
  const delivery = getDeliveryTerms(store, governorate);
  if (!delivery) throw new Error(`Store ${store.id} does not deliver to governorate ${governorate}`);

  const items = random
    .pickItems(products, random.getInteger(1, 3))
    .map((product) => generateItem(random, product));
  const history = createHistory(plan);
  const hasReached = (stepStatus: OrderStatus) => STATUS_PATHS[status].includes(stepStatus);
  return {
    ...createBackdatedColumns(placedAt),
    ...(hasReached('confirmed') && { expectedDay: addDays(getBaghdadDay(placedAt), delivery.days ?? 1) }),
    ...(hasReached('shipped') && { driverName: random.pickItem(DRIVER_NAMES), driverPhone: DRIVER_PHONE }),
    buyerId: buyer.id,
    storeId: store.id,
    items: toJsonb(items),
    subtotalIqd: items.reduce((sum, item) => sum + item.unitPriceIqd * item.qty, 0),
    deliveryFeeIqd: delivery.feeIqd,
    deliveryDays: delivery.days,
    governorate,
    city,
    addressDetails: details,
    phone: buyer.phone,
    note: random.pickItem(NOTES),
    status,
    reason: REASONS[status] ? random.pickItem(REASONS[status]) : null,
    history: toJsonb(history),
    endedAt: isOrderOpen(status) ? null : history.at(-1)?.at,
  };
}
