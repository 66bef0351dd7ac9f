import { getCounterpartName } from '@nahar/shared/chat/counterpart';
import { describeMessage } from '@nahar/shared/chat/describe-message';
import type { ConversationSide } from '@nahar/shared/chat/types';
import { sendPush } from '../notifications/send-push';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { defineJob, enqueueJob } from '../platform/jobs/job';
import { listSideUserIds } from './members';
import { selectConversations, toConversation } from './select-conversations';
import type { ConversationRow } from './tables';

interface ChatPush {
  conversationId: string;
  userId: string;
  side: ConversationSide;
}

/** Pushes the conversation's last message, unless it was read or the user has left before the job runs. */
export const pushChatMessageJob = defineJob({
  name: 'push-chat-message',
  async run(context, { conversationId, userId, side }: ChatPush) {
    const row = await selectConversations(context).where('id', '=', conversationId).executeTakeFirst();
    if (!row) return;
    const conversation = toConversation(row, side);
    const { lastMessage, unreadCount } = conversation;
    if (!lastMessage || unreadCount === 0) return;
    if (!(await listSideUserIds(context, row, side)).includes(userId)) return;
    await sendPush(context, {
      userId,
      preference: 'pushChat',
      composeMessage: (language) => ({
        title: getCounterpartName(conversation, language),
        body: describeMessage(lastMessage, language),
        data: { conversationId },
      }),
    });
  },
});

/** Enqueues one job for each user of `side` who has a push token, so that a retry reaches no one twice. */
export async function enqueueChatPush(
  context: ServerContext,
  conversation: ConversationRow,
  side: ConversationSide,
): Promise<void> {
  if (!context.gateways.push) return;
  const recipients = await context.database
    .selectFrom('sessions')
    .select('userId')
    .distinct()
    .where(equalsAny('userId', await listSideUserIds(context, conversation, side)))
    .where('pushToken', 'is not', null)
    .execute();
  for (const { userId } of recipients) {
    await enqueueJob(context, pushChatMessageJob, { conversationId: conversation.id, userId, side });
  }
}
