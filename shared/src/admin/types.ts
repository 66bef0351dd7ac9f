import type { ProductCard } from '../catalogue/types';
import type { Governorate } from '../geography/governorates';
import type { Store, StoreStatus } from '../stores/types';

/** An order is overdue once it has been pending, or open in any status, for this long. */
export const OVERDUE_AFTER_DAYS = { pending: 1, open: 7 } as const;

export interface AdminOverview {
  storeCounts: Record<StoreStatus, number>;
  overdueOrderCount: number;
  hiddenProductCount: number;
  blockedBuyerCount: number;
}

export interface AdminStore extends Required<Store> {
  /** Null, like `ownerPhone`, once the owner of a closed store has deleted the account. */
  ownerName: string | null;
  ownerPhone: string | null;
  submittedAt: string;
}

export interface AdminStoreDetail extends AdminStore {
  activeProductCount: number;
  pendingOrderCount: number;
}

export interface ModeratedProduct extends Pick<
  ProductCard,
  'id' | 'title' | 'category' | 'photo' | 'priceIqd' | 'offerPriceIqd' | 'store'
> {
  hiddenReason?: string | null;
}

export interface AdminBuyer {
  id: string;
  name: string | null;
  phone: string;
  governorate: Governorate | null;
  orderingBlocked: boolean;
  /** Also null for a block that was carried over from a deleted account with the same phone. */
  blockReason: string | null;
  orderCounts: { total: number; delivered: number; cancelled: number; undelivered: number };
}
