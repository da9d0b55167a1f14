import { getLocales, type Locale } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';

import { createNativeDevice } from '@/adapters/native/device';
import { createNativeSecretStore } from '@/adapters/native/secretStore';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test.each([
  ['fr-CA', 'fr-CA'],
  ['en-US-u-mu-celsius', 'en-US'],
])('reports the language tag %s as the locale %s', (languageTag, expectedLocale) => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);

  expect(createNativeDevice().getLocale()).toBe(expectedLocale);
});

test('stores a secret for this device only', async () => {
  await createNativeSecretStore().setSecret('openRouterKey', 'sk-or-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('openRouterKey', 'sk-or-1', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
