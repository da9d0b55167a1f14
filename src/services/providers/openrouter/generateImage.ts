import { z } from 'zod';

import { SatchelError } from '@/types/SatchelError';
import type { ReplyRequest } from '@/types/reply';

import { createMediaEvent } from '../createMediaEvent';
import type { ReplyWriter } from '../createReplyStream';
import { decodeBase64 } from '../media';
import { usageSchema } from './chatChunkSchema';
import type { OpenRouterClient } from './createOpenRouterClient';
import { getMediaPrompt } from './getMediaPrompt';

const imagesResponseSchema = z.object({
  data: z.array(z.object({ b64_json: z.string(), media_type: z.string().nullish() })),
  usage: usageSchema.nullish(),
});

export async function generateImage(
  client: OpenRouterClient,
  request: ReplyRequest,
  writer: ReplyWriter,
): Promise<void> {
  const { data, usage } = await client.fetchJson(imagesResponseSchema, 'images', {
    body: getMediaPrompt(request),
    signal: writer.signal,
  });
  if (data.length === 0) throw new SatchelError('reply_media_missing', 'response has no image');
  for (const image of data) {
    writer.writeEvent(createMediaEvent('image', decodeBase64(image.b64_json), image.media_type));
  }
  writer.writeEvent({ type: 'usage', outputTokens: usage?.completion_tokens ?? 0 });
  writer.writeEvent({ type: 'finish', reason: 'stop' });
}
