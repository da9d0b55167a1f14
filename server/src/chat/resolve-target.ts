import type { Config } from '../config.js';
import type { ServerContext } from '../context.js';
import type { RemoteModel } from '../models/model-catalog.js';
import type { Model } from '../models/schemas.js';
import { listMessages } from '../upstream/chat-request.js';
import type { Upstream } from '../upstream/post-upstream.js';
import type { SendFrame } from './client-frames.js';
import { ReplyError } from './reply-error.js';
import type { Media } from './server-frames.js';

// Well above the usual 4, so that only a prompt that clearly exceeds the context is refused.
const MAX_BYTES_PER_TOKEN = 6;
const MAX_MEDIA_PROMPT_LENGTH = 8000;

/** Where a `send` frame goes and what it asks for. */
export interface ReplyTarget extends RemoteModel {
  upstream: Upstream;
  /** Undefined for a chat request. */
  mediaKind: Media['kind'] | undefined;
}

function getUpstream(config: Config, model: Model): Upstream {
  if (model.source === 'hosted' && config.HOSTED_BASE_URL) {
    return { baseUrl: config.HOSTED_BASE_URL, apiKey: config.HOSTED_API_KEY };
  }
  if (model.access !== 'free') {
    throw new ReplyError('key_required', `${model.id} needs the user's own OpenRouter key`);
  }
  return { baseUrl: config.OPENROUTER_BASE_URL, apiKey: config.OPENROUTER_API_KEY };
}

function getMediaKind(frame: SendFrame, model: Model): Media['kind'] | undefined {
  if (model.canChat && !frame.mediaKind) return undefined;
  const mediaKind = frame.mediaKind ?? (model.mediaEndpoint === 'speech' ? 'audio' : 'image');
  if (!model.capabilities.includes(mediaKind)) {
    throw new ReplyError('invalid_frame', `${model.id} lacks the capability ${mediaKind}`);
  }
  return mediaKind;
}

function validateMediaPrompt({ text }: SendFrame): void {
  if (!text.trim()) throw new ReplyError('invalid_frame', 'text is empty');
  if (text.length > MAX_MEDIA_PROMPT_LENGTH) {
    const message = `text length ${text.length} exceeds ${MAX_MEDIA_PROMPT_LENGTH}`;
    throw new ReplyError('prompt_too_long', message);
  }
}

function validateChatPrompt(frame: SendFrame, model: Model): void {
  const messages = listMessages(frame);
  if (messages.length === 0) throw new ReplyError('invalid_frame', 'text and history are empty');

  const hasImages = messages.some((message) => message.role === 'user' && message.images?.length);
  if (hasImages && !model.capabilities.includes('vision')) {
    throw new ReplyError('invalid_frame', `${model.id} lacks the capability vision`);
  }

  const texts = messages.flatMap((message) => [
    message.text,
    ...(message.role === 'assistant' ? (message.toolCalls ?? []) : []).map(
      (call) => call.arguments,
    ),
  ]);
  const byteCount = [...texts, JSON.stringify(frame.tools ?? [])]
    .map((text) => Buffer.byteLength(text))
    .reduce((total, length) => total + length);
  if (model.contextTokens > 0 && byteCount / MAX_BYTES_PER_TOKEN > model.contextTokens) {
    const message = `A prompt of ${byteCount} bytes exceeds contextTokens ${model.contextTokens}`;
    throw new ReplyError('prompt_too_long', message);
  }
}

/** Applies the checks that do not depend on the account. Throws a ReplyError when one fails. */
export async function resolveTarget(
  context: ServerContext,
  frame: SendFrame,
): Promise<ReplyTarget> {
  const remoteModel = await context.catalog.findRemoteModel(frame.modelId);
  if (!remoteModel) throw new ReplyError('unknown_model', 'modelId is not served by this server');

  const upstream = getUpstream(context.config, remoteModel.model);
  const mediaKind = getMediaKind(frame, remoteModel.model);
  if (mediaKind) validateMediaPrompt(frame);
  else validateChatPrompt(frame, remoteModel.model);
  return { ...remoteModel, upstream, mediaKind };
}
