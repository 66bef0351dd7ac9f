import type { LocalizedText } from '../language';

export const ORDER_STATUSES = [
  'pending',
  'confirmed',
  'shipped',
  'delivered',
  'rejected',
  'cancelled',
  'undelivered',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['pending', 'confirmed', 'shipped'];

export const ORDER_STATUS_LABELS: Record<OrderStatus, LocalizedText> = {
  pending: { ar: 'قيد الانتظار', en: 'Pending' },
  confirmed: { ar: 'تم التأكيد', en: 'Confirmed' },
  shipped: { ar: 'تم الشحن', en: 'Shipped' },
  delivered: { ar: 'تم التسليم', en: 'Delivered' },
  rejected: { ar: 'مرفوض', en: 'Rejected' },
  cancelled: { ar: 'ملغى', en: 'Cancelled' },
  undelivered: { ar: 'تعذّر التسليم', en: 'Undelivered' },
};

export type OrderParty = 'buyer' | 'store' | 'admin';

export interface OrderTransition {
  from: OrderStatus;
  to: OrderStatus;
  parties: readonly OrderParty[];
  requiresReason: boolean;
  restoresStock: boolean;
}

/** Every allowed status change. */
export const ORDER_TRANSITIONS: readonly OrderTransition[] = [
  { from: 'pending', to: 'confirmed', parties: ['store'], requiresReason: false, restoresStock: false },
  { from: 'pending', to: 'rejected', parties: ['store', 'admin'], requiresReason: true, restoresStock: true },
  { from: 'pending', to: 'cancelled', parties: ['buyer'], requiresReason: false, restoresStock: true },
  { from: 'confirmed', to: 'shipped', parties: ['store'], requiresReason: false, restoresStock: false },
  {
    from: 'confirmed',
    to: 'undelivered',
    parties: ['store', 'admin'],
    requiresReason: true,
    restoresStock: true,
  },
  { from: 'shipped', to: 'delivered', parties: ['store'], requiresReason: false, restoresStock: false },
  {
    from: 'shipped',
    to: 'undelivered',
    parties: ['store', 'admin'],
    requiresReason: true,
    restoresStock: true,
  },
];

export function findTransition(from: OrderStatus, to: OrderStatus): OrderTransition | undefined {
  return ORDER_TRANSITIONS.find((transition) => transition.from === from && transition.to === to);
}

export function listNextStatuses(from: OrderStatus, party: OrderParty): OrderStatus[] {
  return ORDER_TRANSITIONS.filter(
    (transition) => transition.from === from && transition.parties.includes(party),
  ).map((transition) => transition.to);
}

export function isOrderOpen(status: OrderStatus): boolean {
  return OPEN_ORDER_STATUSES.includes(status);
}

/** True when `candidate` is reachable from `current`, so an out-of-order event can be ignored. */
export function isLaterStatus(candidate: OrderStatus, current: OrderStatus): boolean {
  return ORDER_TRANSITIONS.some(
    ({ from, to }) => from === current && (to === candidate || isLaterStatus(candidate, to)),
  );
}
