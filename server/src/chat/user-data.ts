import type { NotNull } from 'kysely';
import {
  buildIdentityPattern,
  buildPhonePattern,
  matchesPattern,
  redactColumns,
} from '../accounts/redact-identity';
import { deleteChatPhotos } from '../media/delete-unused-photos';
import type { ServerContext } from '../platform/context';
import type { UserIdentity } from '../platform/server-module';
import { selectConversations } from './select-conversations';
import { selectMessages } from './select-messages';

export async function exportConversations(context: ServerContext, buyerId: string) {
  const rows = await selectConversations(context).where('buyerId', '=', buyerId).orderBy('id').execute();
  const conversations = [];
  for (const { id, type, store } of rows) {
    const messages = await selectMessages(context, id).orderBy('sequence').execute();
    conversations.push({ id, type, storeName: store?.name ?? null, messages });
  }
  return conversations;
}

/** These stores are closed: the stores module has already rejected the deletion otherwise. */
function selectOwnedStoreIds({ database }: ServerContext, ownerId: string) {
  return database.selectFrom('stores').select('id').where('ownerId', '=', ownerId);
}

/** Deletes the user's conversations as a buyer, and the support threads of their closed stores. */
async function deleteConversations(context: ServerContext, userId: string): Promise<void> {
  const conversations = context.database.selectFrom('conversations').select('id');
  const conversationIds = conversations
    .where('buyerId', '=', userId)
    .unionAll(
      conversations.where('buyerId', 'is', null).where('storeId', 'in', selectOwnedStoreIds(context, userId)),
    );
  const photos = await context.database
    .selectFrom('messages')
    .select('photoUrl')
    .where('conversationId', 'in', conversationIds)
    .where('photoUrl', 'is not', null)
    .$narrowType<{ photoUrl: NotNull }>()
    .execute();
  await context.database.deleteFrom('conversations').where('id', 'in', conversationIds).execute();
  await deleteChatPhotos(
    context,
    photos.map(({ photoUrl }) => photoUrl),
  );
}

/** Messages that the user wrote for a store or for support belong to that side, and stay without the name or phone. */
export async function eraseChatData(context: ServerContext, user: UserIdentity): Promise<void> {
  const { database } = context;
  const identityPattern = buildIdentityPattern(user);
  const phonePattern = buildPhonePattern(user.phone);
  await deleteConversations(context, user.id);
  await database
    .updateTable('messages')
    .set(redactColumns(['text'], identityPattern))
    .where('senderId', '=', user.id)
    .where(matchesPattern(['text'], identityPattern))
    .execute();
  await database
    .updateTable('cannedReplies')
    .set(redactColumns(['answer'], phonePattern))
    .where(matchesPattern(['answer'], phonePattern))
    .execute();
  await database
    .deleteFrom('cannedReplies')
    .where('storeId', 'in', selectOwnedStoreIds(context, user.id))
    .execute();
}
