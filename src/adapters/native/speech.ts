import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Speech } from '../Speech';
import { createNativeRecognizer } from './speechRecognizer';
import { createNativeSynthesizer } from './speechSynthesizer';

// Recognition leaves the iOS session in playAndRecord with mode measurement, in which speech is quiet.
function configurePlayback(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: [],
    mode: 'spokenAudio',
  });
}

export function createNativeSpeech(): Speech {
  return {
    recognizer: createNativeRecognizer(),
    synthesizer: createNativeSynthesizer(),
    configurePlayback,
  };
}
