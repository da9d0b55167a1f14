import type { MediaKind } from '@/types/artifact';
import type { Model } from '@/types/model';
import type { ReplyRequest } from '@/types/reply';

import { installFakeClock } from '../support/installFakeClock';
import { getEvents, getPhase, getText } from './support/replies';
import {
  BASE_URL,
  createDeltaResponse,
  API_KEY,
  MODEL,
  startOpenRouterReply,
} from './support/startOpenRouterReply';
import { createChunkedResponse, createPendingResponse, type RequestHandler } from './support/wire';

const PNG_BYTES = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const MP3_BYTES = Buffer.from('ID3\x04\x00');
const MP4_BYTES = Buffer.from('\x00\x00\x00\x18ftypisom');
const WAV_HEADER_BYTES = 44;

function createMediaRequest(kind: MediaKind, model: Partial<Model>): Partial<ReplyRequest> {
  const messages = [{ role: 'user' as const, text: 'A lighthouse' }];
  return { messages, media: { kind }, model: { ...MODEL, ...model } };
}

describe('image', () => {
  const request = createMediaRequest('image', { mediaEndpoint: 'images' });
  const createImageResponse = () =>
    Response.json({ data: [{ b64_json: PNG_BYTES.toString('base64') }] });

  test('posts the prompt to the images endpoint', async () => {
    const { reply, requests } = startOpenRouterReply(createImageResponse, request);

    await reply.completion;

    expect(requests).toMatchObject([
      { url: `${BASE_URL}/images`, body: { model: 'vendor/model', prompt: 'A lighthouse' } },
    ]);
  });

  test('detects the type of an image that has no media_type', async () => {
    const reply = await startOpenRouterReply(createImageResponse, request).reply.completion;

    expect(getEvents(reply, 'media')).toEqual([
      { type: 'media', kind: 'image', mimeType: 'image/png', bytes: new Uint8Array(PNG_BYTES) },
    ]);
  });

  test.each([
    ['an empty list', { data: [] }, 'reply_media_missing'],
    ['an error under HTTP 200', { error: { code: 402 } }, 'openrouter_credit_exhausted'],
    ['invalid base64', { data: [{ b64_json: '%%%' }] }, 'reply_malformed'],
    ['data that is not an image', { data: [{ b64_json: btoa('<html>') }] }, 'reply_malformed'],
  ])('fails on %s', async (_name, body, code) => {
    const { reply } = startOpenRouterReply(() => Response.json(body), request);

    expect((await reply.completion).failure?.code).toBe(code);
  });

  test('stays in makingMedia until its deadline of 5 minutes', async () => {
    installFakeClock();
    const { reply } = startOpenRouterReply(createPendingResponse, request);

    await jest.advanceTimersByTimeAsync(299_000);
    expect([getPhase(reply), reply.hasEnded]).toEqual(['makingMedia', false]);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(reply.failure?.code).toBe('reply_media_timeout');
  });

  test('reads an image from a chat stream', async () => {
    const url = `data:image/png;base64,${PNG_BYTES.toString('base64')}`;
    const { reply, requests } = startOpenRouterReply(
      () => createDeltaResponse([{ images: [{ image_url: { url } }] }]),
      createMediaRequest('image', { mediaEndpoint: 'chat' }),
    );

    await reply.completion;

    expect(requests[0]?.body.modalities).toEqual(['image', 'text']);
    expect(getEvents(reply, 'media')).toMatchObject([{ mimeType: 'image/png' }]);
  });
});

describe('speech', () => {
  function createSpeechRequest(format: 'mp3' | 'pcm'): Partial<ReplyRequest> {
    const speech = { voices: ['nova', 'echo'], format };
    return createMediaRequest('audio', { mediaEndpoint: 'speech', speech });
  }

  test("requests the model's format and first voice", async () => {
    const { reply, requests } = startOpenRouterReply(
      () => new Response(MP3_BYTES),
      createSpeechRequest('mp3'),
    );

    await reply.completion;

    expect(requests[0]).toMatchObject({
      url: `${BASE_URL}/audio/speech`,
      body: { input: 'A lighthouse', voice: 'nova', response_format: 'mp3' },
    });
  });

  test('wraps headerless PCM in a WAV file of 16-bit mono samples at 24 kHz', async () => {
    const response = new Response(new Uint8Array([1, 0, 2, 0]));

    const { reply } = startOpenRouterReply(() => response, createSpeechRequest('pcm'));

    const [media] = getEvents(await reply.completion, 'media');
    expect(media?.mimeType).toBe('audio/wav');
    expect(Buffer.from(media!.bytes).toString('hex')).toBe(
      '524946462800000057415645666d74201000000001000100c05d000080bb000002001000646174610400000001000200',
    );
  });

  test('rejects a declared size over 200 MB', async () => {
    const response = new Response(MP3_BYTES, { headers: { 'Content-Length': '200000001' } });

    const { reply } = startOpenRouterReply(() => response, createSpeechRequest('mp3'));

    expect((await reply.completion).failure?.code).toBe('file_media_too_large');
  });

  test('stops reading an undeclared body at 200 MB', async () => {
    const chunks = Array<Uint8Array>(201).fill(new Uint8Array(1_000_000));
    const response = createChunkedResponse(chunks, { staysOpen: true });

    const { reply } = startOpenRouterReply(() => response, createSpeechRequest('mp3'));

    expect((await reply.completion).failure?.code).toBe('file_media_too_large');
  });
});

