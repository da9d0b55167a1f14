import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/types/SatchelError';
import type { Artifact } from '@/types/artifact';

export type VoicePhase = 'idle' | 'listening' | 'transcribing' | 'thinking' | 'speaking';

/** Why the conversation stopped. `Block` is the chat service's reason for refusing a message. */
export type VoiceNotice<Block> =
  | { type: 'microphoneDenied' }
  | { type: 'languageMissing'; canDownload: boolean }
  | { type: 'blocked'; reason: Block }
  | { type: 'failure'; failure: Failure };

export interface VoiceState<Block> {
  /** Null while the Voice screen is closed. */
  conversationId: string | null;
  phase: VoicePhase;
  transcript: string;
  /** The reply to `transcript`, if it failed. */
  failedReplyId: string | null;
  /** The speakable text of the latest answer. */
  answer: string;
  artifacts: Artifact[];
  /** The input volume, between 0 and 1. */
  level: number;
  usesSystemService: boolean;
  notice: VoiceNotice<Block> | null;
}

export function createVoiceStore<Block>(): StoreApi<VoiceState<Block>> {
  return createStore<VoiceState<Block>>(() => ({
    conversationId: null,
    phase: 'idle',
    transcript: '',
    failedReplyId: null,
    answer: '',
    artifacts: [],
    level: 0,
    usesSystemService: false,
    notice: null,
  }));
}
