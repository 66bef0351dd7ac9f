import type { PageQuery } from '@nahar/shared/api/pagination';
import type { OrderStatusFilter } from '@nahar/shared/orders/schemas';
import { isOrderOpen, ORDER_STATUSES, type OrderStatus } from '@nahar/shared/orders/status';
import type { OrderPage, OrderStatusCounts } from '@nahar/shared/orders/types';
import { parsePhone } from '@nahar/shared/phone/parse-phone';
import { normalizeDigits } from '@nahar/shared/text/digits';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import { addStaffNames, readOrders } from './select-orders';

const MAX_ORDER_NUMBER_LENGTH = 15;

interface OrderListQuery extends PageQuery {
  buyerId?: string;
  storeId?: string;
  status?: OrderStatusFilter;
  q?: string;
}

/** Matches a whole phone number, an order number, or the first or last digits of a phone number. */
function createSearchCondition(text: string): RawBuilder<boolean> {
  const { phone } = parsePhone(text);
  if (phone) return sql`orders.phone = ${phone}`;
  const digits = normalizeDigits(text).replace(/\D/g, '');
  if (digits === '' || digits.length > MAX_ORDER_NUMBER_LENGTH) return sql`false`;
  const nationalDigits = digits.replace(/^(00)?(964)?0?(?=7)/, '');
  return sql`(orders.number = ${digits} or orders.phone like ${`+964${nationalDigits}%`} or orders.phone like ${`%${digits}`})`;
}

function createScopeCondition({ buyerId, storeId, q }: OrderListQuery): RawBuilder<boolean> {
  const conditions: RawBuilder<unknown>[] = [];
  if (buyerId) conditions.push(sql`orders.buyer_id = ${buyerId}`);
  if (storeId) conditions.push(sql`orders.store_id = ${storeId}`);
  if (q) conditions.push(createSearchCondition(q));
  return sql`${sql.join(conditions, sql` and `)}`;
}

function listMatchingStatuses(filter: OrderStatusFilter): OrderStatus[] {
  if (filter === 'open' || filter === 'ended')
    return ORDER_STATUSES.filter((status) => isOrderOpen(status) === (filter === 'open'));
  return [filter];
}

async function countByStatus(
  { database }: ServerContext,
  scope: RawBuilder<boolean>,
): Promise<OrderStatusCounts> {
  const rows = await database
    .selectFrom('orders')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where(scope)
    .groupBy('status')
    .execute();
  const entries = ORDER_STATUSES.map((status) => [
    status,
    rows.find((row) => row.status === status)?.count ?? 0,
  ]);
  return Object.fromEntries(entries);
}

async function listOrders(context: ServerContext, query: OrderListQuery): Promise<OrderPage> {
  const scope = createScopeCondition(query);
  // Selecting only ids keeps a search through all of a store's orders an index-only scan.
  let orderIds = context.database.selectFrom('orders').select('id').where(scope);
  // Literals let the planner see that open orders are rare and choose the status index for them.
  if (query.status)
    orderIds = orderIds.where(
      'orders.status',
      'in',
      listMatchingStatuses(query.status).map((status) => sql.lit(status)),
    );
  const [page, counts] = await Promise.all([
    selectPage(orderIds, 'id', query),
    query.cursor ? undefined : countByStatus(context, scope),
  ]);
  const orders = await readOrders(
    context,
    page.items.map(({ id }) => id),
  );
  return { items: orders.reverse(), nextCursor: page.nextCursor, counts };
}

export function listBuyerOrders(
  context: ServerContext,
  buyerId: string,
  query: OrderListQuery,
): Promise<OrderPage> {
  return listOrders(context, { ...query, buyerId });
}

export async function listStoreOrders(
  context: ServerContext,
  storeId: string,
  query: OrderListQuery,
): Promise<OrderPage> {
  const page = await listOrders(context, { ...query, storeId });
  return { ...page, items: await addStaffNames(context, page.items) };
}
