import type { Page } from '../api/pagination';

export const STAR_VALUES = [5, 4, 3, 2, 1] as const;
export type StarValue = (typeof STAR_VALUES)[number];

export interface Review {
  id: string;
  orderId: string;
  productId: string;
  productTitle: string;
  storeId: string;
  storeName: string;
  buyerId: string;
  /** Null for a former buyer. */
  buyerName: string | null;
  stars: number;
  text: string;
  /** The store's single reply. */
  reply: string | null;
  repliedAt: string | null;
  /** Set by an admin. A hidden review is listed for its author and for admins only. */
  hiddenReason: string | null;
  createdAt: string;
}

export interface RatingSummary {
  ratingAvg: number;
  ratingCount: number;
  starCounts: Record<StarValue, number>;
}

/** The first page carries the summary, regardless of the `stars` filter. */
export interface ReviewPage extends Page<Review> {
  summary?: RatingSummary;
}
