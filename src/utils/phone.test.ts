import {formatPhone, keepPhonesUnbroken, parsePhone} from './phone';

test.each([
  '0712 345 678',
  '712345678',
  '255712345678',
  '00255712345678',
  '+255 (0) 712 345 678',
  '0712-345-678',
  '0712.345.678',
  '0712\u2212345\u2212678',
  '\u061c0712\uff0d345\u00ad678',
  '\u202a+255\u202f712\u00a0345\u2011678\u202c',
])('parses %j as +255712345678', input => {
  expect(parsePhone(input)).toEqual({isValid: true, phone: '+255712345678'});
});

test.each([
  ['  ', 'empty'],
  ['0712 abc 678', 'invalidCharacters'],
  ['+254712345678', 'foreign'],
  ['254712345678', 'foreign'],
  ['022 211 2345', 'notMobile'],
  ['+255222112345', 'notMobile'],
  ['0712 345 67', 'tooShort'],
  ['0712 345 6789', 'tooLong'],
])('refuses %j as %s', (input, error) => {
  expect(parsePhone(input)).toEqual({isValid: false, error});
});

test('formats a number in national groups', () => {
  expect(formatPhone('+255712345678')).toBe('0712 345 678');
});

test('joins the groups of a number in a sentence with non-breaking spaces', () => {
  expect(keepPhonesUnbroken('PIN from 0712 ••• 678')).toBe('PIN from 0712\u00a0•••\u00a0678');
});
