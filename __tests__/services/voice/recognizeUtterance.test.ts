import {
  END_TIMEOUT_MS,
  PAUSE_TIMEOUT_MS,
  recognizeUtterance,
  SILENCE_TIMEOUT_MS,
} from '@/services/voice/recognizeUtterance';

function startRecognition() {
  const session = { stop: jest.fn(), abort: jest.fn(), close: jest.fn() };
  let emit;
  const recognizer = {
    start(_options, listener) {
      emit = listener;
      return session;
    },
  };
  const callbacks = { onTranscript() {}, onLevel() {}, onInputEnd() {} };
  const recognition = recognizeUtterance(
    recognizer,
    { language: 'fr-FR', isOnDevice: true },
    callbacks,
  );
  return { ...recognition, session, emit };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stops the recogniser after a pause in speech', () => {
  const { emit, session } = startRecognition();
  emit({ type: 'result', transcript: 'Oui', isFinal: false });
  jest.advanceTimersByTime(PAUSE_TIMEOUT_MS);
  expect(session.stop).toHaveBeenCalledTimes(1);
});

test('keeps listening while new words arrive', () => {
  const { emit, session } = startRecognition();
  for (const transcript of ['Quelle', 'Quelle heure', 'Quelle heure est-il']) {
    emit({ type: 'result', transcript, isFinal: false });
    jest.advanceTimersByTime(PAUSE_TIMEOUT_MS - 1);
  }
  expect(session.stop).not.toHaveBeenCalled();
});

test('aborts the recogniser when nothing is said', () => {
  const { session } = startRecognition();
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);
  expect(session.abort).toHaveBeenCalledTimes(1);
});

test('resolves with the interim text when the recogniser never ends', async () => {
  const { emit, finish, result } = startRecognition();
  emit({ type: 'result', transcript: 'Oui', isFinal: false });
  finish();
  jest.advanceTimersByTime(END_TIMEOUT_MS);
  expect(await result).toEqual({ transcript: 'Oui', errorCode: null });
});

test('leaves no timer when the recogniser fails to start', () => {
  const recognizer = {
    start() {
      throw new Error('start failed');
    },
  };
  expect(() =>
    recognizeUtterance(recognizer, { language: 'fr-FR', isOnDevice: true }, {}),
  ).toThrow();
  expect(jest.getTimerCount()).toBe(0);
});
