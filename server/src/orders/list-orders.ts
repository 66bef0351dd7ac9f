import type { PageQuery } from '@nahar/shared/api/pagination';
import type { OrderStatusFilter } from '@nahar/shared/orders/schemas';
import { isOrderOpen, ORDER_STATUSES, type OrderStatus } from '@nahar/shared/orders/status';
import type { OrderPage } from '@nahar/shared/orders/types';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import { countOrdersByStatus } from './count-orders';
import {
  buildStatusCondition,
  listSearchConditions,
  selectPartyOrders,
  type OrderScope,
} from './filter-orders';
import { addStaffNames, readOrders } from './select-orders';

interface OrderListQuery extends PageQuery, OrderScope {
  status?: OrderStatusFilter;
}

function listMatchingStatuses(filter: OrderStatusFilter): OrderStatus[] {
  if (filter === 'open' || filter === 'ended')
    return ORDER_STATUSES.filter((status) => isOrderOpen(status) === (filter === 'open'));
  return [filter];
}

async function listOrders(context: ServerContext, query: OrderListQuery): Promise<OrderPage> {
  const { q, status } = query;
  // Selecting only ids keeps a scan through a store's orders index-only.
  let orderIds = selectPartyOrders(context, query).select('id');
  if (q) orderIds = orderIds.where(({ or }) => or(listSearchConditions(q)));
  if (status) orderIds = orderIds.where(buildStatusCondition(listMatchingStatuses(status)));
  const [page, counts] = await Promise.all([
    selectPage(orderIds, 'id', query),
    query.cursor ? undefined : countOrdersByStatus(context, query),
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
