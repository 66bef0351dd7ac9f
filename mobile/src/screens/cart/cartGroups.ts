import { calculateSubtotal } from '@nahar/shared/orders/calculate-quote';
import type { Quote } from '@nahar/shared/orders/types';
import type { DeliveryTerms, StoreSummary } from '@nahar/shared/stores/types';
import type { CartItem } from '../../store/cartSlice';

export interface CartLine {
  /** The line as it is stored, with the price that the buyer last accepted. */
  storedItem: CartItem;
  /** The line with the server's current title, photo and price. */
  item: CartItem;
  /** Both are undefined until the line is quoted. */
  listPriceIqd?: number;
  stock?: number;
  issue: 'unavailable' | 'soldOut' | 'lowStock' | null;
}

export interface CartGroup {
  store: StoreSummary;
  lines: CartLine[];
  /** Null when the store does not deliver to the governorate; undefined without a quote for the store. */
  delivery: DeliveryTerms | null | undefined;
  subtotalIqd: number;
  totalIqd: number;
}

function findStockIssue(qty: number, stock: number): CartLine['issue'] {
  if (stock === 0) return 'soldOut';
  return qty > stock ? 'lowStock' : null;
}

function toCartLine(storedItem: CartItem, quote: Quote | undefined): CartLine {
  const { productId, qty } = storedItem;
  const quotedLine = quote?.groups
    .flatMap((group) => group.lines)
    .find((line) => line.productId === productId);
  if (!quotedLine) {
    return {
      storedItem,
      item: storedItem,
      issue: quote?.unavailableProductIds.includes(productId) ? 'unavailable' : null,
    };
  }
  const { priceIqd, stock, ...currentFields } = quotedLine;
  return {
    storedItem,
    item: { ...storedItem, ...currentFields, qty },
    listPriceIqd: priceIqd,
    stock,
    issue: findStockIssue(qty, stock),
  };
}

/** Groups the cart by store. Quantities come from the cart, so totals follow an edit before the next quote. */
export function buildCartGroups(items: CartItem[], quote: Quote | undefined): CartGroup[] {
  const storesById = new Map(items.map((item) => [item.storeId, item.store]));
  return [...storesById.values()].map((store) => {
    const quotedGroup = quote?.groups.find((group) => group.store.id === store.id);
    const lines = items.filter((item) => item.storeId === store.id).map((item) => toCartLine(item, quote));
    const subtotalIqd = calculateSubtotal(
      lines.filter((line) => line.issue !== 'unavailable').map((line) => line.item),
    );
    const delivery = quotedGroup?.delivery;
    return {
      store: quotedGroup?.store ?? store,
      lines,
      delivery,
      subtotalIqd,
      totalIqd: subtotalIqd + (delivery?.feeIqd ?? 0),
    };
  });
}

/** A store that does not deliver to the governorate stays in the cart while the rest is ordered. */
export function listDeliverableGroups(groups: CartGroup[]): CartGroup[] {
  return groups.filter((group) => group.delivery !== null);
}

export function hasLineIssues(groups: CartGroup[]): boolean {
  return groups.some((group) => group.lines.some((line) => line.issue !== null));
}
