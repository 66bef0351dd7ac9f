import { getEffectivePrice } from '../catalogue/price';
import type { Product } from '../catalogue/types';
import type { Governorate } from '../geography/governorates';
import { getDeliveryTerms } from '../stores/delivery';
import type { StoreDeliverySettings, StoreSummary } from '../stores/types';
import type { RequestedItem } from './schemas';
import type { OrderItem, Quote, QuoteGroup, QuoteLine } from './types';

type LineProduct = Pick<
  Product,
  'id' | 'title' | 'category' | 'saleUnit' | 'photos' | 'priceIqd' | 'offerPriceIqd' | 'stock'
>;

/** A listed product, with its store and the store's delivery settings. */
export interface OrderableProduct extends LineProduct, StoreDeliverySettings {
  store: StoreSummary;
}

export function calculateSubtotal(lines: Pick<OrderItem, 'unitPriceIqd' | 'qty'>[]): number {
  return lines.reduce((sum, line) => sum + line.unitPriceIqd * line.qty, 0);
}

function sumQuantitiesByProduct(items: RequestedItem[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of items) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

export function toOrderItem(product: LineProduct, qty: number): OrderItem {
  const { id, title, category, saleUnit, photos } = product;
  return {
    productId: id,
    title,
    category,
    saleUnit,
    photo: photos[0] ?? null,
    unitPriceIqd: getEffectivePrice(product),
    qty,
  };
}

function toQuoteLine(product: LineProduct, qty: number): QuoteLine {
  return { ...toOrderItem(product, qty), priceIqd: product.priceIqd, stock: product.stock };
}

/** Prices the items, with one group and one delivery fee per store. Repeated products become one line. */
export function calculateQuote(
  items: RequestedItem[],
  products: OrderableProduct[],
  governorate: Governorate | null | undefined,
): Quote {
  const groupsByStoreId = new Map<string, Pick<QuoteGroup, 'store' | 'lines' | 'delivery'>>();
  const unavailableProductIds: string[] = [];

  for (const [productId, qty] of sumQuantitiesByProduct(items)) {
    const product = products.find(({ id }) => id === productId);
    if (!product) {
      unavailableProductIds.push(productId);
      continue;
    }
    const { store } = product;
    const group = groupsByStoreId.get(store.id) ?? {
      store,
      lines: [],
      delivery: getDeliveryTerms(product, governorate),
    };
    group.lines.push(toQuoteLine(product, qty));
    groupsByStoreId.set(store.id, group);
  }

  const groups = [...groupsByStoreId.values()].map((group) => {
    const subtotalIqd = calculateSubtotal(group.lines);
    return { ...group, subtotalIqd, totalIqd: subtotalIqd + (group.delivery?.feeIqd ?? 0) };
  });
  const totalIqd = groups.reduce((sum, group) => sum + (group.delivery ? group.totalIqd : 0), 0);
  return { groups, unavailableProductIds, totalIqd };
}
