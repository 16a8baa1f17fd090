import {expect, test} from 'vitest';
import {generateParcelCode} from './parcelCode.ts';

test('no generated code has a suffix of digits only', () => {
  const codes = Array.from({length: 10_000}, () => generateParcelCode('MAR'));

  expect(codes.filter(code => /^MAR-\d{4}$/.test(code))).toEqual([]);
});
