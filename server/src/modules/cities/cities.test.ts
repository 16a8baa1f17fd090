import {expect, test} from 'vitest';
import {resolveCity} from './cities.ts';

test.each([
  ['dar-es-salaam', 'Dar es Salaam', 'DAR'],
  ['Boma Ng’ombe', "Bomang'ombe", 'HAI'],
  ['kibaya', 'Kibaya', 'KIB'],
  ["Ng'wigwa", "Ng'wigwa", 'NGW'],
])('%s resolves to %s with prefix %s', (input, name, prefix) => {
  expect(resolveCity(input, 'city')).toMatchObject({name, prefix});
});

test.each(['Ki', 'Mbeya 2', '<b>Town</b>', ''])('%j is refused', input => {
  expect(() => resolveCity(input, 'city')).toThrow(expect.objectContaining({code: 'city_invalid'}));
});
