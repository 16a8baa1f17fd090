import {formatDuration} from './duration';

test.each([
  [12, '12 s'],
  [60, '60 s'],
  [61, '2 min'],
  [900, '15 min'],
  [3599, '1 h'],
  [169500, '47 h 5 min'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
