import {formatAmount, parseAmount} from './amount';

test.each([
  '25000',
  '25,000',
  '25.000',
  '25 000',
  'TSh 25,000',
  '25,000/=',
  'Tsh. 25000/=',
  '25000 TZS',
])('parses %j as 25000', input => {
  expect(parseAmount(input)).toEqual({isValid: true, amount: 25000});
});

test('accepts the maximum of 50,000,000', () => {
  expect(parseAmount('50,000,000')).toEqual({isValid: true, amount: 50000000});
});

test.each([
  ['', 'empty'],
  ['25.5', 'fractional'],
  ['25,000.50', 'fractional'],
  ['0', 'tooSmall'],
  ['50,000,001', 'tooLarge'],
  ['-5', 'invalid'],
  ['25k', 'invalid'],
  ['1e3', 'invalid'],
  ['0.500', 'invalid'],
])('refuses %j as %s', (input, error) => {
  expect(parseAmount(input)).toEqual({isValid: false, error});
});

test('formats an amount with the currency and thousands separators', () => {
  expect(formatAmount(1250000)).toBe('TSh 1,250,000');
});
