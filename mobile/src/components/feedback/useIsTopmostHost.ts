import { useEffect, useState } from 'react';

/** The state setter of each mounted toast host, in mount order. */
const hostSetters: ((isTopmost: boolean) => void)[] = [];

function notifyHosts(): void {
  for (const setIsTopmost of hostSetters) setIsTopmost(setIsTopmost === hostSetters.at(-1));
}

/** Returns true for the toast host that mounted last, which is the one that no modal covers. */
export function useIsTopmostHost(): boolean {
  const [isTopmost, setIsTopmost] = useState(true);

  useEffect(() => {
    hostSetters.push(setIsTopmost);
    notifyHosts();
    return () => {
      hostSetters.splice(hostSetters.indexOf(setIsTopmost), 1);
      notifyHosts();
    };
  }, []);

  return isTopmost;
}
