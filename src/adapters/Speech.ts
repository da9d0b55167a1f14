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
  speak(utterance: Utterance): Promise<void>;
  stop(): Promise<void>;
}

export interface RecognitionOptions {
  language: string;
  isOnDevice: boolean;
}

/** `end` is always last, also after `error`. `level` is between 0 and 1. */
export type RecognitionEvent =
  | { type: 'result'; transcript: string; isFinal: boolean }
  | { type: 'volume'; level: number }
  | { type: 'speechEnd' }
  | { type: 'error'; code: string }
  | { type: 'end' };

export interface RecognitionSession {
  /** Ends the audio input and asks for a final result. */
  stop(): void;
  /** Ends the audio input and discards the result. */
  abort(): void;
}

/** Whether a language can be recognised without the system's network speech service. */
export type OnDeviceSupport = 'installed' | 'downloadable' | 'unsupported';

export interface SpeechRecognizer {
  hasPermission(isOnDevice: boolean): Promise<boolean>;
  requestPermission(isOnDevice: boolean): Promise<boolean>;
  getOnDeviceSupport(language: string): Promise<OnDeviceSupport>;
  downloadLanguage(language: string): Promise<void>;
  /** Recognises one utterance. */
  start(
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
