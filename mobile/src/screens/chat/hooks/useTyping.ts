import type { Conversation, TypingEvent } from '@nahar/shared/chat/types';
import { useEffect, useRef, useState } from 'react';
import { emitWithAck } from '../../../api/socket';
import { useSocketEvent } from '../../../hooks/useSocketEvent';

const SIGNAL_INTERVAL_MS = 3000;
const INDICATOR_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. Signals are throttled, and a lost one is ignored. */
export function useTypingSignal(conversationId: string): () => void {
  const lastSignalTimeRef = useRef(0);
  return () => {
    if (Date.now() - lastSignalTimeRef.current < SIGNAL_INTERVAL_MS) return;
    lastSignalTimeRef.current = Date.now();
    emitWithAck('conversation:typing', { conversationId }).catch(() => undefined);
  };
}

export function useIsCounterpartTyping({ id, side }: Conversation): boolean {
  const [lastEvent, setLastEvent] = useState<TypingEvent | null>(null);
  const isFromCounterpart = (event: TypingEvent) => event.conversationId === id && event.side !== side;

  useSocketEvent('conversation:typing', (event) => {
    if (isFromCounterpart(event)) setLastEvent(event);
  });
  useSocketEvent('message:new', (message) => {
    if (isFromCounterpart(message)) setLastEvent(null);
  });
  useEffect(() => {
    if (!lastEvent) return;
    const timer = setTimeout(() => setLastEvent(null), INDICATOR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastEvent]);

  return lastEvent !== null;
}
