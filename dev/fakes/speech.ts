import type {
  DeviceVoice,
  RecognitionEvent,
  RecognitionLocales,
  RecognitionOptions,
  Speech,
  Utterance,
} from '@/adapters/Speech';

const VOICES: DeviceVoice[] = [
  { identifier: 'test.en-US.samantha', name: 'Samantha', language: 'en-US', isEnhanced: true },
  {
    identifier: 'en-us-x-iob-local',
    name: 'en-us-x-iob-local',
    language: 'en-US',
    isEnhanced: false,
  },
  { identifier: 'test.en-GB.daniel', name: 'Daniel', language: 'en-GB', isEnhanced: false },
  { identifier: 'test.fr-FR.amelie', name: 'Amélie', language: 'fr-FR', isEnhanced: true },
  { identifier: 'test.fr-FR.thomas', name: 'Thomas', language: 'fr-FR', isEnhanced: false },
  { identifier: 'test.es-ES.monica', name: 'Mónica', language: 'es-ES', isEnhanced: false },
  { identifier: 'test.ja-JP.kyoko', name: 'Kyoko', language: 'ja-JP', isEnhanced: false },
];

const LOCALES: RecognitionLocales = {
  supported: ['en-US', 'en-GB', 'fr-FR', 'es-ES', 'ja-JP'],
  installed: ['en-US', 'en-GB', 'fr-FR', 'es-ES'],
  canDownload: true,
};

export interface FakeSpeech extends Speech {
  utterances: Utterance[];
  recognitions: RecognitionOptions[];
  /** Every audio operation in order. */
  calls: ('listen' | 'closeMicrophone' | 'configurePlayback' | 'speak')[];
  /** Delivers `text` as a complete utterance. It is lost unless the microphone is open. */
  recognizeText(text: string): void;
  emitEvent(event: RecognitionEvent): void;
  getListenerCount(): number;
  setPermission(isGranted: boolean): void;
  setInstalledLocales(locales: string[]): void;
  /** An utterance ends after this time, or when it is stopped. */
  setUtteranceDuration(durationMs: number): void;
}

export function createFakeSpeech(): FakeSpeech {
  const listeners = new Set<(event: RecognitionEvent) => void>();
  let locales = LOCALES;
  let isGranted = true;
  let utteranceDurationMs = 0;
  let endUtterance: (() => void) | null = null;

  const speech: FakeSpeech = {
    utterances: [],
    recognitions: [],
    calls: [],
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    recognizeText(text) {
      speech.emitEvent({ type: 'result', transcript: text, isFinal: true });
      speech.emitEvent({ type: 'end' });
    },
    getListenerCount: () => listeners.size,
    setPermission(value) {
      isGranted = value;
    },
    setInstalledLocales(installed) {
      locales = { ...locales, installed };
    },
    setUtteranceDuration(durationMs) {
      utteranceDurationMs = durationMs;
    },
    configurePlayback() {
      speech.calls.push('configurePlayback');
    },
    recognizer: {
      hasPermission: async () => isGranted,
      requestPermission: async () => isGranted,
      getLocales: async () => locales,
      downloadLanguage: async (language) =>
        speech.setInstalledLocales([...locales.installed, language]),
      startRecognition(options, listener) {
        speech.recognitions.push(options);
        speech.calls.push('listen');
        listeners.add(listener);
        return {
          stopRecording: () => queueMicrotask(() => speech.emitEvent({ type: 'end' })),
          abortRecognition() {
            queueMicrotask(() => {
              speech.emitEvent({ type: 'error', code: 'aborted' });
              speech.emitEvent({ type: 'end' });
            });
          },
          close() {
            speech.calls.push('closeMicrophone');
            listeners.delete(listener);
          },
        };
      },
    },
    synthesizer: {
      maxInputLength: 4000,
      listVoices: async () => VOICES,
      speakUtterance(utterance) {
        speech.utterances.push(utterance);
        speech.calls.push('speak');
        return new Promise((resolve) => {
          const timer = setTimeout(resolve, utteranceDurationMs);
          endUtterance = () => {
            clearTimeout(timer);
            resolve();
          };
        });
      },
      stopSpeaking: async () => endUtterance?.(),
    },
  };
  return speech;
}
