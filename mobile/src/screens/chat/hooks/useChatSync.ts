import { useEffect, useRef } from 'react';
import { chatCountsApi } from '../../../api/chatCountsApi';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useAppDispatch } from '../../../store/hooks';

const REFRESH_DELAY_MS = 250;

/** Keeps every inbox and chat badge current. A burst of events causes one refetch. */
export function useChatSync(): void {
  const dispatch = useAppDispatch();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scheduleRefresh() {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      dispatch(chatCountsApi.util.invalidateTags(['Conversation']));
    }, REFRESH_DELAY_MS);
  }

  useSocketEvent('connect', scheduleRefresh);
  useSocketEvent('message:new', scheduleRefresh);
  useSocketEvent('conversation:read', scheduleRefresh);
  useSocketEvent('conversation:answered', scheduleRefresh);
  useSocketEvent('account:changed', scheduleRefresh);
  useEffect(() => () => clearTimeout(timerRef.current), []);
}
