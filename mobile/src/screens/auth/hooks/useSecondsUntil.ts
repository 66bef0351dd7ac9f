import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function getSecondsUntil(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/** Reads the clock on each tick, because timers pause while the user is in the messages app. */
export function useSecondsUntil(deadline: number): number {
  const [seconds, setSeconds] = useState(() => getSecondsUntil(deadline));

  useEffect(() => {
    const timer = setInterval(() => setSeconds(getSecondsUntil(deadline)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  return seconds;
}
