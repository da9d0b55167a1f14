import type { StoreApi } from 'zustand/vanilla';

export interface OpenRouterKeyState {
  /** The last four characters of the saved key, or null if there is none. */
  keySuffix: string | null;
}

export interface OpenRouterKeyUsage {
  spentUsd: number;
  /** Null if the key has no spending limit. */
  remainingUsd: number | null;
}

/** Also keeps the preference `hasOpenRouterKey` equal to `keySuffix !== null`. */
export interface OpenRouterKeyService {
  store: StoreApi<OpenRouterKeyState>;
  /** Tests a pasted key with OpenRouter and saves it; if the test fails, throws and saves nothing. */
  saveKey(input: string): Promise<OpenRouterKeyUsage>;
  testKey(): Promise<OpenRouterKeyUsage>;
  removeKey(): Promise<void>;
  getKey(): Promise<string | null>;
}
