import { useEffect, useEffectEvent } from 'react';
import { subscribeToSocketEvent, type SocketEvents } from '../api/socket';

/** Calls the latest `handler` for each `event` while the component is mounted. */
export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  handler: (payload: SocketEvents[Event]) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToSocketEvent(event, (payload) => handleEvent(payload)), [event]);
}
