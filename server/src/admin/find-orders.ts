import type { AdminSearchQuery } from '@nahar/shared/admin/schemas';
import { OVERDUE_AFTER_DAYS } from '@nahar/shared/admin/types';
import type { Page } from '@nahar/shared/api/pagination';
import type { Order } from '@nahar/shared/orders/types';
import { parsePhone } from '@nahar/shared/phone/parse-phone';
import { normalizeDigits } from '@nahar/shared/text/digits';
import { sql, type RawBuilder } from 'kysely';
import { selectOrders, toOrder } from '../orders/select-orders';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';

export const IS_ORDER_OVERDUE = sql<boolean>`(
  orders.ended_at is null and orders.created_at < now() - make_interval(days => case orders.status
    when 'pending' then ${sql.lit(OVERDUE_AFTER_DAYS.pending)} else ${sql.lit(OVERDUE_AFTER_DAYS.open)}
  end)
)`;

function createSearchCondition(searchText: string): RawBuilder<boolean> {
  const { phone } = parsePhone(searchText);
  if (phone) return sql`orders.buyer_id = (select id from users where phone = ${phone})`;
  const orderNumber = Number(normalizeDigits(searchText).replace(/\D/g, ''));
  return Number.isSafeInteger(orderNumber) ? sql`orders.number = ${orderNumber}` : sql`false`;
}

/** `q` is an order number or the phone number of a buyer's account. Without it, lists the overdue orders. */
export async function listAdminOrders(context: ServerContext, query: AdminSearchQuery): Promise<Page<Order>> {
  const orders = selectOrders(context);
  const page = query.q
    ? await selectPage(orders.where(createSearchCondition(query.q)), 'orders.id', query)
    : await selectPage(orders.where(IS_ORDER_OVERDUE), 'orders.id', query, 'asc');
  return { ...page, items: page.items.map(toOrder) };
}
