import type { StoreApi } from 'zustand/vanilla';

import type { VoiceNotice, VoiceState } from '@/store/voiceStore';

import type { BlockReason, ReplyOptions } from '../chat/ChatService';

export type Notice = VoiceNotice<BlockReason>;
export type VoiceStore = StoreApi<VoiceState<BlockReason>>;

export interface VoiceService {
  store: VoiceStore;
  /** Starts listening, and keeps the screen awake until `closeSession`. */
  openSession(conversationId: string): void;
  /** Releases the microphone and stops speech. A reply in progress continues in the chat. */
  closeSession(): void;
  /** Starts, sends, cancels or interrupts, by phase. */
  handleTap(): void;
  /** Returns to idle without stopping a reply in progress. */
  pauseSession(): void;
  /** Sends the transcript that was blocked, or regenerates its failed reply. */
  resendTranscript(options?: ReplyOptions): void;
  dismissNotice(): void;
  downloadLanguage(): Promise<void>;
}
