import * as ExpoSpeech from 'expo-speech';

import type { DeviceVoice, SpeechSynthesizer, Utterance } from '../Speech';

async function listVoices(): Promise<DeviceVoice[]> {
  const voices = await ExpoSpeech.getAvailableVoicesAsync();
  return voices.map(({ identifier, name, language, quality }) => ({
    identifier,
    name,
    language,
    isEnhanced: quality === ExpoSpeech.VoiceQuality.Enhanced,
  }));
}

function speakUtterance({ text, language, voiceId, rate }: Utterance): Promise<void> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(text, {
      language,
      voice: voiceId,
      rate,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export function createNativeSynthesizer(): SpeechSynthesizer {
  return {
    maxInputLength: ExpoSpeech.maxSpeechInputLength,
    listVoices,
    speakUtterance,
    stopSpeaking: ExpoSpeech.stop,
  };
}
