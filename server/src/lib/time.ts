export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Africa/Dar_es_Salaam has no daylight saving time. */
const LOCAL_OFFSET_SECONDS = 3 * HOUR_SECONDS;

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * 1000);
}

/** Rounds up, and returns 0 for a deadline in the past. */
export function getSecondsUntil(deadline: Date, now: Date): number {
  return Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / 1000));
}

/** Returns YYYY-MM-DD in Dar es Salaam. */
export function toLocalDate(instant: Date): string {
  return addSeconds(instant, LOCAL_OFFSET_SECONDS).toISOString().slice(0, 10);
}

/** Returns HH:MM in Dar es Salaam. */
export function toLocalTime(instant: Date): string {
  return addSeconds(instant, LOCAL_OFFSET_SECONDS).toISOString().slice(11, 16);
}

/** Returns YYYY-MM in Dar es Salaam. */
export function toMonthKey(instant: Date): string {
  return toLocalDate(instant).slice(0, 7);
}

export function getLocalMidnight(date: string): Date {
  return addSeconds(new Date(date), -LOCAL_OFFSET_SECONDS);
}

export function addDays(date: string, dayCount: number): string {
  return toLocalDate(addSeconds(getLocalMidnight(date), dayCount * DAY_SECONDS));
}

export function getNextMonthStart(instant: Date): string {
  const dateInNextMonth = addDays(`${toMonthKey(instant)}-01`, 31);
  return `${dateInNextMonth.slice(0, 7)}-01`;
}
