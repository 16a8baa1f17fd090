import {getSystemLanguage} from './systemLanguage';

test.each([
  ['sw-TZ', 'sw'],
  ['en', 'en'],
])('reads the locale %s as %s', (locale, expectedLanguage) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({locale});

  expect(getSystemLanguage()).toBe(expectedLanguage);
});
