import type { Socket } from 'socket.io';
import type { TokenClaims } from '../access-tokens';
import type { ServerContext } from '../context';
import type { AccessRule } from '../http/route';
import type { RequestLimiter } from '../request-limiter';
import { toApiError } from '../to-api-error';
import { validateInput } from '../validate-input';
import { getSessionRoom, getUserRoom } from './emit';
import type { SocketEvent } from './socket-event';
import { createNotFoundError } from '../api-error';

interface SocketOptions {
  connectionAccess: AccessRule<unknown>;
  events: SocketEvent[];
  limitRequest: RequestLimiter;
}

/** Authenticates connections and acknowledges every client event with its result or `{ error }`. */
export function registerSocketEvents(
  context: ServerContext,
  { connectionAccess, events, limitRequest }: SocketOptions,
): void {
  async function authenticateSocket(socket: Socket): Promise<void> {
    const { token } = socket.handshake.auth;
    const claims = typeof token === 'string' ? context.accessTokens.verify(token) : null;
    if (claims) await limitRequest(claims.userId);
    await connectionAccess.authorize(context, { claims, params: {} });
    socket.data = claims;
  }

  async function handleEvent(socket: Socket, eventName: string, input: unknown): Promise<unknown> {
    const claims: TokenClaims = socket.data;
    try {
      await limitRequest(claims.userId);
      const event = events.find(({ name }) => name === eventName);
      if (!event) throw createNotFoundError('Event');
      const actor = await event.access.authorize(context, { claims, params: {} });
      return (
        (await event.handle(context, { actor, payload: validateInput(event.payload, input), socket })) ?? {}
      );
    } catch (error) {
      return { error: toApiError(error, context.log).toBody() };
    }
  }

  context.sockets.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error: unknown) => {
        const body = toApiError(error, context.log).toBody();
        next(Object.assign(new Error(body.code), { data: body }));
      },
    );
  });

  context.sockets.on('connection', (socket) => {
    const { userId, sessionId }: TokenClaims = socket.data;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);

    // One socket's events run in sequence, so its messages are stored in the order that they were sent.
    let eventQueue = Promise.resolve();
    socket.onAny((eventName: string, ...args: unknown[]) => {
      const acknowledge = args.at(-1);
      eventQueue = eventQueue.then(async () => {
        const result = await handleEvent(
          socket,
          eventName,
          typeof args[0] === 'function' ? undefined : args[0],
        );
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    });
  });
}
