import { expect } from 'vitest';
import { getUserRoom } from '../../server/src/platform/realtime/emit';

export function waitForSocketCount(server, user, count) {
  const { rooms } = server.context.sockets.sockets.adapter;
  return expect.poll(() => rooms.get(getUserRoom(user.id))?.size ?? 0).toBe(count);
}
