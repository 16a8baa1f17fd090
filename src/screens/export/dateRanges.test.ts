import {getPresetRange} from './dateRanges';

test.each([
  ['thisMonth', '2027-01-10', {fromDate: '2027-01-01', toDate: '2027-01-10'}],
  ['lastMonth', '2027-01-10', {fromDate: '2026-12-01', toDate: '2026-12-31'}],
  ['lastMonth', '2028-03-31', {fromDate: '2028-02-01', toDate: '2028-02-29'}],
  ['all', '2027-01-10', {}],
])('%s on %s is %j', (preset, today, expectedRange) => {
  expect(getPresetRange(preset, today)).toEqual(expectedRange);
});
