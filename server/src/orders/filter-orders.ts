import type { OrderStatus } from '@nahar/shared/orders/status';
import { parsePhone } from '@nahar/shared/phone/parse-phone';
import { normalizeDigits } from '@nahar/shared/text/digits';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { CUSTOM_PLAN } from '../platform/database/create-database';

const MAX_ORDER_NUMBER_LENGTH = 15;

export interface OrderScope {
  buyerId?: string;
  storeId?: string;
  /** A whole phone number, an order number, or the first or last digits of a phone number. */
  q?: string;
}

/** Returns conditions that each have their own index, and of which an order meets at most one. */
export function listSearchConditions(text: string): RawBuilder<boolean>[] {
  const { phone } = parsePhone(text);
  if (phone) return [sql`phone = ${phone}`];
  const digits = normalizeDigits(text).replace(/\D/g, '');
  if (digits === '' || digits.length > MAX_ORDER_NUMBER_LENGTH) return [sql`false`];

  const nationalDigits = digits.replace(/^(00)?(964)?0?(?=7)/, '');
  const hasPhonePrefix = sql<boolean>`phone like ${`+964${nationalDigits}%`}`;
  const hasPhoneSuffix = sql`reverse(phone) like reverse(${`%${digits}`})`;
  return [
    hasPhonePrefix,
    sql`${hasPhoneSuffix} and not ${hasPhonePrefix}`,
    sql`number = ${digits} and (${hasPhonePrefix} or ${hasPhoneSuffix}) is not true`,
  ];
}

/** Selects the orders of a buyer, of a store, or of both. The caller adds the search conditions. */
export function selectPartyOrders({ database }: ServerContext, { buyerId, storeId, q }: OrderScope) {
  let orders = database.selectFrom('orders');
  if (buyerId) orders = orders.where('buyerId', '=', buyerId);
  if (storeId) orders = orders.where('storeId', '=', storeId);
  // A search matches anything from one order to all of them.
  return q ? orders.modifyFront(CUSTOM_PLAN) : orders;
}

/** Literals let the planner see that open orders are rare and choose the status index for them. */
export function buildStatusCondition(statuses: readonly OrderStatus[]): RawBuilder<boolean> {
  return sql`status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
}
