import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first paint, so that they do not delay a tap's answer. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
