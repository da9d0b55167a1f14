import * as ExpoSpeech from 'expo-speech';

import { createNativeSynthesizer } from '@/adapters/native/speechSynthesizer';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  speak: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'amelie', name: 'Amélie', language: 'fr-FR', quality: 'Enhanced' },
  ],
}));

function startUtterance() {
  const utterance = { text: 'Bonjour', language: 'fr-FR', voiceId: 'amelie', rate: 1.2 };
  const completion = createNativeSynthesizer().speakUtterance(utterance);
  return { completion, options: jest.mocked(ExpoSpeech.speak).mock.lastCall![1] };
}

test('passes the voice, language and rate', () => {
  expect(startUtterance().options).toMatchObject({ voice: 'amelie', language: 'fr-FR', rate: 1.2 });
});

test.each(['onDone', 'onStopped'])('resolves when the library calls %s', async (callbackName) => {
  const { completion, options } = startUtterance();
  options[callbackName]();
  await expect(completion).resolves.toBeUndefined();
});

test('rejects when the engine fails', async () => {
  const { completion, options } = startUtterance();
  options.onError(new Error('engine failed'));
  await expect(completion).rejects.toThrow('engine failed');
});

test('marks a voice of enhanced quality', async () => {
  expect(await createNativeSynthesizer().listVoices()).toEqual([
    { identifier: 'amelie', name: 'Amélie', language: 'fr-FR', isEnhanced: true },
  ]);
});
