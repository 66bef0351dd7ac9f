import { useEffect, useState } from 'react';
import type { ApiError } from '../../../api/apiError';
import type { AsyncQuery } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';

type RendererModule = typeof import('./MarkdownRenderer');

let loadedModule: RendererModule | undefined;

/** Loads the renderer as its own chunk; a static import from two areas would put it in every first download. */
export function useMarkdownRenderer(): AsyncQuery<RendererModule> {
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ data?: RendererModule; error?: ApiError }>({ data: loadedModule });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    import('./MarkdownRenderer').then(
      (data) => {
        loadedModule = data;
        setResult({ data });
      },
      (cause: unknown) => setResult({ error: { code: 'network', message: String(cause) } }),
    );
  }, [isOnline, attemptCount]);

  return { ...result, refetch: () => setAttemptCount(attemptCount + 1) };
}
