import {expect, test} from 'vitest';
import {maskPhone, parsePhone} from './phone.ts';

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
  '\u202a+255\u00a0712\u202f345\u2011678\u202c',
])('%j parses to E.164', input => {
  expect(parsePhone(input)).toEqual({phone: '+255712345678'});
});

test.each([
  ['022 211 0000', 'phone_landline'],
  ['+254 712 345 678', 'phone_foreign'],
  ['254712345678', 'phone_foreign'],
  ['971501234567', 'phone_foreign'],
  ['0812', 'phone_invalid'],
  ['0712 345 67', 'phone_too_short'],
  ['0712 345 6789', 'phone_too_long'],
  ['0812 345 678', 'phone_invalid'],
  ['Asha', 'phone_invalid'],
])('%j is refused with %s', (input, errorCode) => {
  expect(parsePhone(input)).toEqual({errorCode});
});

test('a masked phone hides the middle digits', () => {
  expect(maskPhone('+255712345678')).toBe('0712 ••• 678');
});
