import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    reviews: {
      id: Generated<string>;
      orderId: string;
      productId: string;
      storeId: string;
      buyerId: string;
      stars: number;
      text: Generated<string>;
      reply: string | null;
      repliedAt: string | null;
      hiddenReason: string | null;
      createdAt: Generated<string>;
    };
  }
}
