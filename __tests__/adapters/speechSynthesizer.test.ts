import * as ExpoSpeech from 'expo-speech';

import { createNativeSynthesizer } from '@/adapters/native/speechSynthesizer';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  speak: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'amelie', name: 'Amélie', language: 'fr-FR', quality: 'Enhanced' },
  ],
}));

function startSpeaking() {
  const utterance = { text: 'Bonjour', language: 'fr-FR', voiceId: 'amelie', rate: 1.2 };
  const speaking = createNativeSynthesizer().speak(utterance);
  return { speaking, options: ExpoSpeech.speak.mock.lastCall[1] };
}

test('passes the voice, language and rate', () => {
  expect(startSpeaking().options).toMatchObject({ voice: 'amelie', language: 'fr-FR', rate: 1.2 });
});

test.each(['onDone', 'onStopped'])('resolves when the library calls %s', async (callbackName) => {
  const { speaking, options } = startSpeaking();
  options[callbackName]();
  await expect(speaking).resolves.toBeUndefined();
});

test('rejects when the engine fails', async () => {
  const { speaking, options } = startSpeaking();
  options.onError(new Error('engine failed'));
  await expect(speaking).rejects.toThrow('engine failed');
});

test('marks a voice of enhanced quality', async () => {
  expect(await createNativeSynthesizer().listVoices()).toEqual([
    { identifier: 'amelie', name: 'Amélie', language: 'fr-FR', isEnhanced: true },
  ]);
});
