import {findIdNumberError} from './validation';

test.each([
  '19900131-14101-00002-27',
  '19900131141010000227',
  ' 19900131 14101 00002 27 ',
  '\u202a19900131–14101–00002–27\u202c',
])('accepts %j', text => {
  expect(findIdNumberError(text)).toBeUndefined();
});

test.each([
  ['', 'Enter your NIDA number.'],
  ['1990013114101000022O', 'Use digits only. Dashes are optional.'],
  ['19900131-14101-00002-2', 'A NIDA number has 20 digits. This one has 19.'],
  ['19900230141010000227', 'The first 8 digits must be your date of birth, like 19900131.'],
  ['29900131141010000227', 'The first 8 digits must be your date of birth, like 19900131.'],
])('names the cause for %j', (text, expectedMessage) => {
  expect(findIdNumberError(text)).toBe(expectedMessage);
});
