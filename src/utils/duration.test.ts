import {formatDuration} from './duration';

test.each([
  [12, '12\u00a0s'],
  [60, '60\u00a0s'],
  [61, '2\u00a0min'],
  [900, '15\u00a0min'],
  [3599, '1\u00a0h'],
  [169500, '47\u00a0h 5\u00a0min'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
