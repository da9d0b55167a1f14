import type { RecognitionLocales, RecognitionOptions, SpeechRecognizer } from '@/adapters/Speech';

import { matchLanguage } from './voices';

const UNKNOWN_LOCALES: RecognitionLocales = { supported: [], installed: [], canDownload: false };

export interface RecognitionPlan extends RecognitionOptions {
  canDownload: boolean;
}

/** Chooses the recogniser's locale for `language`, on the device whenever one is installed. */
export async function planRecognition(
  recognizer: SpeechRecognizer,
  language: string,
): Promise<RecognitionPlan> {
  // Some Android recognition services reject the locale query and still recognise speech.
  const locales = await recognizer.getLocales().catch(() => UNKNOWN_LOCALES);
  const installedLocale = matchLanguage(locales.installed, language);
  if (installedLocale) return { language: installedLocale, isOnDevice: true, canDownload: false };
  const supportedLocale = matchLanguage(locales.supported, language);
  return {
    language: supportedLocale ?? language,
    isOnDevice: false,
    canDownload: locales.canDownload && supportedLocale !== undefined,
  };
}
