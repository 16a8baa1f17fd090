import {useEffect, useReducer} from 'react';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the whole seconds left of a server-issued duration. Only elapsed time is read from the
 * phone's clock, so a wrong clock does not affect the result.
 *
 * @param durationSeconds Remaining time in the response.
 * @param receivedAtMs `Date.now()` when the response arrived, such as `fulfilledTimeStamp`.
 */
export function useCountdown(
  durationSeconds: number | null | undefined,
  receivedAtMs: number | undefined,
): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const elapsedMs = receivedAtMs === undefined ? 0 : Math.max(0, Date.now() - receivedAtMs);
  const remainingSeconds = Math.max(0, Math.ceil((durationSeconds ?? 0) - elapsedMs / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(rerender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, receivedAtMs]);

  return remainingSeconds;
}
