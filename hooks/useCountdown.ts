import { useEffect, useState } from 'react';

/** Whole seconds until `deadlineMs` on the phone's clock; 0 when it has passed or is undefined. */
export function useCountdown(deadlineMs: number | undefined): number {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil(((deadlineMs ?? 0) - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);
  return remainingSeconds;
}
