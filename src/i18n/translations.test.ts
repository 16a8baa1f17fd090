import {i18n} from '.';
import {keepCodesUnbroken} from '../utils/parcelCode';
import {en} from './en';
import {sw} from './sw';

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree) {
  return Object.fromEntries(
    flattenStrings(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

afterEach(() => jest.restoreAllMocks());

test('Swahili has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(sw)).toEqual(getPlaceholdersByKey(en));
});

test('no translation is blank', () => {
  expect(flattenStrings({en, sw}).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('Swahili does not use kifurushi, which suggests a data bundle', () => {
  expect(flattenStrings(sw).filter(([, text]) => /kifurushi|vifurushi/i.test(text))).toEqual([]);
});

test.each([
  ['English', en, '"I carry it"'],
  ['Swahili', sw, '"Mimi mwenyewe"'],
])('the %s carrier_is_seller error names the self-carry option', (_name, strings, expectedText) => {
  expect(strings.errors.codes.carrier_is_seller).toContain(expectedText);
});

test('no example code can break at its hyphen', () => {
  expect(flattenStrings({en, sw}).filter(([, text]) => keepCodesUnbroken(text) !== text)).toEqual(
    [],
  );
});

test('counted strings resolve without Intl.PluralRules', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect([0, 1, 2].map(count => i18n.t('photoCount', {count}))).toEqual([
    '0 photos',
    '1 photo',
    '2 photos',
  ]);
});
