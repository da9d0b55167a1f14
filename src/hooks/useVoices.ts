import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DeviceVoice } from '@/adapters/Speech';
import { listLanguages, listVoicesFor, matchLanguage, resolveVoice } from '@/services/voice/voices';

import { useServices } from './useServices';

export interface Voices {
  isLoading: boolean;
  languages: string[];
  /** The entry of `languages` that the preference selects. */
  language: string;
  /** The voices of `language`, best first. */
  voices: DeviceVoice[];
  currentVoice: DeviceVoice | undefined;
  getVoiceName(voice: DeviceVoice | undefined): string;
}

/** Loads the device's voices and resolves the saved language and voice against them. */
export function useVoices(): Voices {
  const { t } = useTranslation('voice');
  const { speaker, preferences } = useServices();
  const allVoices = useStore(speaker.store, (state) => state.voices);
  const chosenLanguage = useStore(preferences, (state) => state.language);
  const voiceId = useStore(preferences, (state) => state.voiceId);
  useEffect(() => void speaker.loadVoices(), [speaker]);

  const languages = listLanguages(allVoices ?? []);
  const voices = listVoicesFor(allVoices ?? [], chosenLanguage);
  return {
    isLoading: allVoices === null,
    languages,
    language: matchLanguage(languages, chosenLanguage) ?? chosenLanguage,
    voices,
    currentVoice: resolveVoice(voices, chosenLanguage, voiceId),
    getVoiceName(voice) {
      if (!voice) return t('settings.defaultVoice');
      // Android names a voice by its identifier, such as "en-us-x-iob-local".
      if (voice.name !== voice.identifier) return voice.name;
      return t('settings.numberedVoice', { number: voices.indexOf(voice) + 1 });
    },
  };
}
