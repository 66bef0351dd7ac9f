import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { toPage } from '../platform/database/pagination';

/** Like `selectPage`, but oldest first, so that the longest wait is served first. */
export async function selectQueuePage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const id = sql.ref(idColumn);
  const remaining = cursor ? query.where(id, '>', cursor) : query;
  const rows = await remaining
    .orderBy(id)
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => row.id);
}
