import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { getAuthHeaders } from '../../api/accessToken';
import { resolveServerUrl } from '../../config/serverUrl';
import { useIsOnline } from '../../hooks/useConnection';

interface SourceState {
  url: string;
  /** Undefined when no token could be obtained. */
  source?: ImageSource;
}

/** Returns an image source that carries the bearer token. It is renewed on `retry` and on reconnecting. */
export function usePrivatePhotoSource(url: string | null) {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<SourceState | null>(null);

  useEffect(() => {
    if (!url || !isOnline) return;
    let isCurrent = true;
    getAuthHeaders().then(
      (headers) => isCurrent && setState({ url, source: { uri: resolveServerUrl(url), headers } }),
      () => isCurrent && setState({ url }),
    );
    return () => {
      isCurrent = false;
    };
  }, [url, isOnline, attemptCount]);

  const isSettled = state?.url === url;
  const source = isSettled ? state.source : undefined;
  return {
    source,
    hasFailed: url !== null && !source && (isSettled || !isOnline),
    retry: () => setAttemptCount((count) => count + 1),
  };
}
