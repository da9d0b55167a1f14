// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { AppLanguage } from '@/store/preferencesStore';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

export const resources = { en, fr, es } satisfies Record<AppLanguage, unknown>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function isTranslated(locale: string): boolean {
  return locale.replace(/-.*/, '') in resources;
}

/** Returns the locale for texts and formats. It keeps the device's region when the languages agree. */
export function resolveLocale(appLanguage: AppLanguage | null, deviceLocale: string): string {
  if (appLanguage) return deviceLocale.startsWith(`${appLanguage}-`) ? deviceLocale : appLanguage;
  return isTranslated(deviceLocale) ? deviceLocale : 'en';
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
