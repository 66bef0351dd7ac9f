import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import type { AttachmentIds } from '@nahar/shared/chat/schemas';
import type { Attachments, OrderAttachment, ProductAttachment } from '@nahar/shared/chat/types';
import { sql } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { selectPage } from '../platform/database/pagination';
import type { ConversationParties } from './members';

export const PRODUCT_ATTACHMENT = sql<ProductAttachment>`json_build_object(
  'id', products.id, 'title', products.title, 'category', products.category, 'photo', products.photos[1],
  'priceIqd', products.price_iqd, 'offerPriceIqd', products.offer_price_iqd
)`;

/** For a query that joins `products` and `stores`. */
export const IS_PRODUCT_LISTED = sql<boolean>`(
  products.active and products.hidden_reason is null and stores.status = 'approved'
)`;

export const ORDER_ATTACHMENT = sql<OrderAttachment>`json_build_object(
  'id', orders.id, 'storeId', orders.store_id, 'number', orders.number, 'status', orders.status,
  'totalIqd', orders.total_iqd, 'items', orders.items
)`;

/** Every conversation has a buyer, a store or both, so at least one condition applies. */
function selectPartyOrders({ database }: ServerContext, { buyerId, storeId }: ConversationParties) {
  let query = database.selectFrom('orders').select(['id', ORDER_ATTACHMENT.as('order')]);
  if (buyerId) query = query.where('buyerId', '=', buyerId);
  if (storeId) query = query.where('storeId', '=', storeId);
  return query;
}

async function readOrderAttachment(context: ServerContext, parties: ConversationParties, orderId: string) {
  const { order } = await selectPartyOrders(context, parties)
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Order'));
  return order;
}

async function readProductAttachment(
  { database }: ServerContext,
  { storeId }: ConversationParties,
  productId: string,
) {
  let query = database
    .selectFrom('products')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .select(PRODUCT_ATTACHMENT.as('product'))
    .where('products.id', '=', productId)
    .where(IS_PRODUCT_LISTED);
  if (storeId) query = query.where('stores.id', '=', storeId);
  const { product } = await query.executeTakeFirstOrThrow(() => createNotFoundError('Product'));
  return product;
}

/** Throws `not_found` for an unlisted product, another store's product, or an order between other parties. */
export async function readAttachments(
  context: ServerContext,
  parties: ConversationParties,
  { productId, orderId }: AttachmentIds,
): Promise<Attachments> {
  return {
    product: productId ? await readProductAttachment(context, parties, productId) : null,
    order: orderId ? await readOrderAttachment(context, parties, orderId) : null,
  };
}

export async function listConversationOrders(
  context: ServerContext,
  parties: ConversationParties,
  query: PageQuery,
): Promise<Page<OrderAttachment>> {
  const page = await selectPage(selectPartyOrders(context, parties), 'id', query);
  return { ...page, items: page.items.map(({ order }) => order) };
}
