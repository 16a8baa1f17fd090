import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {sw} from './sw';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGES = ['en', 'sw'] as const;
export type Language = (typeof LANGUAGES)[number];

/**
 * Counted strings use the `_one` and `_other` key suffixes with the `count` option. Hermes has no
 * `Intl.PluralRules`; i18next then selects `_one` for exactly 1, which is correct for both languages.
 */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en, sw},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: {escapeValue: false},
});
