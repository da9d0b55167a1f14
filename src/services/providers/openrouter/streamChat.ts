import { parseJson } from '@/api/parseJson';
import { assertMediaSize } from '@/services/artifacts/limits';
import { concatenateBytes } from '@/services/concatenateBytes';
import { SatchelError } from '@/types/SatchelError';
import { getUpstreamName } from '@/types/model';
import type { FinishReason, ReplyEvent, ReplyRequest } from '@/types/reply';

import { createMediaEvent } from '../createMediaEvent';
import type { ReplyWriter } from '../createReplyStream';
import { decodeBase64 } from '../media';
import { toOpenAiMessage, toOpenAiTools } from '../openAiFormat';
import { readEventData } from '../readBody';
import { chatChunkSchema, type ChatDelta } from './chatChunkSchema';
import type { OpenRouterClient } from './createOpenRouterClient';
import { createOpenRouterError } from './createOpenRouterError';

const DEFAULT_VOICE = 'alloy';
const FINISH_REASONS: FinishReason[] = ['stop', 'length', 'tool_calls', 'content_filter'];

function getMediaFields({ media, model }: ReplyRequest): object {
  if (!media) return {};
  if (media.kind === 'image') return { modalities: ['image', 'text'] };
  const voice = model.speech?.voices[0] ?? DEFAULT_VOICE;
  return { modalities: ['text', 'audio'], audio: { voice, format: 'pcm16' } };
}

async function openChatStream(
  client: OpenRouterClient,
  request: ReplyRequest,
  signal: AbortSignal,
): Promise<Response> {
  const body = {
    model: getUpstreamName(request.model.id),
    messages: request.messages.map(toOpenAiMessage),
    tools: toOpenAiTools(request.tools),
    temperature: request.temperature,
    max_completion_tokens: request.maxOutputTokens,
    stream: true,
    ...getMediaFields(request),
  };
  try {
    return await client.fetchResponse('chat/completions', { body, signal });
  } catch (error) {
    // The catalogue can list `tools` while no provider that this account may use supports them.
    const lacksTools =
      error instanceof SatchelError && error.code === 'openrouter_tools_unsupported';
    if (!lacksTools || !body.tools) throw error;
    return openChatStream(client, { ...request, tools: [] }, signal);
  }
}

function toImageEvent(dataUrl: string): ReplyEvent {
  const [prefix, mimeType] = /^data:([^;,]+);base64,/.exec(dataUrl) ?? [];
  if (!prefix) throw new SatchelError('reply_malformed', 'image_url is not a base64 data URL');
  return createMediaEvent('image', decodeBase64(dataUrl.slice(prefix.length)), mimeType);
}

function toReplyEvents(delta: ChatDelta): ReplyEvent[] {
  const events: ReplyEvent[] = [];
  // `reasoning_details` repeats `reasoning` when both are present.
  const reasoning =
    delta.reasoning || delta.reasoning_details?.map((item) => item.text ?? item.summary).join('');
  const text = delta.content || delta.audio?.transcript;
  if (reasoning) events.push({ type: 'reasoning', text: reasoning });
  if (text) events.push({ type: 'text', text });
  for (const call of delta.tool_calls ?? []) {
    events.push({
      type: 'toolCall',
      index: call.index,
      id: call.id ?? undefined,
      name: call.function?.name ?? undefined,
      arguments: call.function?.arguments ?? '',
    });
  }
  for (const image of delta.images ?? []) events.push(toImageEvent(image.image_url.url));
  return events;
}

/** Streams a chat completion, including the images and audio that it may contain. */
export async function streamChat(
  client: OpenRouterClient,
  request: ReplyRequest,
  writer: ReplyWriter,
): Promise<void> {
  const response = await openChatStream(client, request, writer.signal);
  const audioChunks: Uint8Array[] = [];
  let audioByteCount = 0;
  let finishReason: string | null = null;

  for await (const data of readEventData(response)) {
    if (data === '[DONE]') {
      finishReason ??= 'stop';
      break;
    }
    const { choices, usage, error } = parseJson(chatChunkSchema, data);
    const { delta, finish_reason } = choices?.[0] ?? {};
    if (delta) toReplyEvents(delta).forEach(writer.writeEvent);
    if (delta?.audio?.data) {
      const audioChunk = decodeBase64(delta.audio.data);
      audioByteCount += audioChunk.length;
      assertMediaSize(audioByteCount);
      audioChunks.push(audioChunk);
    }
    if (usage?.completion_tokens) {
      writer.writeEvent({ type: 'usage', outputTokens: usage.completion_tokens });
    }
    if (error || finish_reason === 'error') throw createOpenRouterError(error ?? {});
    finishReason ??= finish_reason ?? null;
  }

  if (!finishReason)
    throw new SatchelError('reply_interrupted', 'stream ended without finish_reason');
  if (audioByteCount > 0) {
    writer.writeEvent(createMediaEvent('audio', concatenateBytes(audioChunks), 'audio/pcm'));
  }
  const reason = FINISH_REASONS.find((candidate) => candidate === finishReason) ?? 'stop';
  writer.writeEvent({ type: 'finish', reason });
}
