import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceVoice } from '@/adapters/Speech';
import { isTranslated } from '@/i18n/createI18n';
import { SatchelError } from '@/types/SatchelError';

import type { ServiceContext } from '../ServiceContext';
import { splitAtLength } from './splitSentences';
import { getBaseLanguage, getLanguageName, needsNetwork, resolveVoice } from './voices';

export interface SpeechQueue {
  /** Speaks `text` after the texts before it, in the chosen language unless `language` differs from it. */
  enqueueText(text: string, language?: string): void;
  /** Resolves when every added text is spoken or the queue is stopped. */
  waitUntilSpoken(): Promise<void>;
}

/** The one owner of speech output and of the playback audio session. */
export interface Speaker {
  /** `voices` is null until the first load. */
  store: StoreApi<{ voices: DeviceVoice[] | null }>;
  loadVoices(): Promise<DeviceVoice[]>;
  /** Stops the previous queue. */
  openQueue(): SpeechQueue;
  /** Speaks a sample sentence in the chosen voice. */
  speakSample(): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export function createSpeaker({
  adapters,
  preferences,
  networkState,
  i18n,
  onDispose,
}: ServiceContext): Speaker {
  const { synthesizer, configurePlayback } = adapters.speech;
  const store = createStore<{ voices: DeviceVoice[] | null }>(() => ({ voices: null }));
  let currentQueue: { cancelSpeech(): void } | null = null;

  // Android can reject, or answer with no voices, while its engine starts.
  async function loadVoices(): Promise<DeviceVoice[]> {
    let voices = await synthesizer.listVoices().catch(() => []);
    if (voices.length === 0) voices = await synthesizer.listVoices().catch(() => []);
    store.setState({ voices });
    return voices;
  }

  async function speakText(
    text: string,
    voices: DeviceVoice[],
    textLanguage?: string,
  ): Promise<void> {
    const { language: chosenLanguage, voiceId, speechRate } = preferences.getState();
    const isChosenLanguage =
      !textLanguage || getBaseLanguage(textLanguage) === getBaseLanguage(chosenLanguage);
    const language = isChosenLanguage ? chosenLanguage : textLanguage;
    const { isOnline } = networkState.getState();
    const usableVoices = voices.filter((voice) => isOnline || !needsNetwork(voice));
    const voice = resolveVoice(usableVoices, language, voiceId);
    try {
      configurePlayback();
      await synthesizer.speakUtterance({
        text,
        language,
        voiceId: voice?.identifier,
        rate: speechRate,
      });
    } catch (cause) {
      throw new SatchelError('speech_failed', `Speech synthesis failed for language ${language}`, {
        cause,
      });
    }
  }

  async function stopSpeaking(): Promise<void> {
    if (!currentQueue) return;
    currentQueue.cancelSpeech();
    currentQueue = null;
    await synthesizer.stopSpeaking();
  }

  function openQueue(): SpeechQueue {
    // iOS fires no callback for a voice that was uninstalled, so each queue reads the list again.
    const voicesLoaded = stopSpeaking().then(loadVoices);
    let tail: Promise<unknown> = voicesLoaded;
    let failure: unknown = null;
    let isCancelled = false;
    const cancelled = new Promise<void>((resolve) => {
      currentQueue = {
        cancelSpeech() {
          isCancelled = true;
          resolve();
        },
      };
    });

    return {
      enqueueText(text, language) {
        for (const part of splitAtLength(text, synthesizer.maxInputLength)) {
          tail = tail
            .then(async () => {
              const voices = await voicesLoaded;
              if (!isCancelled && !failure) await speakText(part, voices, language);
            })
            .catch((error: unknown) => {
              failure = error;
            });
        }
      },
      async waitUntilSpoken() {
        await Promise.race([tail, cancelled]);
        if (failure && !isCancelled) throw failure;
      },
    };
  }

  function speakSample(): Promise<void> {
    const { language } = preferences.getState();
    const queue = openQueue();
    // A voice pronounces its own language's name, and numbers, correctly in any language.
    const untranslatedSample = `${getLanguageName(language)}. 1, 2, 3, 4, 5.`;
    queue.enqueueText(
      isTranslated(language)
        ? i18n.t('voice:settings.sample', { lng: language })
        : untranslatedSample,
    );
    return queue.waitUntilSpoken();
  }

  onDispose(stopSpeaking);
  return { store, loadVoices, openQueue, speakSample, stopSpeaking };
}
