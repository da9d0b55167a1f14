import { getUpstreamName } from '@/types/model';
import type { ReplyRequest } from '@/types/reply';

import { type OpenAiContentPart, toImagePart } from '../openAiFormat';

export interface MediaPrompt {
  model: string;
  prompt: string;
  input_references?: OpenAiContentPart[];
}

/** Returns the body fields of the image and video endpoints. Only the last message is sent. */
export function getMediaPrompt({ model, messages }: ReplyRequest): MediaPrompt {
  const message = messages[messages.length - 1];
  const images = message?.role === 'user' ? message.images : undefined;
  return {
    model: getUpstreamName(model.id),
    prompt: message?.text ?? '',
    input_references: images?.length ? images.map(toImagePart) : undefined,
  };
}
