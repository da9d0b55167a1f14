export type HapticFeedback = 'send' | 'selection' | 'completion';

export interface Device {
  appVersion: string;
  /** Null if the system does not report it. */
  totalMemoryBytes: number | null;
  /** The user's first locale as a BCP 47 tag, such as `fr-CA`. */
  getLocale(): string;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
