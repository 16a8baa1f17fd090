import type {City} from '../../services/generatedApi';

export const MAX_TOWN_LENGTH = 40;
const MIN_TOWN_LETTERS = 3;
const MAIN_CITY_NAMES = [
  'Dar es Salaam',
  'Arusha',
  'Dodoma',
  'Mbeya',
  'Morogoro',
  'Moshi',
  'Mwanza',
  'Tanga',
  'Zanzibar',
];

export interface CityMatch {
  city: City;
  /** Set when an alias matched and the name did not. */
  alias?: string;
}

function extractLetters(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/** Returns the main cities, then the others in alphabetical order. */
function sortForBrowsing(cities: City[]): City[] {
  const mainCities = MAIN_CITY_NAMES.flatMap(name => cities.filter(city => city.name === name));
  const otherCities = cities.filter(city => !mainCities.includes(city));
  return [...mainCities, ...otherCities.sort((a, b) => (a.name < b.name ? -1 : 1))];
}

/** Returns exact matches first, then matches by the name's start, its rest, an alias, the region. */
export function searchCities(cities: City[], searchText: string): CityMatch[] {
  if (searchText.trim() === '') return sortForBrowsing(cities).map(city => ({city}));
  const letters = extractLetters(searchText);
  if (letters === '') return [];

  const rankedMatches = cities.flatMap(city => {
    const name = extractLetters(city.name);
    const alias = city.aliases.find(text => extractLetters(text).startsWith(letters));
    const rank = [
      isNameOfCity(city, searchText),
      name.startsWith(letters),
      name.includes(letters),
      alias !== undefined,
      extractLetters(city.region).startsWith(letters),
    ].indexOf(true);
    return rank === -1 ? [] : [{rank, city, alias: name.includes(letters) ? undefined : alias}];
  });
  return rankedMatches.sort((a, b) => a.rank - b.rank).map(({city, alias}) => ({city, alias}));
}

export function isNameOfCity(city: City, text: string): boolean {
  return [city.name, ...city.aliases].map(extractLetters).includes(extractLetters(text));
}

/** Returns the town's name with a capital initial, or undefined unless it is in letters only. */
export function parseTown(text: string): string | undefined {
  const town = text.trim().replace(/\s+/g, ' ').replaceAll('’', "'");
  const isValid =
    /^[a-zà-öø-ÿ][a-zà-öø-ÿ '-]*$/i.test(town) && extractLetters(town).length >= MIN_TOWN_LETTERS;
  return isValid ? town.charAt(0).toUpperCase() + town.slice(1) : undefined;
}
