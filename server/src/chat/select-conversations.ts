import type { Conversation, ConversationSide, MessagePreview } from '@nahar/shared/chat/types';
import { sql, type InferResult } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { STORE_SUMMARY } from '../stores/store-summary';

const PREVIEW_LENGTH = 140;

// Scalar subqueries run for the rows of the page only, whatever the planner estimates for the inbox.
const STORE = sql<Conversation['store']>`(
  select ${STORE_SUMMARY}::jsonb || jsonb_build_object('status', stores.status, 'contactPhone', stores.contact_phone)
  from stores where stores.id = conversations.store_id
)`;

const BUYER_NAME = sql<string | null>`(select name from users where users.id = conversations.buyer_id)`;

const LAST_MESSAGE = sql<MessagePreview | null>`(
  select json_build_object(
    'side', side,
    'text', left(text, ${sql.lit(PREVIEW_LENGTH)}),
    'attachmentKind', case
      when photo_url is not null then 'photo'
      when product_id is not null then 'product'
      when order_id is not null then 'order'
    end
  )
  from messages where messages.id = conversations.last_message_id
)`;

/** The base query for conversations. `toConversation` maps its rows. */
export function selectConversations({ database }: ServerContext) {
  return database
    .selectFrom('conversations')
    .selectAll()
    .select([STORE.as('store'), BUYER_NAME.as('buyerName'), LAST_MESSAGE.as('lastMessage')]);
}

export function toConversation(
  row: InferResult<ReturnType<typeof selectConversations>>[number],
  side: ConversationSide,
): Conversation {
  return {
    id: row.id,
    type: row.type,
    buyerId: row.buyerId,
    buyerName: row.buyerName,
    storeId: row.storeId,
    store: row.store,
    side,
    unreadCount: row[`${side}UnreadCount`],
    unanswered: row.unanswered,
    lastMessage: row.lastMessage,
    lastMessageAt: row.lastMessageAt,
  };
}

export async function readConversation(
  context: ServerContext,
  { id, side }: { id: string; side: ConversationSide },
): Promise<Conversation> {
  const row = await selectConversations(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Conversation'));
  return toConversation(row, side);
}
