import { selectStoreProducts } from '@nahar/server/catalogue/store-products';
import { announceOrderStatus } from '@nahar/server/orders/announce-order-status';
import { selectOrders, toOrder } from '@nahar/server/orders/select-orders';
import type { ServerContext } from '@nahar/server/platform/context';
import { LOW_STOCK_THRESHOLD } from '@nahar/shared/catalogue/product-limits';
import type { Product } from '@nahar/shared/catalogue/types';
import { getBaghdadDay, getDayStart } from '@nahar/shared/dates/baghdad-time';
import { isOrderOpen, type OrderStatus } from '@nahar/shared/orders/status';
import { getDeliveryTerms } from '@nahar/shared/stores/delivery';
import { sql } from 'kysely';
import type { Random } from '../seeded-random';
import { addMinutes, getDateDaysAgo } from './backdating';
import { generateAddress, generateOrder, STATUS_DELAY_MINUTES, type OrderPlan } from './generate-order';
import type { DemoStore } from './seed-stores';
import type { DemoUsers } from './seed-users';

const HISTORY_DAY_COUNT = 92;
const ENDED_ORDER_COUNTS = { testStore: 220, verifiedStore: 36, otherStore: 12 };
const FAILED_STATUSES: OrderStatus[] = ['cancelled', 'cancelled', 'rejected', 'undelivered'];
const TEST_STORE_OPEN_STATUSES: OrderStatus[] = [
  'pending',
  'pending',
  'pending',
  'confirmed',
  'confirmed',
  'shipped',
  'shipped',
];
/** The test buyer has one order at each of the first stores that deliver to them. */
const TEST_BUYER_STATUSES: OrderStatus[] = [
  'pending',
  'shipped',
  'confirmed',
  'delivered',
  'delivered',
  'cancelled',
  'rejected',
  'undelivered',
];

/** An open order reached its status in the last minutes. An ended one was placed on an earlier day, in business hours. */
function generatePlacedAt(random: Random, status: OrderStatus): Date {
  if (isOrderOpen(status))
    return addMinutes(new Date(), -STATUS_DELAY_MINUTES[status] - random.getInteger(1, 20));
  const day = getBaghdadDay(getDateDaysAgo(random.getInteger(2, HISTORY_DAY_COUNT)));
  return addMinutes(getDayStart(day), random.getInteger(8 * 60, 17 * 60));
}

function generateStatuses(random: Random, { isTestStore, verified }: DemoStore): OrderStatus[] {
  const endedCount =
    ENDED_ORDER_COUNTS[isTestStore ? 'testStore' : verified ? 'verifiedStore' : 'otherStore'];
  const endedStatuses = Array.from({ length: endedCount }, () =>
    random.getBoolean(0.87) ? 'delivered' : random.pickItem(FAILED_STATUSES),
  );
  return isTestStore ? [...endedStatuses, ...TEST_STORE_OPEN_STATUSES] : endedStatuses;
}

/** Returns the plans oldest first, so that order numbers rise with time. */
function planOrders(random: Random, stores: DemoStore[], users: DemoUsers): OrderPlan[] {
  const otherBuyerOrders = stores.flatMap((store) => {
    const buyers = users.otherBuyers.filter(({ governorate }) => getDeliveryTerms(store, governorate));
    return generateStatuses(random, store).map((status) => ({
      store,
      status,
      buyer: random.pickItem(buyers),
    }));
  });
  const testBuyerOrders = stores
    .filter((store) => getDeliveryTerms(store, users.buyer.governorate))
    .flatMap((store, index) => {
      const status = TEST_BUYER_STATUSES[index];
      return status ? [{ store, status, buyer: users.buyer }] : [];
    });
  return [...otherBuyerOrders, ...testBuyerOrders]
    .map((order) => ({ ...order, placedAt: generatePlacedAt(random, order.status) }))
    .sort((first, second) => first.placedAt.getTime() - second.placedAt.getTime());
}

/** Records every order in the ledger, after a restock of the units ordered, and sets each stock to its ledger. */
async function recordOrdersInLedger({ database }: ServerContext): Promise<void> {
  await sql`
    with lines as (
      select orders.*, (item ->> 'productId')::uuid as product_id, (item ->> 'qty')::integer as qty
      from orders, jsonb_array_elements(items) as item
    )
    insert into stock_ledger (product_id, delta, cause, order_id, user_id, created_at)
    select product_id, -qty, 'order_pending', id, buyer_id, created_at from lines
    union all
    select product_id, qty, 'order_' || status, id, (history -> -1 ->> 'byUserId')::uuid, ended_at
    from lines where status = any(${FAILED_STATUSES})
    union all
    select product_id, sum(qty), 'edited', null, owner_id, min(lines.created_at) - interval '1 day'
    from lines join stores on stores.id = store_id group by product_id, owner_id
    order by created_at
  `.execute(database);
  await sql`
    update products set stock = (select coalesce(sum(delta), 0) from stock_ledger where product_id = products.id)
  `.execute(database);
}

/** Sold-out and low-stock products get no orders, because a cancelled one would restock them. */
function listOrderableProducts(context: ServerContext, store: DemoStore): Promise<Product[]> {
  return selectStoreProducts(context, store.id)
    .where('stock', '>', LOW_STOCK_THRESHOLD)
    .orderBy('id')
    .execute();
}

export async function seedOrders(
  context: ServerContext,
  random: Random,
  stores: DemoStore[],
  users: DemoUsers,
): Promise<void> {
  const { database } = context;
  const productsByStore = new Map<DemoStore, Product[]>();
  for (const store of stores) productsByStore.set(store, await listOrderableProducts(context, store));

  const rows = planOrders(random, stores, users).map((plan) =>
    generateOrder(random, plan, productsByStore.get(plan.store) ?? []),
  );
  await database.insertInto('orders').values(rows).execute();
  await recordOrdersInLedger(context);
  await database
    .insertInto('addresses')
    .values({ userId: users.buyer.id, ...generateAddress(users.buyer) })
    .execute();

  const openOrders = await selectOrders(context)
    .where('orders.endedAt', 'is', null)
    .orderBy('orders.id')
    .execute();
  for (const row of openOrders) await announceOrderStatus(context, toOrder(row));
}
