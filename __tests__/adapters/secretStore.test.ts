import * as SecureStore from 'expo-secure-store';

import { createNativeSecretStore } from '@/adapters/native/secretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores a secret for this device only', async () => {
  await createNativeSecretStore().setSecret('openRouterKey', 'sk-or-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('openRouterKey', 'sk-or-1', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
