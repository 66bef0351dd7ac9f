import { createContext, useContext, useDeferredValue, type ReactNode } from 'react';

const IsScreenOpeningContext = createContext(false);

/** Wraps a route. The route counts as opening until its first paint. */
export function ScreenOpeningProvider({ children }: { children: ReactNode }) {
  const isOpening = useDeferredValue(false, true);
  return <IsScreenOpeningContext value={isOpening}>{children}</IsScreenOpeningContext>;
}

export function useIsScreenOpening(): boolean {
  return useContext(IsScreenOpeningContext);
}
