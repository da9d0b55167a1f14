import { buffer, text } from 'node:stream/consumers';
import { z } from 'zod';
import { ReplyError } from '../chat/reply-error.js';
import type { FinishReason, Media } from '../chat/server-frames.js';
import type { ServerContext } from '../context.js';
import { parseJson } from '../lib/parse-json.js';
import type { RemoteModel } from '../models/model-catalog.js';
import { postUpstream, type UpstreamCall } from './post-upstream.js';
import type { RelayCall } from './relay-chat.js';

const MIME_TYPE_BY_SPEECH_FORMAT = { mp3: 'audio/mpeg', wav: 'audio/wav', pcm: 'audio/pcm' };

const imageSchema = z.object({ b64_json: z.string().min(1), media_type: z.string().nullish() });
const imageResponseSchema = z.object({ data: z.tuple([imageSchema], z.unknown()) });

async function generateImage(
  context: ServerContext,
  call: UpstreamCall,
  { upstreamModel }: RemoteModel,
  prompt: string,
): Promise<Media> {
  const response = await postUpstream(context, call, '/images', { model: upstreamModel, prompt });
  const image = imageResponseSchema.safeParse(parseJson(await text(response))).data?.data[0];
  if (!image) throw new ReplyError('upstream_error', 'The upstream response holds no image');
  return { kind: 'image', mimeType: image.media_type ?? 'image/png', base64: image.b64_json };
}

async function generateSpeech(
  context: ServerContext,
  call: UpstreamCall,
  { model, upstreamModel }: RemoteModel,
  input: string,
): Promise<Media> {
  const format = model.speech?.format ?? 'pcm';
  const response = await postUpstream(context, call, '/audio/speech', {
    model: upstreamModel,
    input,
    voice: model.speech?.voices[0],
    response_format: format,
  });
  const base64 = (await buffer(response)).toString('base64');
  return { kind: 'audio', mimeType: MIME_TYPE_BY_SPEECH_FORMAT[format], base64 };
}

/** Sends empty deltas while the upstream works, and then one delta with the file. */
export async function relayMedia(
  context: ServerContext,
  { upstream, sink, signal: replySignal }: RelayCall,
  remoteModel: RemoteModel,
  prompt: string,
): Promise<FinishReason> {
  const { mediaDeadlineMs, mediaProgressIntervalMs } = context.timeouts;
  const deadlineSignal = AbortSignal.timeout(mediaDeadlineMs);
  const call = { upstream, signal: AbortSignal.any([replySignal, deadlineSignal]) };
  const generate = remoteModel.model.mediaEndpoint === 'speech' ? generateSpeech : generateImage;

  sink.sendDelta({});
  const progressTimer = setInterval(() => sink.sendDelta({}), mediaProgressIntervalMs);
  try {
    sink.sendDelta({ media: await generate(context, call, remoteModel, prompt) });
    return 'stop';
  } catch (error) {
    if (!deadlineSignal.aborted) throw error;
    throw new ReplyError('upstream_timeout', `The upstream sent no media in ${mediaDeadlineMs} ms`);
  } finally {
    clearInterval(progressTimer);
  }
}
