import {addSeconds, systemClock, type Clock} from '../src/lib/time.ts';

export interface AdjustableClock extends Clock {
  advance(seconds: number): void;
  set(instant: Date | string): void;
}

/** Runs at an adjustable offset from `baseClock`. */
export function createAdjustableClock(baseClock: Clock = systemClock): AdjustableClock {
  let offsetSeconds = 0;
  return {
    now: () => addSeconds(baseClock.now(), offsetSeconds),
    advance(seconds) {
      offsetSeconds += seconds;
    },
    set(instant) {
      offsetSeconds = (new Date(instant).getTime() - baseClock.now().getTime()) / 1000;
    },
  };
}
