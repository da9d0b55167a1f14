export interface DeviceVoice {
  identifier: string;
  name: string;
  /** A BCP 47 tag, which may lack a region. */
  language: string;
  isEnhanced: boolean;
}

export interface Utterance {
  text: string;
  language: string;
  voiceId?: string;
  rate: number;
}

export interface SpeechSynthesizer {
  maxInputLength: number;
  listVoices(): Promise<DeviceVoice[]>;
  /** Resolves when the utterance ends or is stopped. */
  speakUtterance(utterance: Utterance): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export interface RecognitionOptions {
  language: string;
  isOnDevice: boolean;
}

/** `end` is last, but iOS omits it after an error at start-up. `level` is between 0 and 1. */
export type RecognitionEvent =
  | { type: 'result'; transcript: string; isFinal: boolean }
  | { type: 'volume'; level: number }
  | { type: 'speechEnd' }
  | { type: 'error'; code: string }
  | { type: 'end' };

export interface RecognitionSession {
  /** Ends the audio input and asks for a final result. */
  stopRecording(): void;
  /** Ends the audio input and discards the result. */
  abortRecognition(): void;
  /** Removes the listener. */
  close(): void;
}

export interface RecognitionLocales {
  supported: string[];
  /** Known to be recognised on the device, without the system's network speech service. */
  installed: string[];
  /** Whether `downloadLanguage` can install a supported locale. */
  canDownload: boolean;
}

export interface SpeechRecognizer {
  hasPermission(isOnDevice: boolean): Promise<boolean>;
  requestPermission(isOnDevice: boolean): Promise<boolean>;
  getLocales(): Promise<RecognitionLocales>;
  downloadLanguage(language: string): Promise<void>;
  /** Recognises one utterance. */
  startRecognition(
    options: RecognitionOptions,
    listener: (event: RecognitionEvent) => void,
  ): RecognitionSession;
}

export interface Speech {
  recognizer: SpeechRecognizer;
  synthesizer: SpeechSynthesizer;
  /** Routes audio to the speaker at full volume, also with the iOS silent switch on. */
  configurePlayback(): void;
}
