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

/** Returns the locale for texts and formats. It keeps the device's region when the languages agree. */
export function resolveLocale(appLanguage: AppLanguage | null, deviceLocale: string): string {
  const [deviceLanguage = ''] = deviceLocale.split('-');
  const language = appLanguage ?? (deviceLanguage in resources ? deviceLanguage : 'en');
  return language === deviceLanguage ? deviceLocale : language;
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
