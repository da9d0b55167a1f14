import type { StoreApi } from 'zustand/vanilla';

export interface ReadAloudService {
  /** `messageId` is the message that is being read. */
  store: StoreApi<{ messageId: string | null }>;
  /** Reads a reply's Markdown in the chosen voice, and resolves when it ends or is stopped. */
  readMessage(messageId: string, markdown: string): Promise<void>;
  stopReading(): Promise<void>;
}
