import type { Failure } from './SatchelError';
import type { Artifact } from './artifact';
import type { Attachment } from './attachment';
import type { FinishReason } from './reply';

/** Times are epoch milliseconds. */
export interface Conversation {
  id: string;
  /** Empty until the first message or a rename. */
  title: string;
  /** Null until a model is chosen. */
  modelId: string | null;
  /** Kept so that the list can name a model that has gone. */
  modelName: string | null;
  isPinned: boolean;
  presetId: string | null;
  temperature: number | null;
  maxOutputTokens: number | null;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export interface ConversationSummary extends Conversation {
  artifactCount: number;
}

export type MessageRole = 'user' | 'assistant' | 'system';
export type MessageStatus = 'pending' | 'streaming' | 'done' | 'error' | 'stopped';

export interface Message {
  id: string;
  conversationId: string;
  seq: number;
  /** Messages with the same parent are versions of one turn. */
  parentId: string | null;
  isActive: boolean;
  role: MessageRole;
  text: string;
  reasoning: string;
  reasoningDurationMs: number | null;
  status: MessageStatus;
  failure: Failure | null;
  finishReason: FinishReason | null;
  modelId: string;
  modelName: string;
  outputTokens: number;
  tokensPerSecond: number | null;
  /** How many earlier messages did not fit the context of this reply. */
  omittedMessageCount: number;
  /** The upstream job of a video that is still being made. */
  jobId: string | null;
  createdAt: number;
}

export interface TranscriptMessage extends Message {
  artifacts: Artifact[];
  attachments: Attachment[];
  /** The ids of all versions of this turn, oldest first, including this message. */
  versionIds: string[];
}

export interface Preset {
  id: string;
  name: string;
  systemPrompt: string;
}
