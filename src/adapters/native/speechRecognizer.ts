import { getLocales as getDeviceLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type {
  RecognitionEvent,
  RecognitionLocales,
  RecognitionOptions,
  RecognitionSession,
  SpeechRecognizer,
} from '../Speech';

const VOLUME_INTERVAL_MS = 100;
/** The library reports volume from -2 to 10, and anything below 0 is silence. */
const MAX_VOLUME = 10;

async function getLocales(): Promise<RecognitionLocales> {
  const { locales, installedLocales } = await Recognition.getSupportedLocales({});
  if (Platform.OS === 'android') {
    return { supported: locales, installed: installedLocales, canDownload: true };
  }
  // iOS lists every locale as installed, and reports on-device support for the device's own only.
  const deviceLocale = getDeviceLocales()[0].languageTag;
  const installed = Recognition.supportsOnDeviceRecognition()
    ? locales.filter((locale) => locale === deviceLocale)
    : [];
  return { supported: locales, installed, canDownload: false };
}

function startRecognition(
  { language, isOnDevice }: RecognitionOptions,
  listener: (event: RecognitionEvent) => void,
): RecognitionSession {
  const subscriptions = [
    Recognition.addListener('result', ({ results, isFinal }) =>
      listener({ type: 'result', transcript: results[0]?.transcript ?? '', isFinal }),
    ),
    Recognition.addListener('volumechange', ({ value }) =>
      listener({ type: 'volume', level: Math.min(1, Math.max(0, value / MAX_VOLUME)) }),
    ),
    Recognition.addListener('speechend', () => listener({ type: 'speechEnd' })),
    Recognition.addListener('error', ({ error }) => listener({ type: 'error', code: error })),
    Recognition.addListener('end', () => listener({ type: 'end' })),
  ];
  Recognition.start({
    lang: language,
    interimResults: true,
    addsPunctuation: true,
    // iOS ignores this flag for a language that it cannot recognise on the device.
    requiresOnDeviceRecognition: isOnDevice || Platform.OS === 'ios',
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  });
  return {
    stopRecording: () => Recognition.stop(),
    abortRecognition: () => Recognition.abort(),
    close: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
}

/** On-device recognition needs only the microphone; the iOS speech service has its own permission. */
export function createNativeRecognizer(): SpeechRecognizer {
  return {
    async hasPermission(isOnDevice) {
      const response = isOnDevice
        ? Recognition.getMicrophonePermissionsAsync()
        : Recognition.getPermissionsAsync();
      return (await response).granted;
    },
    async requestPermission(isOnDevice) {
      const response = isOnDevice
        ? Recognition.requestMicrophonePermissionsAsync()
        : Recognition.requestPermissionsAsync();
      return (await response).granted;
    },
    async downloadLanguage(language) {
      await Recognition.androidTriggerOfflineModelDownload({ locale: language });
    },
    getLocales,
    startRecognition,
  };
}
