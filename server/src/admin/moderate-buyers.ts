import type { AdminSearchQuery, BuyerBlockInput } from '@nahar/shared/admin/schemas';
import type { AdminBuyer } from '@nahar/shared/admin/types';
import type { Page } from '@nahar/shared/api/pagination';
import { parsePhone } from '@nahar/shared/phone/parse-phone';
import { sql, type NotNull } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import { runTransaction } from '../platform/database/transaction';
import { recordAuditEntry } from './record-audit-entry';

const ORDER_COUNTS = sql<AdminBuyer['orderCounts']>`(
  select json_build_object(
    'total', count(*),
    'delivered', count(*) filter (where status = 'delivered'),
    'cancelled', count(*) filter (where status = 'cancelled'),
    'undelivered', count(*) filter (where status = 'undelivered')
  ) from orders where buyer_id = users.id
)`;

const BLOCK_REASON = sql<string | null>`(
  select reason from audit_entries
  where users.ordering_blocked and subject_user_id = users.id and action = 'buyer_blocked'
  order by id desc limit 1
)`;

function selectBuyers({ database }: ServerContext) {
  return database
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'governorate', 'orderingBlocked'])
    .select([ORDER_COUNTS.as('orderCounts'), BLOCK_REASON.as('blockReason')])
    .where('deleted', '=', false)
    .$narrowType<{ phone: NotNull }>();
}

/** `q` is a whole phone number. Without it, lists the blocked buyers. */
export async function listBuyers(context: ServerContext, query: AdminSearchQuery): Promise<Page<AdminBuyer>> {
  const buyers = selectBuyers(context);
  if (!query.q) return selectPage(buyers.where('orderingBlocked', '=', sql.lit(true)), 'id', query);
  const { phone } = parsePhone(query.q);
  return { items: phone ? await buyers.where('phone', '=', phone).execute() : [], nextCursor: null };
}

export function getBuyer(context: ServerContext, buyerId: string): Promise<AdminBuyer> {
  return selectBuyers(context)
    .where('id', '=', buyerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Buyer'));
}

/** A blocked buyer keeps their account and their existing orders, and cannot place new ones. */
export function setOrderingBlocked(
  context: ServerContext,
  adminId: string,
  buyerId: string,
  { orderingBlocked, reason }: BuyerBlockInput,
): Promise<AdminBuyer> {
  return runTransaction(context, async (transaction) => {
    const changedBuyer = await transaction.database
      .updateTable('users')
      .set({ orderingBlocked })
      .where('id', '=', buyerId)
      .where('orderingBlocked', '<>', orderingBlocked)
      .returning('id')
      .executeTakeFirst();
    if (changedBuyer) {
      const action = orderingBlocked ? 'buyer_blocked' : 'buyer_unblocked';
      await recordAuditEntry(transaction, { actorId: adminId, action, subjectUserId: buyerId, reason });
    }
    return getBuyer(transaction, buyerId);
  });
}
