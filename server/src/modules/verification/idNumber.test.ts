import {expect, test} from 'vitest';
import {decryptIdNumber, encryptIdNumber, normalizeIdNumber} from './idNumber.ts';

const NOW = new Date('2027-01-10T07:00:00Z');
const ID_NUMBER = '19900131-14101-00002-27';
const config = {ENCRYPTION_KEY: 'ab'.repeat(32)};

test.each([
  '19900131-14101-00002-27',
  '19900131141010000227',
  ' 19900131 14101 00002 27 ',
  '\u202a19900131–14101–00002–27\u202c',
])('accepts %j', input => {
  expect(normalizeIdNumber(input, NOW)).toBe('19900131-14101-00002-27');
});

test.each([
  ['', 'id_number_length'],
  ['1990013114101000022', 'id_number_length'],
  ['199001311410100002277', 'id_number_length'],
  ['1990013114101000022X', 'id_number_length'],
  ['19900230141010000227', 'id_number_date'],
  ['19901301141010000227', 'id_number_date'],
  ['20270110141010000227', 'id_number_date'],
  ['01010101141010000227', 'id_number_date'],
])('refuses %j with %s', (input, code) => {
  expect(() => normalizeIdNumber(input, NOW)).toThrow(expect.objectContaining({code}));
});

test('encrypts the same number differently each time', () => {
  expect(encryptIdNumber(config, 'a', ID_NUMBER)).not.toBe(encryptIdNumber(config, 'a', ID_NUMBER));
});

test("does not decrypt another seller's value", () => {
  const encrypted = encryptIdNumber(config, 'a', ID_NUMBER);

  expect(() => decryptIdNumber(config, 'b', encrypted)).toThrow('unable to authenticate');
});
