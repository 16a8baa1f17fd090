import {i18n} from '../i18n';

/** An ISO 8601 instant, a `YYYY-MM-DD` date, or epoch milliseconds. */
type DateInput = string | number;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
// Africa/Dar_es_Salaam has a fixed offset and no daylight saving time.
const UTC_OFFSET_MS = 3 * HOUR_MS;

/** Returns a Date whose UTC fields hold the Dar es Salaam wall-clock time of `input`. */
function toWallClock(input: DateInput): Date {
  return new Date(new Date(input).getTime() + UTC_OFFSET_MS);
}

/** Returns the Dar es Salaam calendar date of `input` as `YYYY-MM-DD`. */
export function toIsoDate(input: DateInput): string {
  return toWallClock(input).toISOString().slice(0, 10);
}

export function getToday(): string {
  return toIsoDate(Date.now());
}

export function addDays(isoDate: string, dayCount: number): string {
  return toIsoDate(Date.parse(isoDate) + dayCount * DAY_MS);
}

/** Returns the calendar days from `now` to `input`: 1 for tomorrow, -1 for yesterday. */
export function getDayOffset(input: DateInput, now: DateInput = Date.now()): number {
  return (Date.parse(toIsoDate(input)) - Date.parse(toIsoDate(now))) / DAY_MS;
}

/** `08:31` */
export function formatTime(input: DateInput): string {
  return toWallClock(input).toISOString().slice(11, 16);
}

function getMonthName(input: DateInput): string | undefined {
  return i18n.t('date.months').split(' ')[toWallClock(input).getUTCMonth()];
}

/** `10 Jan 2027` */
export function formatDate(input: DateInput): string {
  const date = toWallClock(input);
  return `${date.getUTCDate()} ${getMonthName(input)} ${date.getUTCFullYear()}`;
}

/** `10 Jan 2027, 08:31` */
export function formatDateTime(input: DateInput): string {
  return `${formatDate(input)}, ${formatTime(input)}`;
}

/** `10 Jan`, with the year when it differs from that of `now`. */
export function formatShortDate(input: DateInput, now: DateInput = Date.now()): string {
  const date = toWallClock(input);
  return date.getUTCFullYear() === toWallClock(now).getUTCFullYear()
    ? `${date.getUTCDate()} ${getMonthName(input)}`
    : formatDate(input);
}

/** `Mon 11 Jan` */
export function formatWeekdayDate(input: DateInput, now: DateInput = Date.now()): string {
  const weekdayName = i18n.t('date.weekdays').split(' ')[toWallClock(input).getUTCDay()];
  return `${weekdayName} ${formatShortDate(input, now)}`;
}

/** `Today`, `Yesterday`, `Tomorrow` or `10 Jan`. */
export function formatRelativeDay(input: DateInput, now: DateInput = Date.now()): string {
  const dayOffset = getDayOffset(input, now);
  if (dayOffset === 0) return i18n.t('date.today');
  if (dayOffset === -1) return i18n.t('date.yesterday');
  if (dayOffset === 1) return i18n.t('date.tomorrow');
  return formatShortDate(input, now);
}

/** `Just now`, `12 min ago`, `2 h ago`, `Yesterday` or `4 Jan`, for a past instant. */
export function formatRelativeTime(input: DateInput, now: DateInput = Date.now()): string {
  const elapsedMs = new Date(now).getTime() - new Date(input).getTime();
  if (elapsedMs < MINUTE_MS) return i18n.t('date.justNow');
  if (elapsedMs < HOUR_MS)
    return i18n.t('date.minutesAgo', {count: Math.floor(elapsedMs / MINUTE_MS)});
  if (getDayOffset(input, now) === 0)
    return i18n.t('date.hoursAgo', {count: Math.floor(elapsedMs / HOUR_MS)});
  return formatRelativeDay(input, now);
}
