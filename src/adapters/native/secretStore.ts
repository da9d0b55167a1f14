import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../SecretStore';

/** A secret is readable while the phone is locked, and never moves to another device in a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecretStore(): SecretStore {
  return {
    getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
    setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
    deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
  };
}
