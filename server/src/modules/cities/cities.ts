import {Type} from 'typebox';
import {ApiError} from '../../errors.ts';
import {cleanText} from '../../lib/text.ts';
// Names and regions derive from GeoNames (CC BY 4.0). Prefixes and aliases are model-labelled.
import cities from './cities.json' with {type: 'json'};

export {cities};

export const CityInput = Type.String({
  maxLength: 40,
  description: 'A listed city, an alias or any town.',
});

function extractLetters(name: string): string {
  return name
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z]/g, '');
}

const citiesByLetters = new Map(
  cities.flatMap(city => [city.name, ...city.aliases].map(name => [extractLetters(name), city])),
);

/** Returns the listed city that `input` names, or the typed town with its first letters as prefix. */
export function resolveCity(input: string, field: string): {name: string; prefix: string} {
  const name = cleanText(input).replaceAll('’', "'");
  if (!/^\p{Script=Latin}[\p{Script=Latin} '-]*$/u.test(name))
    throw new ApiError('city_invalid', {field});

  const letters = extractLetters(name);
  const listedCity = citiesByLetters.get(letters);
  if (listedCity) return listedCity;
  if (letters.length < 3) throw new ApiError('city_invalid', {field});
  return {name: name.charAt(0).toUpperCase() + name.slice(1), prefix: letters.slice(0, 3)};
}
