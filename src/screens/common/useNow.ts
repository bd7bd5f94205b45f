import { useEffect, useState } from 'react';

/** Returns the current time, refreshed every `periodMs`. */
export function useNow(periodMs = 1000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), periodMs);
    return () => clearInterval(timer);
  }, [periodMs]);
  return nowMs;
}
