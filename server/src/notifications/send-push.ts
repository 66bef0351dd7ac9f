import type { Language } from '@nahar/shared/language';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../platform/context';
import { callGateway, type PushMessage } from '../platform/gateways';

interface PushRequest {
  userId: string;
  /** The user's setting that can turn this push off. */
  preference?: 'pushOrders' | 'pushChat';
  composeMessage(language: Language): PushMessage;
}

/** Pushes to all of a user's devices. It throws when the gateway fails, so call it from a job. */
export async function sendPush(
  { database, gateways: { push } }: ServerContext,
  { userId, preference, composeMessage }: PushRequest,
): Promise<void> {
  if (!push) return;
  const devices = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['pushToken', 'language', 'pushOrders', 'pushChat'])
    .where('userId', '=', userId)
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: NotNull }>()
    .execute();
  const [recipient] = devices;
  if (!recipient || (preference && !recipient[preference])) return;
  await callGateway(() =>
    push.send({ tokens: devices.map(({ pushToken }) => pushToken), ...composeMessage(recipient.language) }),
  );
}
