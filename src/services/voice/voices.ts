import ISO6391 from 'iso-639-1';

import type { DeviceVoice } from '@/adapters/Speech';

// Android's "-network" voices send the text to a server and are silent offline. Apple's novelty
// and Eloquence voices are poor defaults.
const NETWORK_VOICE = /-network$/;
const NOVELTY_VOICE = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

export function getBaseLanguage(language: string): string {
  return language.replace(/[-_].*/, '').toLowerCase();
}

/** Returns the candidate that equals `language`, or else the first of the same base language. */
export function matchLanguage(candidates: string[], language: string): string | undefined {
  const baseLanguage = getBaseLanguage(language);
  return (
    candidates.find((candidate) => candidate.toLowerCase() === language.toLowerCase()) ??
    candidates.find((candidate) => getBaseLanguage(candidate) === baseLanguage)
  );
}

/** Returns a language's name in that language, such as "Français". Hermes has no Intl.DisplayNames. */
export function getLanguageName(language: string): string {
  const name = ISO6391.getNativeName(getBaseLanguage(language)) || language;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns the region code of a tag, such as "CA" for "fr-CA". */
export function getRegion(language: string): string | undefined {
  return /[-_]([A-Z]{2}|\d{3})\b/.exec(language)?.[1];
}

export function needsNetwork(voice: DeviceVoice): boolean {
  return NETWORK_VOICE.test(voice.identifier);
}

function getRank(voice: DeviceVoice): number {
  if (needsNetwork(voice)) return 3;
  if (NOVELTY_VOICE.test(voice.identifier)) return 2;
  return voice.isEnhanced ? 0 : 1;
}

/** Returns the distinct language tags of `voices`, sorted by name. */
export function listLanguages(voices: DeviceVoice[]): string[] {
  const languages = [...new Set(voices.map((voice) => voice.language))];
  const getSortKey = (language: string): string => `${getLanguageName(language)} ${language}`;
  return languages.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** Returns the voices of a language, best first. */
export function listVoicesFor(voices: DeviceVoice[], language: string): DeviceVoice[] {
  const matchedLanguage = matchLanguage(
    voices.map((voice) => voice.language),
    language,
  );
  return voices
    .filter((voice) => voice.language === matchedLanguage)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || first.identifier.localeCompare(second.identifier),
    );
}

/** Returns the chosen voice if it is installed, or else the language's default. */
export function resolveVoice(
  voices: DeviceVoice[],
  language: string,
  voiceId: string | null,
): DeviceVoice | undefined {
  const candidates = listVoicesFor(voices, language);
  return candidates.find((voice) => voice.identifier === voiceId) ?? candidates[0];
}
