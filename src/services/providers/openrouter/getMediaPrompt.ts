import { getUpstreamName } from '@/types/model';
import type { ReplyRequest } from '@/types/reply';

export interface MediaPrompt {
  model: string;
  prompt: string;
}

/** Returns the body fields of the image and video endpoints. Only the last message is sent. */
export function getMediaPrompt({ model, messages }: ReplyRequest): MediaPrompt {
  return { model: getUpstreamName(model.id), prompt: messages[messages.length - 1]?.text ?? '' };
}
