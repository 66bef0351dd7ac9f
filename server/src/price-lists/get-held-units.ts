import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';

/** Returns, by product id, the units that are sold but still on the store's shelf. */
export async function getHeldUnits(
  { database }: ServerContext,
  storeId: string,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; qty: number }>`
    select item."productId" as id, sum(item.qty) as qty
    from orders, jsonb_to_recordset(items) as item ("productId" uuid, qty integer)
    where store_id = ${storeId} and status in ('pending', 'confirmed')
    group by item."productId"
  `.execute(database);
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}
