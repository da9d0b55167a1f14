import type { RecognitionEvent, RecognitionOptions, SpeechRecognizer } from '@/adapters/Speech';

export const SILENCE_TIMEOUT_MS = 10_000;
export const PAUSE_TIMEOUT_MS = 1500;
/** How long to wait for `end` after a stop, an abort or an error. */
export const END_TIMEOUT_MS = 3000;

export interface RecognitionResult {
  /** The last non-empty result, because a final result can be empty or replaced by an error. */
  transcript: string;
  errorCode: string | null;
}

export interface RecognitionCallbacks {
  onTranscript(transcript: string): void;
  onLevel(level: number): void;
  onInputEnd(): void;
}

export interface Recognition {
  /** Resolves once the microphone is closed. */
  result: Promise<RecognitionResult>;
  finishUtterance(): void;
  abortRecognition(): void;
}

/** Listens to one utterance. A pause after speech finishes it, and so does silence from the start. */
export function recognizeUtterance(
  recognizer: SpeechRecognizer,
  options: RecognitionOptions,
  callbacks: RecognitionCallbacks,
): Recognition {
  const outcome: RecognitionResult = { transcript: '', errorCode: null };
  let isEnding = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveResult: (value: RecognitionResult) => void;
  const result = new Promise<RecognitionResult>((resolve) => {
    resolveResult = resolve;
  });

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    clearTimeout(timer);
    session.close();
    resolveResult(outcome);
  }

  function awaitEnd(): void {
    isEnding = true;
    restartTimer(() => {
      close();
      session.abortRecognition();
    }, END_TIMEOUT_MS);
  }

  function finishUtterance(): void {
    if (isEnding) return;
    awaitEnd();
    callbacks.onInputEnd();
    session.stopRecording();
  }

  function abortRecognition(): void {
    awaitEnd();
    session.abortRecognition();
  }

  function handleTranscript(transcript: string): void {
    if (!transcript || transcript === outcome.transcript) return;
    outcome.transcript = transcript;
    callbacks.onTranscript(transcript);
    if (!isEnding) restartTimer(finishUtterance, PAUSE_TIMEOUT_MS);
  }

  function handleEvent(event: RecognitionEvent): void {
    switch (event.type) {
      case 'result':
        return handleTranscript(event.transcript.trim());
      case 'volume':
        return callbacks.onLevel(event.level);
      case 'speechEnd':
        return callbacks.onInputEnd();
      case 'error':
        outcome.errorCode ??= event.code;
        return awaitEnd();
      case 'end':
        return close();
    }
  }

  const session = recognizer.startRecognition(options, handleEvent);
  restartTimer(abortRecognition, SILENCE_TIMEOUT_MS);
  return { result, finishUtterance, abortRecognition };
}
