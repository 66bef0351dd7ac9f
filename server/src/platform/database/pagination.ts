import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export function toPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? getCursor(lastItem) : null };
}

/** Executes a query as one page, newest first by default. `idColumn` is the time-ordered column selected as `id`. */
export async function selectPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: string,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const remaining = cursor ? query.where(sql.ref(idColumn), direction === 'desc' ? '<' : '>', cursor) : query;
  const rows = await remaining
    .orderBy(sql.ref(idColumn), direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => row.id);
}
