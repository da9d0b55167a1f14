import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/types/SatchelError';
import type { Attachment } from '@/types/attachment';
import type {
  Conversation,
  ConversationSummary,
  Message,
  TranscriptMessage,
} from '@/types/conversation';
import type { Model } from '@/types/model';

export type { ConversationSummary };

export interface ConversationListState {
  /** The loaded pages: pinned first, then by `updatedAt` descending. */
  conversations: ConversationSummary[];
  hasMore: boolean;
}

export interface TranscriptState {
  status: 'loading' | 'ready' | 'missing' | 'failed';
  failure: Failure | null;
  conversation: Conversation | null;
  /** Active messages by `seq`. An unchanged message keeps its identity. */
  messages: TranscriptMessage[];
  hasEarlier: boolean;
}

/** A live view of one conversation, starting with its newest page. */
export interface Transcript {
  store: StoreApi<TranscriptState>;
  loadEarlier(): Promise<void>;
  /** Makes a message active and loads the pages up to it. */
  revealMessage(messageId: string): Promise<void>;
  close(): void;
}

export interface SearchResult {
  conversation: ConversationSummary;
  /** Null when only the title matches. */
  messageId: string | null;
  excerpt: { text: string; isMatch: boolean }[];
}

export type ConversationChanges = Partial<
  Pick<Conversation, 'title' | 'isPinned' | 'presetId' | 'temperature' | 'maxOutputTokens'>
>;

/** The unsent new version of a user message. */
export interface DraftEdit {
  messageId: string;
  text: string;
}

export interface ConversationService {
  store: StoreApi<ConversationListState>;
  loadMore(): Promise<void>;
  /** Starts with the default model, or another usable one. */
  createConversation(): Promise<Conversation>;
  updateConversation(conversationId: string, changes: ConversationChanges): Promise<void>;
  setModel(conversationId: string, model: Model): Promise<void>;
  deleteConversations(conversationIds: string[]): Promise<void>;
  deleteAllConversations(): Promise<void>;
  openTranscript(conversationId: string): Transcript;
  selectVersion(messageId: string): Promise<void>;
  searchConversations(query: string): Promise<SearchResult[]>;
  shareConversation(conversationId: string, format: 'markdown' | 'pdf'): Promise<void>;
  getDraft(conversationId: string): string;
  saveDraft(conversationId: string, text: string): void;
  getDraftEdit(conversationId: string): DraftEdit | null;
  saveDraftEdit(conversationId: string, edit: DraftEdit | null): void;
  /** Unlike the text, a draft's attachments are held in memory only. */
  getDraftAttachments(conversationId: string): Attachment[];
  saveDraftAttachments(conversationId: string, attachments: Attachment[]): void;
}

/** For the services that write conversations themselves. */
export interface ConversationUpdates {
  /** Reloads the list, and the messages from `minSeq` on in open transcripts. Never rejects. */
  refreshConversation(conversationId: string, minSeq?: number): Promise<void>;
  /** Reloads the list, every open transcript and the artifacts. Never rejects. */
  refreshAllConversations(): Promise<void>;
  /** Messages that could not be written yet, by id. Transcripts show them instead of their rows. */
  unsavedMessages: Map<string, Message>;
  /** The listener runs before the conversations' rows and files are purged. */
  subscribeToDeletion(listener: (conversationIds: string[]) => void): void;
}
