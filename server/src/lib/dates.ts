import type {Language} from './language.ts';
import {toLocalDate, toLocalTime} from './time.ts';

const MONTH_NAMES: Record<Language, string[]> = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  sw: 'Jan Feb Mac Apr Mei Jun Jul Ago Sep Okt Nov Des'.split(' '),
};

function getDateParts(instant: Date, language: Language) {
  const [year, month, day] = toLocalDate(instant).split('-');
  return {year, month: MONTH_NAMES[language][Number(month) - 1], day: Number(day)};
}

/** 9 Jan, in Dar es Salaam. */
export function formatDayAndMonth(instant: Date, language: Language): string {
  const {day, month} = getDateParts(instant, language);
  return `${day} ${month}`;
}

/** Jan 2027, in Dar es Salaam. */
export function formatMonthAndYear(instant: Date, language: Language): string {
  const {month, year} = getDateParts(instant, language);
  return `${month} ${year}`;
}

/** 9 Jan 2027, in Dar es Salaam. */
export function formatDate(instant: Date, language: Language): string {
  const {day, month, year} = getDateParts(instant, language);
  return `${day} ${month} ${year}`;
}

/** 9 Jan 2027, 14:05, in Dar es Salaam. */
export function formatDateTime(instant: Date, language: Language): string {
  return `${formatDate(instant, language)}, ${toLocalTime(instant)}`;
}
