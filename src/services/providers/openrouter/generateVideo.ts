import { z } from 'zod';

import { SatchelError, type ErrorCode } from '@/types/SatchelError';
import type { ReplyEvent, ReplyRequest } from '@/types/reply';

import { createMediaEvent } from '../createMediaEvent';
import type { ReplyWriter } from '../createReplyStream';
import { formatErrorDetail } from '../formatErrorDetail';
import { MEDIA_TIMEOUT } from '../media';
import { readMediaBytes } from '../readBody';
import { waitForDelay } from '../waitForDelay';
import type { OpenRouterClient } from './createOpenRouterClient';
import { getMediaPrompt } from './getMediaPrompt';

const VIDEO_DEADLINE_MS = 20 * 60_000;
const INITIAL_POLL_DELAY_MS = 2_000;
const MAX_POLL_DELAY_MS = 30_000;

/** The job is already paid for, so these failures of a poll or a download are retried. */
const TRANSIENT_CODES: ErrorCode[] = [
  'openrouter_unreachable',
  'reply_interrupted',
  'reply_malformed',
  'reply_rate_limited',
  'reply_rate_limited_until',
  'reply_upstream_failed',
];

const submissionSchema = z.object({ polling_url: z.string() });
const jobSchema = z.object({
  status: z.string(),
  error: z.string().nullish(),
  unsigned_urls: z.array(z.string()).nullish(),
});

/** Returns null while the job is running. */
async function fetchVideo(
  client: OpenRouterClient,
  pollingUrl: string,
  signal: AbortSignal,
): Promise<ReplyEvent | null> {
  const job = await client.fetchJson(jobSchema, pollingUrl, { signal });
  if (job.status === 'expired') throw new SatchelError('reply_video_expired', 'job has expired');
  if (job.status === 'failed' || job.status === 'cancelled') {
    const params = { detail: formatErrorDetail(job.error ?? job.status) };
    throw new SatchelError('reply_video_failed', `job status is ${job.status}`, { params });
  }
  if (job.status !== 'completed') return null;

  const videoUrl = job.unsigned_urls?.[0];
  if (!videoUrl)
    throw new SatchelError('reply_media_missing', 'completed job has no unsigned_urls');
  const response = await client.fetchResponse(videoUrl, { signal });
  return createMediaEvent('video', await readMediaBytes(response));
}

async function pollVideoJob(
  client: OpenRouterClient,
  pollingUrl: string,
  replySignal: AbortSignal,
): Promise<ReplyEvent | null> {
  const signal = AbortSignal.any([replySignal, AbortSignal.timeout(MEDIA_TIMEOUT.durationMs)]);
  try {
    return await fetchVideo(client, pollingUrl, signal);
  } catch (error) {
    if (!(error instanceof SatchelError)) throw error;
    if (TRANSIENT_CODES.includes(error.code)) return null;
    if (error.code !== 'reply_model_unknown') throw error;
    throw new SatchelError('reply_video_expired', 'job was not found', { cause: error });
  }
}

async function submitVideoJob(
  client: OpenRouterClient,
  request: ReplyRequest,
  writer: ReplyWriter,
): Promise<string> {
  const { polling_url: pollingUrl } = await client.fetchJson(submissionSchema, 'videos', {
    body: getMediaPrompt(request),
    signal: writer.signal,
  });
  writer.writeEvent({ type: 'mediaJob', jobId: pollingUrl });
  return pollingUrl;
}

/** The `jobId` is the job's polling URL, which OpenRouter says not to rebuild from an id. */
export async function generateVideo(
  client: OpenRouterClient,
  request: ReplyRequest,
  writer: ReplyWriter,
): Promise<void> {
  const pollingUrl = request.media?.jobId ?? (await submitVideoJob(client, request, writer));

  // The deadline is checked after a poll, so a video that finished during a suspension is kept.
  writer.stopTimeout();
  const deadlineAt = Date.now() + VIDEO_DEADLINE_MS;
  let delayMs = INITIAL_POLL_DELAY_MS;
  while (!writer.signal.aborted) {
    const video = await pollVideoJob(client, pollingUrl, writer.signal);
    if (video) {
      writer.writeEvent(video);
      writer.writeEvent({ type: 'finish', reason: 'stop' });
      return;
    }
    if (Date.now() >= deadlineAt) {
      throw new SatchelError(
        'reply_media_timeout',
        `exceeded VIDEO_DEADLINE_MS ${VIDEO_DEADLINE_MS}`,
      );
    }
    await waitForDelay(delayMs, writer.signal);
    delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
  }
}
