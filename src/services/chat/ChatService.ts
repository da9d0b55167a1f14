import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/types/SatchelError';
import type { ArtifactKind } from '@/types/artifact';
import type { Attachment } from '@/types/attachment';
import type { TranscriptMessage } from '@/types/conversation';
import type { UnavailableReason } from '@/types/model';
import type { ProviderPhase } from '@/types/reply';

export type ReplyPhase = ProviderPhase | 'reasoning' | 'streaming' | 'creatingFile';

export interface FileProgress {
  kind: ArtifactKind | null;
  fileName: string | null;
  /** Rows, blocks or slides received so far. */
  itemCount: number;
}

/** A reply in progress. It changes at most 30 times a second and holds no markup of reasoning or calls. */
export interface ActiveReply {
  messageId: string;
  phase: ReplyPhase;
  progress: number | null;
  text: string;
  reasoning: string;
  reasoningDurationMs: number | null;
  file: FileProgress | null;
}

export interface ChatState {
  /** By conversation id. */
  activeReplies: Record<string, ActiveReply>;
}

export type BlockReason =
  | { type: 'noModel' }
  | { type: 'unavailable'; reason: UnavailableReason }
  | { type: 'openRouterNotice' }
  | { type: 'videoConfirmation' }
  | { type: 'failure'; failure: Failure };

/** A blocked request saved nothing and sent nothing. `completion` resolves to the stored reply, or null if it was deleted. */
export type SendResult =
  | { status: 'started'; completion: Promise<TranscriptMessage | null> }
  | { status: 'blocked'; reason: BlockReason };

export interface ReplyOptions {
  /** Adds the instruction to answer briefly in this BCP 47 language. */
  spokenLanguage?: string;
  isVideoConfirmed?: boolean;
}

export interface ChatService {
  store: StoreApi<ChatState>;
  sendMessage(
    conversationId: string,
    input: { text: string; attachments?: Attachment[] },
    options?: ReplyOptions,
  ): Promise<SendResult>;
  /** Adds a version of a user message and answers it. */
  editMessage(messageId: string, text: string, options?: ReplyOptions): Promise<SendResult>;
  /** Adds a version of a reply, with the conversation's current model. Retry uses it too. */
  regenerateReply(messageId: string, options?: ReplyOptions): Promise<SendResult>;
  /** Extends a reply that ended at the length limit. */
  continueReply(messageId: string, options?: ReplyOptions): Promise<SendResult>;
  stopReply(conversationId: string): Promise<void>;
}
