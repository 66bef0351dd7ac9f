import { createContext } from 'react';

export interface PushMessage {
  title: string;
  body: string;
  /** The `data` that the server passed to the operator's `push.send`. */
  data: Record<string, string | undefined>;
  /** True when the user tapped the system notification; false when it arrived while the app was open. */
  opened: boolean;
}

/** The device side of push notifications. The app's entry hands an implementation to `App`. */
export interface PushGateway {
  /**
   * Requests permission to notify, then subscribes this device to messages addressed to `token`, a random
   * value that the app also registers with the server. Resolves to false when permission is denied.
   */
  register(token: string): Promise<boolean>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export const PushGatewayContext = createContext<PushGateway | undefined>(undefined);
