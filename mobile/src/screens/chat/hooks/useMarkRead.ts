import { findUnreadSequence } from '@nahar/shared/chat/thread';
import type { Conversation, Message } from '@nahar/shared/chat/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { emitWithAck } from '../../../api/socket';
import { useIsLive } from '../../../hooks/useConnection';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks incoming messages as read while their screen is focused and the app is in the foreground. */
export function useMarkRead({ id: conversationId, side }: Conversation, messages: Message[]): void {
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const isFocused = useIsFocused();
  const isLive = useIsLive();
  const sequence = isAppActive && isFocused && isLive ? findUnreadSequence(messages, side) : undefined;

  useEffect(() => {
    // After a failure, the next message, focus or reconnection sends the mark again.
    if (sequence) emitWithAck('conversation:read', { conversationId, sequence }).catch(() => undefined);
  }, [conversationId, sequence]);
}
