import type { OrderAttachment, ProductAttachment } from '@nahar/shared/chat/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { IS_PRODUCT_LISTED, ORDER_ATTACHMENT, PRODUCT_ATTACHMENT } from './attachments';

const PRODUCT = sql<ProductAttachment | null>`(
  select ${PRODUCT_ATTACHMENT} from products join stores on stores.id = products.store_id
  where products.id = messages.product_id and ${IS_PRODUCT_LISTED}
)`;

const IS_PRODUCT_UNAVAILABLE = sql<boolean>`messages.product_id is not null and ${PRODUCT} is null`;

const ORDER = sql<OrderAttachment | null>`(
  select ${ORDER_ATTACHMENT} from orders where orders.id = messages.order_id
)`;

const IS_READ = sql<boolean>`messages.sequence <= (
  select case messages.side when 'customer' then agent_read_sequence else customer_read_sequence end
  from conversations where conversations.id = messages.conversation_id
)`;

/** Selects one conversation's messages in the API's shape. Cards show the current price and status. */
export function selectMessages({ database }: ServerContext, conversationId: string) {
  return database
    .selectFrom('messages')
    .select(['id', 'conversationId', 'clientId', 'sequence', 'side', 'senderId', 'text', 'photoUrl'])
    .select([PRODUCT.as('product'), IS_PRODUCT_UNAVAILABLE.as('productUnavailable')])
    .select([ORDER.as('order'), IS_READ.as('read'), 'automatic', 'createdAt'])
    .where('conversationId', '=', conversationId);
}
