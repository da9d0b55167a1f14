import type { MediaKind } from './artifact';
import type { Model } from './model';

export interface ToolDefinition {
  name: string;
  description: string;
  /** JSON Schema. */
  parameters: Record<string, unknown>;
}

export interface ToolCall {
  id: string;
  name: string;
  /** JSON text. */
  arguments: string;
}

export interface PromptImage {
  mimeType: string;
  base64: string;
}

export type PromptMessage =
  | { role: 'system'; text: string }
  | { role: 'user'; text: string; images?: PromptImage[] }
  | { role: 'assistant'; text: string; toolCalls?: ToolCall[] }
  | { role: 'tool'; text: string; toolCallId: string; toolName: string };

export interface ReplyRequest {
  /** A UUID. It is also the id of the request's UsageEvent. */
  requestId: string;
  conversationId: string;
  model: Model;
  /** The last message has the role `user`, or `tool` when an invalid call is sent back. */
  messages: PromptMessage[];
  tools: ToolDefinition[];
  temperature?: number;
  maxOutputTokens?: number;
  /** Asks for media instead of chat; the last message is the prompt. `jobId` resumes a video job. */
  media?: { kind: MediaKind; jobId?: string };
}

export type FinishReason = 'stop' | 'length' | 'tool_calls' | 'content_filter';

/** A visible state in which a provider produces no text. */
export type ProviderPhase = 'loadingModel' | 'waiting' | 'working' | 'makingMedia';

/** `text`, `reasoning` and `arguments` are fragments. `progress` is between 0 and 1. */
export type ReplyEvent =
  | { type: 'phase'; phase: ProviderPhase; progress?: number }
  | { type: 'text'; text: string }
  | { type: 'reasoning'; text: string }
  | { type: 'toolCall'; index: number; id?: string; name?: string; arguments: string }
  | { type: 'mediaJob'; jobId: string }
  | { type: 'media'; kind: MediaKind; mimeType: string; bytes: Uint8Array }
  | { type: 'usage'; outputTokens: number; tokensPerSecond?: number }
  | { type: 'finish'; reason: FinishReason };

export interface Provider {
  /**
   * Streams one reply and applies the provider's own timeouts. A complete reply ends with `finish`,
   * a failure throws a SatchelError, and an aborted `signal` ends the stream without either.
   */
  streamReply(request: ReplyRequest, signal: AbortSignal): AsyncIterable<ReplyEvent>;
}
