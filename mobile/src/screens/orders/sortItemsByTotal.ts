import type { OrderItem } from '@nahar/shared/orders/types';

/** Sorts by line total, descending, so that a summary of an order leads with its main purchase. */
export function sortItemsByTotal(items: OrderItem[]): OrderItem[] {
  return [...items].sort(
    (first, second) => second.qty * second.unitPriceIqd - first.qty * first.unitPriceIqd,
  );
}
