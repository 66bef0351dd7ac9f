import { sql } from 'kysely';

/** Lists the products whose stock differs from their ledger, or whose ledger ever fell below zero. */
export async function listLedgerViolations(database) {
  const { rows } = await sql`
    select products.id, products.stock, sum(entries.delta) as ledger_total, min(entries.balance) as min_balance
    from products
    left join (
      select product_id, delta, sum(delta) over (partition by product_id order by id) as balance from stock_ledger
    ) entries on entries.product_id = products.id
    group by products.id
    having products.stock <> coalesce(sum(entries.delta), 0) or min(entries.balance) < 0
  `.execute(database);
  return rows;
}
