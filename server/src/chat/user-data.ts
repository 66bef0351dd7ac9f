import type { NotNull } from 'kysely';
import { deleteChatPhotos } from '../media/delete-unused-photos';
import type { ServerContext } from '../platform/context';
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

/** Messages that the user wrote for a store or for support belong to that side, hold no name and stay. */
export async function eraseConversations(context: ServerContext, buyerId: string): Promise<void> {
  const photos = await context.database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select('photoUrl')
    .where('buyerId', '=', buyerId)
    .where('photoUrl', 'is not', null)
    .$narrowType<{ photoUrl: NotNull }>()
    .execute();
  await context.database.deleteFrom('conversations').where('buyerId', '=', buyerId).execute();
  await deleteChatPhotos(
    context,
    photos.map(({ photoUrl }) => photoUrl),
  );
}
