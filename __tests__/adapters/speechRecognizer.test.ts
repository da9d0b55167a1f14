import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createNativeSpeech } from '@/adapters/native/speech';
import { END_TIMEOUT_MS, recognizeUtterance } from '@/services/voice/recognizeUtterance';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener(name, listener) {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      setCategoryIOS: jest.fn(),
      supportsOnDeviceRecognition: () => true,
      getSupportedLocales: async () => ({
        locales: ['en-US', 'fr-FR'],
        installedLocales: ['en-US', 'fr-FR'],
      }),
    },
  };
});

type NativeEvent = [name: string, payload?: object];

function createResultEvent(transcript: string, isFinal: boolean): NativeEvent {
  return ['result', { isFinal, results: transcript ? [{ transcript }] : [] }];
}

function createErrorEvent(error: string): NativeEvent {
  return ['error', { error, message: '' }];
}

function replayEvents(events: NativeEvent[], onLevel = () => {}) {
  const { result } = recognizeUtterance(
    createNativeSpeech().recognizer,
    { language: 'fr-FR', isOnDevice: false },
    { onTranscript() {}, onInputEnd() {}, onLevel },
  );
  events.forEach(([name, payload = null]) => nativeModule.emitter.emit(name, payload));
  jest.advanceTimersByTime(END_TIMEOUT_MS);
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

// The event sequences come from ExpoSpeechService.kt and ExpoSpeechRecognitionModule.swift.
test.each<[string, NativeEvent[], object]>([
  [
    'an Android utterance',
    [
      ['start'],
      ['speechstart'],
      createResultEvent('Quelle', false),
      ['speechend'],
      createResultEvent('Quelle heure', true),
      ['audioend'],
      ['end'],
    ],
    { transcript: 'Quelle heure', errorCode: null },
  ],
  [
    'an Android client error after an interim result',
    [
      createResultEvent('Quelle heure est-il', false),
      createErrorEvent('client'),
      ['audioend'],
      ['end'],
    ],
    { transcript: 'Quelle heure est-il', errorCode: 'client' },
  ],
  [
    'Android silence',
    [['start'], ['nomatch'], createErrorEvent('no-speech'), ['end']],
    { transcript: '', errorCode: 'no-speech' },
  ],
  [
    'an iOS 18 final result followed by an empty one',
    [
      createResultEvent('Oui', false),
      createResultEvent('Oui.', true),
      createResultEvent('', true),
      ['audioend'],
      ['end'],
    ],
    { transcript: 'Oui.', errorCode: null },
  ],
  [
    'an iOS start-up error with no end event',
    [createErrorEvent('not-allowed')],
    { transcript: '', errorCode: 'not-allowed' },
  ],
])('resolves %s', async (_name, events, expected) => {
  expect(await replayEvents(events)).toEqual(expected);
});

test('removes every native listener at the end', async () => {
  await replayEvents([['end']]);
  expect(nativeModule.emitter.eventNames()).toEqual([]);
});

test('scales the volume to a level between 0 and 1', async () => {
  const onLevel = jest.fn();
  await replayEvents(
    [['volumechange', { value: -2 }], ['volumechange', { value: 5 }], ['end']],
    onLevel,
  );
  expect(onLevel.mock.calls).toEqual([[0], [0.5]]);
});

test('requires on-device recognition of an uninstalled language on iOS only', async () => {
  await replayEvents([['end']]);
  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'fr-FR', requiresOnDeviceRecognition: Platform.OS === 'ios' }),
  );
});

test('reports the native list of installed locales on Android only', async () => {
  const { installed } = await createNativeSpeech().recognizer.getLocales();
  expect(installed).toEqual(Platform.OS === 'ios' ? ['en-US'] : ['en-US', 'fr-FR']);
});

test('sets the playback category on iOS only', () => {
  createNativeSpeech().configurePlayback();
  const categories = nativeModule.setCategoryIOS.mock.calls.map(([{ category }]) => category);
  expect(categories).toEqual(Platform.OS === 'ios' ? ['playback'] : []);
});
