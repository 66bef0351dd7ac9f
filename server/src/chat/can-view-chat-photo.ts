import type { User } from '@nahar/shared/accounts/types';
import type { ServerContext } from '../platform/context';
import { findMembership } from './members';

/** True when the user is currently a member of a conversation in which the photo was sent. */
export async function canViewChatPhoto(
  context: ServerContext,
  user: User,
  photoUrl: string,
): Promise<boolean> {
  const conversations = await context.database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['type', 'buyerId', 'storeId'])
    .distinct()
    .where('photoUrl', '=', photoUrl)
    .execute();
  for (const conversation of conversations) {
    const { side } = await findMembership(context, user, conversation);
    if (side) return true;
  }
  return false;
}
