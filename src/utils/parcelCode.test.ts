import {keepCodesUnbroken, parseParcelCode} from './parcelCode';

test.each([
  'MWZ-7K4Q',
  'mwz7k4q',
  ' mwz 7k4q ',
  'MWZ–7K4Q',
  'https://kabidhi.example/p/MWZ-7K4Q?lang=sw',
  'kabidhi.example/p/mwz-7k4q/',
])('parses %j as MWZ-7K4Q', input => {
  expect(parseParcelCode(input)).toBe('MWZ-7K4Q');
});

test.each([
  ['D0M-9PWC', 'DOM-9PWC'],
  ['1RG-9PWC', 'IRG-9PWC'],
])('reads the digit in the prefix of %s as a letter', (input, expectedCode) => {
  expect(parseParcelCode(input)).toBe(expectedCode);
});

test.each(['', 'MWZ-7K4', 'MWZ-7K4QQ', 'MWZ-7K40', 'MWZ-7K4A', 'https://example.com/menu'])(
  'refuses %j',
  input => {
    expect(parseParcelCode(input)).toBeUndefined();
  },
);

test('adds a word joiner after the hyphen of a code in a sentence', () => {
  expect(keepCodesUnbroken('Finding MWZ-7K4Q')).toBe('Finding MWZ-\u20607K4Q');
});
