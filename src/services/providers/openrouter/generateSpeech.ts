import type { ReplyRequest } from '@/types/reply';

import { createMediaEvent } from '../createMediaEvent';
import type { ReplyWriter } from '../createReplyStream';
import { readMediaBytes } from '../readBody';
import type { OpenRouterClient } from './createOpenRouterClient';
import { getMediaPrompt } from './getMediaPrompt';

const MIME_TYPE_BY_FORMAT = { mp3: 'audio/mpeg', wav: 'audio/wav', pcm: 'audio/pcm' };

/** Reads the prompt aloud in the model's first voice. */
export async function generateSpeech(
  client: OpenRouterClient,
  request: ReplyRequest,
  writer: ReplyWriter,
): Promise<void> {
  const { model, prompt } = getMediaPrompt(request);
  const { voices = [], format = 'pcm' } = request.model.speech ?? {};
  const response = await client.fetchResponse('audio/speech', {
    body: { model, input: prompt, voice: voices[0], response_format: format },
    signal: writer.signal,
  });
  const bytes = await readMediaBytes(response);
  writer.writeEvent(createMediaEvent('audio', bytes, MIME_TYPE_BY_FORMAT[format]));
  writer.writeEvent({ type: 'finish', reason: 'stop' });
}
