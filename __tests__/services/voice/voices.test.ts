import type { DeviceVoice } from '@/adapters/Speech';
import { getLanguageName, resolveVoice } from '@/services/voice/voices';

function createVoice(identifier: string, language: string, isEnhanced = false): DeviceVoice {
  return { identifier, name: identifier, language, isEnhanced };
}

const VOICES = [
  createVoice('en-us-local', 'en-US'),
  createVoice('fr-ca-local', 'fr-CA'),
  createVoice('fr-fr-a-network', 'fr-FR', true),
  createVoice('fr-fr-b-local', 'fr-FR'),
  createVoice('fr-fr-c-local', 'fr-FR'),
];

test.each([
  ['the chosen voice', 'fr-FR', 'fr-fr-c-local', 'fr-fr-c-local'],
  [
    'an offline voice of the language when the chosen one was removed',
    'fr-FR',
    'removed',
    'fr-fr-b-local',
  ],
  [
    'a voice of the language when the chosen one has another language',
    'fr-CA',
    'en-us-local',
    'fr-ca-local',
  ],
  ['another region when the language has no voice of its own', 'en-NZ', null, 'en-us-local'],
  ['undefined for a language without voices', 'de-DE', null, undefined],
])('resolves to %s', (_name, language, voiceId, expected) => {
  expect(resolveVoice(VOICES, language, voiceId)?.identifier).toBe(expected);
});

test.each([
  ['fr-CA', 'Français'],
  ['ja', '日本語'],
])('names %s in its own language', (language, expected) => {
  expect(getLanguageName(language)).toBe(expected);
});
