import type { RecognitionEvent, SpeechRecognizer } from '@/adapters/Speech';
import {
  END_TIMEOUT_MS,
  PAUSE_TIMEOUT_MS,
  recognizeUtterance,
  SILENCE_TIMEOUT_MS,
} from '@/services/voice/recognizeUtterance';

import { createFakeSpeech } from '../../../dev/fakes/speech';

const OPTIONS = { language: 'fr-FR', isOnDevice: true };
const NO_OP_CALLBACKS = { onTranscript() {}, onLevel() {}, onInputEnd() {} };

function createRecognizer(
  startRecognition: SpeechRecognizer['startRecognition'],
): SpeechRecognizer {
  return { ...createFakeSpeech().recognizer, startRecognition };
}

function startUtterance() {
  const session = { stopRecording: jest.fn(), abortRecognition: jest.fn(), close: jest.fn() };
  let emitEvent!: (event: RecognitionEvent) => void;
  const recognizer = createRecognizer((_options, listener) => {
    emitEvent = listener;
    return session;
  });
  const recognition = recognizeUtterance(recognizer, OPTIONS, NO_OP_CALLBACKS);
  return { ...recognition, session, emitEvent };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stops the recogniser PAUSE_TIMEOUT_MS after the last result', () => {
  const { emitEvent, session } = startUtterance();
  emitEvent({ type: 'result', transcript: 'Oui', isFinal: false });
  jest.advanceTimersByTime(PAUSE_TIMEOUT_MS);
  expect(session.stopRecording).toHaveBeenCalledTimes(1);
});

test('restarts the pause timeout with each new result', () => {
  const { emitEvent, session } = startUtterance();
  for (const transcript of ['Quelle', 'Quelle heure', 'Quelle heure est-il']) {
    emitEvent({ type: 'result', transcript, isFinal: false });
    jest.advanceTimersByTime(PAUSE_TIMEOUT_MS - 1);
  }
  expect(session.stopRecording).not.toHaveBeenCalled();
});

test('aborts the recogniser after SILENCE_TIMEOUT_MS without a result', () => {
  const { session } = startUtterance();
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);
  expect(session.abortRecognition).toHaveBeenCalledTimes(1);
});

test('resolves with the interim text when the recogniser never ends', async () => {
  const { emitEvent, finishUtterance, result } = startUtterance();
  emitEvent({ type: 'result', transcript: 'Oui', isFinal: false });
  finishUtterance();
  jest.advanceTimersByTime(END_TIMEOUT_MS);
  expect(await result).toEqual({ transcript: 'Oui', errorCode: null });
});

test('leaves no timer when the recogniser fails to start', () => {
  const recognizer = createRecognizer(() => {
    throw new Error('start failed');
  });
  expect(() => recognizeUtterance(recognizer, OPTIONS, NO_OP_CALLBACKS)).toThrow('start failed');
  expect(jest.getTimerCount()).toBe(0);
});
