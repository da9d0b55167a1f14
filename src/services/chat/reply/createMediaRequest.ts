import type { MediaKind } from '@/types/artifact';
import type { Model } from '@/types/model';
import type { ReplyRequest } from '@/types/reply';

export interface MediaOrder {
  kind: MediaKind;
  prompt: string;
  /** Resumes this video job. */
  jobId?: string;
}

export function createMediaRequest(
  conversationId: string,
  model: Model,
  { prompt, ...media }: MediaOrder,
): Omit<ReplyRequest, 'requestId'> {
  return { conversationId, model, messages: [{ role: 'user', text: prompt }], tools: [], media };
}
