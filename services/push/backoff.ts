const INITIAL_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Doubles with each consecutive failure, up to MAX_RECONNECT_DELAY_MS. `jitter`, in [0, 1),
 * selects a point in the upper half of that delay, so phones do not all reconnect at once.
 */
export function getReconnectDelayMs(
  failureCount: number,
  jitter: number,
): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (delayMs * (1 + jitter)) / 2;
}
