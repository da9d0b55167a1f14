import type { OpenRouterKeyService } from '@/services/connections/OpenRouterKeyService';
import { SatchelError } from '@/types/SatchelError';
import type { Provider, ReplyRequest } from '@/types/reply';

import { createReplyStream, IDLE_TIMEOUT, type ReplyWriter } from '../createReplyStream';
import { MEDIA_TIMEOUT } from '../media';
import { createOpenRouterClient } from './createOpenRouterClient';
import { generateImage } from './generateImage';
import { generateSpeech } from './generateSpeech';
import { generateVideo } from './generateVideo';
import { streamChat } from './streamChat';

const PRODUCER_BY_ENDPOINT = {
  chat: streamChat,
  images: generateImage,
  speech: generateSpeech,
  videos: generateVideo,
};

export interface OpenRouterProviderOptions {
  baseUrl: string;
  fetch: typeof fetch;
  openRouterKey: Pick<OpenRouterKeyService, 'getKey'>;
}

function selectEndpoint({ media, model }: ReplyRequest): keyof typeof PRODUCER_BY_ENDPOINT {
  if (!media) return 'chat';
  if (media.kind === 'video') return 'videos';
  return model.mediaEndpoint ?? 'chat';
}

/** Calls OpenRouter from the device with the user's own key. */
export function createOpenRouterProvider(options: OpenRouterProviderOptions): Provider {
  const { baseUrl, fetch, openRouterKey } = options;

  async function produceReply(request: ReplyRequest, writer: ReplyWriter): Promise<void> {
    writer.writeEvent({ type: 'phase', phase: request.media ? 'makingMedia' : 'waiting' });
    writer.startTimeout(request.media ? MEDIA_TIMEOUT : IDLE_TIMEOUT);
    const key = await openRouterKey.getKey();
    if (key === null) throw new SatchelError('openrouter_key_missing', 'openRouterKey is null');
    const client = createOpenRouterClient({ baseUrl, fetch, key });
    await PRODUCER_BY_ENDPOINT[selectEndpoint(request)](client, request, writer);
  }

  return {
    streamReply: (request, signal) =>
      createReplyStream(signal, (writer) => produceReply(request, writer)),
  };
}
