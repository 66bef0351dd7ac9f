import type { User } from '@nahar/shared/accounts/types';
import type { ConversationSide } from '@nahar/shared/chat/types';
import { requireUser } from '../accounts/access';
import { listAdminIds } from '../accounts/admin-role';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import type { AccessRule } from '../platform/http/route';
import { emitToUsers } from '../platform/realtime/emit';
import { findStoreRole, listStoreUserIds, meetsRequirement, type StoreRole } from '../stores/access';
import type { ConversationRow } from './tables';

export type ConversationParties = Pick<ConversationRow, 'type' | 'buyerId' | 'storeId'>;

interface Membership {
  /** Undefined for a user who is not a member. */
  side?: ConversationSide;
  storeRole?: StoreRole;
}

export interface AuthorizedConversation extends ConversationRow {
  side: ConversationSide;
  isStoreClosed: boolean;
}

/** A user who belongs to both sides, such as an admin in their own support thread, is the customer. */
export async function findMembership(
  context: ServerContext,
  user: User,
  { type, buyerId, storeId }: ConversationParties,
): Promise<Membership> {
  const storeRole = storeId ? await findStoreRole(context, storeId, user.id) : undefined;
  if (buyerId === user.id) return { storeRole, side: 'customer' };
  if (meetsRequirement(storeRole, 'chat'))
    return { storeRole, side: type === 'store' ? 'agent' : 'customer' };
  if (type === 'official' && user.role === 'admin') return { storeRole, side: 'agent' };
  return { storeRole };
}

/** Returns the conversation with the user's side, and throws unless the user is a member. */
export async function authorizeConversation(
  context: ServerContext,
  user: User,
  conversationId: string,
  { lock } = { lock: false },
): Promise<AuthorizedConversation> {
  const conversation = await context.database
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => createNotFoundError('Conversation'));
  const { side, storeRole } = await findMembership(context, user, conversation);
  if (side) return { ...conversation, side, isStoreClosed: storeRole?.status === 'closed' };
  throw meetsRequirement(storeRole, 'member')
    ? new ApiError('forbidden', 'Store access "chat" is required')
    : createNotFoundError('Conversation');
}

/** Guards a route whose `:id` is a conversation's. The handler receives the conversation as its `actor`. */
export const requireConversationMember: AccessRule<AuthorizedConversation> = {
  name: requireUser.name,
  authorize: async (context, request) =>
    authorizeConversation(context, await requireUser.authorize(context, request), request.params.id ?? ''),
};

export async function listSideUserIds(
  context: ServerContext,
  { type, buyerId, storeId }: ConversationParties,
  side: ConversationSide,
): Promise<string[]> {
  if (side === 'agent' && type === 'official') return listAdminIds(context);
  if (side === 'customer' && buyerId) return [buyerId];
  return storeId ? listStoreUserIds(context, storeId, 'chat') : [];
}

/** Members are read from the database for each event, so a revoked permission applies to open sockets at once. */
export async function emitToMembers(
  context: ServerContext,
  conversation: ConversationParties,
  eventName: string,
  payload: object,
): Promise<void> {
  const customerIds = await listSideUserIds(context, conversation, 'customer');
  const agentIds = await listSideUserIds(context, conversation, 'agent');
  emitToUsers(context, [...customerIds, ...agentIds], eventName, payload);
}
