import type { SecretStore } from '@/adapters/SecretStore';

import { createNodeKeyValueStore } from './keyValueStore';

/** Secrets in a JSON file that only its owner can read. */
export function createNodeSecretStore(filePath: string): SecretStore {
  const store = createNodeKeyValueStore(filePath);
  return {
    getSecret: async (name) => store.getItem(name),
    setSecret: async (name, value) => store.setItem(name, value),
    deleteSecret: async (name) => store.removeItem(name),
  };
}
