import { getLocales, type Locale } from 'expo-localization';

import { createNativeDevice } from '@/adapters/native/device';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['fr-CA', 'fr-CA'],
  ['en-US-u-mu-celsius', 'en-US'],
])('reports the language tag %s as the locale %s', (languageTag, expectedLocale) => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);

  expect(createNativeDevice().getLocale()).toBe(expectedLocale);
});
