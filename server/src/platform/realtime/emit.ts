import type { ServerContext } from '../context';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Sends an event to every device of the users, on every server process, after the commit. */
export function emitToUsers(
  context: ServerContext,
  userIds: readonly string[],
  eventName: string,
  payload: object = {},
): void {
  // Socket.IO treats an empty room list as every socket.
  if (userIds.length === 0) return;
  context.runAfterCommit(() => context.sockets.to(userIds.map(getUserRoom)).emit(eventName, payload));
}

export function disconnectSessions(context: ServerContext, sessionIds: readonly string[]): void {
  if (sessionIds.length === 0) return;
  context.runAfterCommit(() => context.sockets.in(sessionIds.map(getSessionRoom)).disconnectSockets(true));
}
