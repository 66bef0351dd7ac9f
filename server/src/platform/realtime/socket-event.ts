import type { Schema } from '@nahar/shared/validation/yup';
import type { Socket } from 'socket.io';
import type { ServerContext } from '../context';
import type { AccessRule } from '../http/route';

/** A client event. Its access rule is checked against the database each time, like a route's. */
export interface SocketEvent<Actor = unknown, Payload = unknown> {
  name: string;
  access: AccessRule<Actor>;
  payload: Schema<Payload>;
  /** Returns the acknowledgement. `undefined` is sent as `{}`. */
  handle(context: ServerContext, input: { actor: Actor; payload: Payload; socket: Socket }): Promise<unknown>;
}

export function defineSocketEvent<Actor, Payload>(event: SocketEvent<Actor, Payload>): SocketEvent {
  return event as SocketEvent;
}
