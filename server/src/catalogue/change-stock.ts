import type { OrderStatus } from '@nahar/shared/orders/status';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';

export interface StockChange {
  productId: string;
  delta: number;
  cause: 'created' | 'edited' | 'imported' | `order_${OrderStatus}`;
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
 * Builds the `with` queries that apply `changes` and record them in the ledger under `orderId`.
 * Each product appears at most once in `changes`, and the caller has locked the rows.
 */
export function buildStockChangeQueries(
  userId: string,
  changes: StockChange[],
  orderId: Expression<string> | string | null,
): RawBuilder<unknown> {
  return sql`
    ledger_entries as (
      insert into stock_ledger (product_id, delta, cause, order_id, user_id)
      select *, ${orderId}::uuid, ${userId}::uuid from unnest(
        ${changes.map((change) => change.productId)}::uuid[],
        ${changes.map((change) => change.delta)}::integer[],
        ${changes.map((change) => change.cause)}::text[]
      )
      returning product_id, delta
    ),
    changed_products as (
      update products set stock = stock + delta from ledger_entries where products.id = product_id
    )
  `;
}

/** Runs `buildStockChangeQueries` as a statement of its own. */
export async function changeStock(
  { database }: ServerContext,
  userId: string,
  changes: StockChange[],
  orderId: string | null = null,
): Promise<void> {
  await sql`with ${buildStockChangeQueries(userId, changes, orderId)} select`.execute(database);
}
