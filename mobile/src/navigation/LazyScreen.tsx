import { useEffect, useState } from 'react';
import type { ApiError } from '../api/apiError';
import { Spinner, Stack } from '../components';
import { useIsOnline } from '../hooks/useConnection';
import type { RouteDefinition } from './defineRoutes';
import { ScreenError } from './ScreenError';

interface LazyScreenProps {
  definition: Pick<RouteDefinition, 'loadArea' | 'getScreen'>;
  screenProps: object;
}

/**
 * Renders a route's screen once its area has loaded. `React.lazy` would cache a failed download for good,
 * and would show its fallback for 300 ms even when the area is already loaded.
 */
export function LazyScreen({ definition, screenProps }: LazyScreenProps) {
  const [ScreenComponent, setScreenComponent] = useState(definition.getScreen);
  const [error, setError] = useState<ApiError | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (ScreenComponent) return;
    definition.loadArea().then(
      () => setScreenComponent(definition.getScreen),
      (cause: unknown) => setError({ code: 'network', message: String(cause) }),
    );
  }, [ScreenComponent, definition, attemptCount, isOnline]);

  function retryLoad() {
    setError(null);
    setAttemptCount(attemptCount + 1);
  }

  if (ScreenComponent) return <ScreenComponent {...screenProps} />;
  if (error) return <ScreenError error={error} onRetry={retryLoad} />;
  return (
    <Stack flex justify="center">
      <Spinner />
    </Stack>
  );
}
