import type { OrderStatus } from '@nahar/shared/orders/status';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';

export interface StockChange {
  productId: string;
  delta: number;
  cause: 'created' | 'edited' | 'imported' | `order_${OrderStatus}`;
  orderId?: string;
}

/** Locks product rows in id order, the order that every writer uses. */
export async function lockProducts({ database }: ServerContext, productIds: string[]): Promise<void> {
  await database
    .selectFrom('products')
    .select('id')
    .where(equalsAny('id', productIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Applies stock changes and records them in the ledger, in one statement.
 * Each product appears at most once in `changes`, and the caller has locked the rows.
 */
export async function changeStock(
  { database }: ServerContext,
  userId: string,
  changes: StockChange[],
): Promise<void> {
  await sql`
    with entries as (
      insert into stock_ledger (product_id, delta, cause, order_id, user_id)
      select *, ${userId}::uuid from unnest(
        ${changes.map((change) => change.productId)}::uuid[],
        ${changes.map((change) => change.delta)}::integer[],
        ${changes.map((change) => change.cause)}::text[],
        ${changes.map((change) => change.orderId)}::uuid[]
      )
      returning product_id, delta
    )
    update products set stock = stock + entries.delta from entries where products.id = entries.product_id
  `.execute(database);
}
