import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/adapters/KeyValueStore';

export type ThemePreference = 'light' | 'system' | 'dark';
export type AppLanguage = 'en' | 'fr' | 'es';

export interface Preferences {
  voiceId: string | null;
  /** The BCP 47 tag for recognition and speech. */
  language: string;
  speechRate: number;
  defaultModelId: string | null;
  ollamaUrl: string | null;
  hasOpenRouterKey: boolean;
  hasAcceptedOpenRouterNotice: boolean;
  theme: ThemePreference;
  /** Null follows the device's language. */
  appLanguage: AppLanguage | null;
}

export type PreferencesStore = StoreApi<Preferences>;

/** Creates a store that loads synchronously from `keyValue` and saves every change to it. */
export function createPreferencesStore(
  keyValue: KeyValueStore,
  deviceLocale: string,
): PreferencesStore {
  const defaults: Preferences = {
    voiceId: null,
    language: deviceLocale,
    speechRate: 1,
    defaultModelId: null,
    ollamaUrl: null,
    hasOpenRouterKey: false,
    hasAcceptedOpenRouterNotice: false,
    theme: 'system',
    appLanguage: null,
  };
  return createStore<Preferences>()(
    persist(() => defaults, { name: 'preferences', storage: createJSONStorage(() => keyValue) }),
  );
}
