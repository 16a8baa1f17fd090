import {CITIES} from '../../../test/fixtures';
import {parseTown, searchCities} from './citySearch';

test.each([
  ['', ['Dar es Salaam', 'Arusha', 'Mwanza', 'Karatu']],
  ['mwa', ['Mwanza']],
  [' DAR-ES ', ['Dar es Salaam']],
  ['rock city', ['Mwanza']],
  ['kar', ['Karatu', 'Dar es Salaam']],
  ['arusha', ['Arusha', 'Karatu']],
  ['123', []],
])('searching for "%s" finds %j', (searchText, expectedNames) => {
  expect(searchCities(CITIES, searchText).map(match => match.city.name)).toEqual(expectedNames);
});

test.each([
  ['  kibaha   mjini ', 'Kibaha mjini'],
  ['Mang’ula', "Mang'ula"],
  ['Ab', undefined],
  ['Area 51', undefined],
  ['<b>Town', undefined],
])('the typed town "%s" gives %s', (text, expectedTown) => {
  expect(parseTown(text)).toBe(expectedTown);
});
