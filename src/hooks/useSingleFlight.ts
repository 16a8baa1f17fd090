import {useRef} from 'react';

/**
 * Wraps `action` so that calls are ignored while an earlier one is pending. A disabled button is
 * not enough for this, because a second tap can arrive before the render that disables it.
 */
export function useSingleFlight<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const isPendingRef = useRef(false);

  return async (...actionArguments) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action(...actionArguments);
    } finally {
      isPendingRef.current = false;
    }
  };
}
