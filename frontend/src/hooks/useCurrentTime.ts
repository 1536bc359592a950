import { useEffect, useState } from 'react';

/** Returns the time in milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return timeMs;
}