describe('audio in a chat stream', () => {
  const request = createMediaRequest('audio', { mediaEndpoint: 'chat' });

  function readAudioReply(audioDeltas: object[]) {
    const deltas = audioDeltas.map((audio) => ({ audio }));
    return startOpenRouterReply(() => createDeltaResponse(deltas), request).reply.completion;
  }

  test('joins the PCM fragments into one WAV file', async () => {
    const reply = await readAudioReply([{ data: btoa('\x01\x00') }, { data: btoa('\x02\x00') }]);

    const files = getEvents(reply, 'media');
    expect(files.map((file) => [...file.bytes.subarray(WAV_HEADER_BYTES)])).toEqual([[1, 0, 2, 0]]);
  });

  test('streams the transcript as text', async () => {
    const reply = await readAudioReply([{ transcript: 'Wel' }, { transcript: 'come' }]);

    expect(getText(reply)).toBe('Welcome');
  });

  test('adds no WAV header to audio that is already encoded', async () => {
    const reply = await readAudioReply([{ data: MP3_BYTES.toString('base64') }]);

    expect(getEvents(reply, 'media')).toMatchObject([{ mimeType: 'audio/mpeg' }]);
  });
});

describe('video', () => {
  const POLLING_URL = `${BASE_URL}/videos/job-1`;
  const CONTENT_URL = `${POLLING_URL}/content`;
  const request = createMediaRequest('video', { mediaEndpoint: 'videos' });

  function createPendingJobResponse(): Response {
    return Response.json({ status: 'pending' });
  }

  function createCompletedJobResponse(url = CONTENT_URL): Response {
    return Response.json({ status: 'completed', unsigned_urls: [url] });
  }

  /** Responds to the polls with `pollHandlers` in order, and with `pending` after the last. */
  function startVideoReply(pollHandlers: RequestHandler[], jobId?: string) {
    return startOpenRouterReply(
      (sentRequest) => {
        if (sentRequest.method === 'POST') return Response.json({ polling_url: POLLING_URL });
        if (sentRequest.path.endsWith('/content')) return new Response(MP4_BYTES);
        return (pollHandlers.shift() ?? createPendingJobResponse)(sentRequest);
      },
      { ...request, media: { kind: 'video', jobId } },
    );
  }

  beforeEach(installFakeClock);

  test('reports the job while it is still pending', async () => {
    const { reply } = startVideoReply([]);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getEvents(reply, 'mediaJob')).toEqual([{ type: 'mediaJob', jobId: POLLING_URL }]);
  });

  test('polls through transient failures until the video is complete', async () => {
    const { reply } = startVideoReply([
      () => Response.json({ status: 'in_progress' }),
      () => Promise.reject(new Error('offline')),
      () => new Response('Bad gateway', { status: 502 }),
      () => createCompletedJobResponse(),
    ]);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getEvents(await reply.completion, 'media')).toMatchObject([{ mimeType: 'video/mp4' }]);
  });

  test('resumes a job without submitting another', async () => {
    const { reply, requests } = startVideoReply([() => createCompletedJobResponse()], POLLING_URL);

    await reply.completion;

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      `GET ${POLLING_URL}`,
      `GET ${CONTENT_URL}`,
    ]);
  });

  test.each([
    [CONTENT_URL, `Bearer ${API_KEY}`],
    ['https://storage.example/content', undefined],
    ['https://openrouter.example.storage.example/content', undefined],
  ])('downloads %s with the Authorization header %s', async (url, authorization) => {
    const { reply, requests } = startVideoReply([() => createCompletedJobResponse(url)]);

    await reply.completion;

    expect(requests.at(-1)?.url).toBe(url);
    expect(requests.at(-1)?.headers.Authorization).toBe(authorization);
  });

  test('does not send the key to a stored jobId on another origin', async () => {
    const { requests } = startVideoReply([], 'https://storage.example/job');

    await jest.advanceTimersByTimeAsync(0);

    expect(requests.map((sentRequest) => sentRequest.headers)).toEqual([{}]);
  });

  test.each([
    [200, { status: 'failed', error: 'Content policy' }, 'reply_video_failed'],
    [200, { status: 'expired' }, 'reply_video_expired'],
    [404, { error: { code: 404 } }, 'reply_video_expired'],
    [401, { error: { code: 401 } }, 'openrouter_key_rejected'],
  ])('fails on a poll with HTTP %d %j', async (status, body, code) => {
    const { reply } = startVideoReply([() => Response.json(body, { status })]);

    expect((await reply.completion).failure?.code).toBe(code);
  });

  test('fails at its deadline of 20 minutes, and not earlier', async () => {
    const { reply } = startVideoReply([]);

    await jest.advanceTimersByTimeAsync(19 * 60_000);
    expect(reply.hasEnded).toBe(false);
    await jest.advanceTimersByTimeAsync(2 * 60_000);

    expect(reply.failure?.code).toBe('reply_media_timeout');
  });

  test('keeps a video that completed while the app was suspended past the deadline', async () => {
    const { reply } = startVideoReply([
      createPendingJobResponse,
      () => createCompletedJobResponse(),
    ]);
    await jest.advanceTimersByTimeAsync(0);

    jest.setSystemTime(Date.now() + 60 * 60_000);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getEvents(await reply.completion, 'media')).toHaveLength(1);
  });

  test('stops polling when the reply is stopped', async () => {
    const { reply, requests } = startVideoReply([]);
    await jest.advanceTimersByTimeAsync(0);

    reply.stopReply();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(requests.map(({ method }) => method)).toEqual(['POST', 'GET']);
  });
});
