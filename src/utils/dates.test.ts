import {NOW} from '../../test/fixtures';
import {i18n} from '../i18n';
import {
  addDays,
  formatDate,
  formatDateTime,
  formatRelativeDay,
  formatRelativeTime,
  formatShortDate,
  formatWeekdayDate,
  toIsoDate,
} from './dates';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-01-10T20:59:59Z', '2027-01-10'],
  ['2027-01-10T21:00:00Z', '2027-01-11'],
])('%s is %s in Dar es Salaam', (instant, expectedDate) => {
  expect(toIsoDate(instant)).toBe(expectedDate);
});

test('adds days across a month boundary', () => {
  expect(addDays('2027-01-31', 1)).toBe('2027-02-01');
});

test('formats an instant with 24-hour time', () => {
  expect(formatDateTime('2027-01-10T14:05:00Z')).toBe('10 Jan 2027, 17:05');
});

test('takes month names from the current language', async () => {
  await i18n.changeLanguage('sw');
  expect(formatDate('2027-08-03')).toBe('3 Ago 2027');
});

test('formats the weekday of a calendar date', () => {
  expect(formatWeekdayDate('2027-01-11', NOW)).toBe('Mon 11 Jan');
});

test('a short date in another year includes the year', () => {
  expect(formatShortDate('2026-12-30', NOW)).toBe('30 Dec 2026');
});

test('the next calendar date is Tomorrow', () => {
  expect(formatRelativeDay('2027-01-11', NOW)).toBe('Tomorrow');
});

test.each([
  ['2027-01-10T07:50:00Z', 'Just now'],
  ['2027-01-10T07:41:30Z', 'Just now'],
  ['2027-01-10T07:30:00Z', '12 min ago'],
  ['2027-01-10T05:31:00Z', '2 h ago'],
  ['2027-01-09T20:59:00Z', 'Yesterday'],
  ['2027-01-04T07:00:00Z', '4 Jan'],
])('the relative time of %s is %s', (instant, expectedText) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expectedText);
});
