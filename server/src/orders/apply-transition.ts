import { addDays, getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import type { MoveOrderInput } from '@nahar/shared/orders/schemas';
import { findTransition, isOrderOpen, type OrderParty } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { changeStock, lockProducts } from '../catalogue/change-stock';
import { ApiError, createFieldError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { toJsonb } from '../platform/database/expressions';
import { announceOrderStatus } from './announce-order-status';
import { eraseEndedOrderDetails } from './erase-order-details';
import { readOrder } from './get-order';
import type { OrderRow } from './tables';

export interface OrderActor {
  userId: string;
  parties: OrderParty[];
}

function getDeliveryChanges(
  order: OrderRow,
  input: MoveOrderInput,
): Partial<Pick<OrderRow, 'expectedDay' | 'driverName' | 'driverPhone'>> {
  const today = getBaghdadDay();
  if (input.status === 'confirmed' && order.deliveryDays !== null)
    return { expectedDay: addDays(today, order.deliveryDays) };
  if (input.status !== 'shipped') return {};
  const estimatedDay = order.expectedDay !== null && order.expectedDay >= today ? order.expectedDay : null;
  return {
    driverName: input.driverName || null,
    driverPhone: input.driverPhone,
    expectedDay: input.expectedDay ?? estimatedDay,
  };
}

async function restoreStock(
  context: ServerContext,
  order: OrderRow,
  userId: string,
  { status }: MoveOrderInput,
): Promise<void> {
  await lockProducts(
    context,
    order.items.map((item) => item.productId),
  );
  await changeStock(
    context,
    userId,
    order.items.map(({ productId, qty }) => ({ productId, delta: qty, cause: `order_${status}` })),
    order.id,
  );
}

/** Moves an order that the current transaction has locked, so its stock is restored at most once. */
export async function applyTransition(
  context: ServerContext,
  order: OrderRow & { buyerDeleted: boolean },
  actor: OrderActor,
  input: MoveOrderInput,
): Promise<Order> {
  const { status } = input;
  const transition = findTransition(order.status, status);
  if (!transition) {
    throw new ApiError('invalid_move', `An order cannot move from ${order.status} to ${status}`, {
      status: order.status,
    });
  }
  const byParty = actor.parties.find((party) => transition.parties.includes(party));
  if (!byParty)
    throw new ApiError('forbidden', `Only ${transition.parties.join(' or ')} can set status ${status}`);
  if (transition.requiresReason && !input.reason) throw createFieldError('reason', 'required');

  const at = new Date().toISOString();
  await context.database
    .updateTable('orders')
    .set({
      ...getDeliveryChanges(order, input),
      status,
      reason: (transition.restoresStock && input.reason) || null,
      history: toJsonb([...order.history, { status, at, byUserId: actor.userId, byParty }]),
      endedAt: isOrderOpen(status) ? null : at,
    })
    .where('id', '=', order.id)
    .execute();
  if (transition.restoresStock) await restoreStock(context, order, actor.userId, input);
  if (order.buyerDeleted) await eraseEndedOrderDetails(context, order.buyerId);

  const movedOrder = await readOrder(context, order.id);
  await announceOrderStatus(context, movedOrder);
  return movedOrder;
}
