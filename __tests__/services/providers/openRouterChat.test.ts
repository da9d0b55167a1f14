import type { Failure } from '@/types/SatchelError';
import type { ReplyRequest } from '@/types/reply';

import { installFakeClock } from '../support/installFakeClock';
import { getText, TEST_TOOL } from './support/replies';
import {
  BASE_URL,
  createDeltaResponse,
  API_KEY,
  startOpenRouterReply,
} from './support/startOpenRouterReply';
import { createChunkedResponse, encodeSse, type RecordedRequest } from './support/wire';

const TEXT_CHUNK = { choices: [{ delta: { content: 'Partial' } }] };

async function getSentRequest(overrides?: Partial<ReplyRequest>): Promise<RecordedRequest> {
  const { reply, requests } = startOpenRouterReply(() => createDeltaResponse([]), overrides);
  await reply.completion;
  return requests[0]!;
}

async function getFailure(response: Response): Promise<Failure | null> {
  return (await startOpenRouterReply(() => response).reply.completion).failure;
}

function createErrorResponse(status: number, error: object, headers?: Record<string, string>) {
  return Response.json({ error: { code: status, ...error } }, { status, headers });
}

describe('request', () => {
  test('posts the upstream model name with the key', async () => {
    expect(await getSentRequest()).toMatchObject({
      url: `${BASE_URL}/chat/completions`,
      headers: { Authorization: `Bearer ${API_KEY}` },
      body: { model: 'vendor/model', stream: true, messages: [{ role: 'user', content: 'Hello' }] },
    });
  });

  test('sends no tools field when the request has no tools', async () => {
    expect((await getSentRequest()).body).not.toHaveProperty('tools');
  });

  test('sends an image as a data URL after the text', async () => {
    const images = [{ mimeType: 'image/jpeg', base64: 'QUJD' }];

    const { body } = await getSentRequest({ messages: [{ role: 'user', text: 'Look', images }] });

    const imagePart = { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,QUJD' } };
    expect(body.messages).toEqual([
      { role: 'user', content: [{ type: 'text', text: 'Look' }, imagePart] },
    ]);
  });

  test('links a tool result to its call', async () => {
    const { body } = await getSentRequest({
      messages: [
        { role: 'assistant', text: '', toolCalls: [{ id: 'a', name: 'f', arguments: '{}' }] },
        { role: 'tool', text: 'Invalid', toolCallId: 'a', toolName: 'f' },
      ],
    });

    expect(body.messages).toMatchObject([
      { tool_calls: [{ id: 'a', type: 'function', function: { name: 'f', arguments: '{}' } }] },
      { role: 'tool', content: 'Invalid', tool_call_id: 'a' },
    ]);
  });

  test('repeats the request without tools when no endpoint supports them', async () => {
    const message = 'No endpoints found that support tool use';
    const { reply } = startOpenRouterReply(
      ({ body }) =>
        body.tools
          ? createErrorResponse(404, { message })
          : createDeltaResponse([{ content: '4' }]),
      { tools: [TEST_TOOL] },
    );

    expect(getText(await reply.completion)).toBe('4');
  });
});

describe('stream', () => {
  test.each([
    ['both fields', { reasoning: 'Think', reasoning_details: [{ text: 'Think' }] }],
    ['a summary only', { reasoning_details: [{ summary: 'Think' }, { data: 'encrypted' }] }],
  ])('yields reasoning once when it arrives in %s', async (_name, delta) => {
    const { reply } = startOpenRouterReply(() => createDeltaResponse([delta]));

    expect(getText(await reply.completion, 'reasoning')).toBe('Think');
  });

  test('keeps the partial text when an error event follows HTTP 200', async () => {
    const errorChunk = { error: { code: 402, message: 'Insufficient credits' } };
    const response = createChunkedResponse([encodeSse([TEXT_CHUNK, errorChunk])]);

    const reply = await startOpenRouterReply(() => response).reply.completion;

    expect([getText(reply), reply.failure?.code]).toEqual([
      'Partial',
      'openrouter_credit_exhausted',
    ]);
  });

  test('fails when the stream ends without a finish reason', async () => {
    const failure = await getFailure(createChunkedResponse([encodeSse([TEXT_CHUNK])]));

    expect(failure?.code).toBe('reply_interrupted');
  });

  test('fails with reply_malformed on an event that is not JSON', async () => {
    const failure = await getFailure(createChunkedResponse([encodeSse(['<html>'])]));

    expect(failure?.code).toBe('reply_malformed');
  });

  test('does not count keep-alive comments as events', async () => {
    installFakeClock();
    const comment = new TextEncoder().encode(': OPENROUTER PROCESSING\n\n');
    const body = new ReadableStream({
      start: (controller) => void setInterval(() => controller.enqueue(comment), 1000),
    });
    const { reply } = startOpenRouterReply(() => new Response(body));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(reply.failure?.code).toBe('reply_timeout');
  });
});

describe('HTTP errors', () => {
  test.each([
    [401, { message: 'User not found.' }, 'openrouter_key_rejected'],
    [402, { metadata: { limit_source: 'openrouter_credits' } }, 'openrouter_credit_exhausted'],
    [402, { metadata: { limit_source: 'openrouter_in_flight_budget' } }, 'reply_rate_limited'],
    [403, { metadata: { limit_source: 'openrouter_key_limit' } }, 'openrouter_key_limit_reached'],
    [403, { message: 'Input was flagged' }, 'openrouter_refused'],
    [400, { metadata: { error_type: 'context_length_exceeded' } }, 'reply_prompt_too_long'],
    [404, { message: 'No endpoints found matching your data policy' }, 'openrouter_data_policy'],
    [404, { message: 'Unknown model' }, 'reply_model_unknown'],
    [429, { message: 'Rate limit exceeded: free-models-per-day' }, 'reply_daily_limit'],
    [503, { message: 'No provider available' }, 'reply_upstream_failed'],
  ])('maps HTTP %d %j to %s', async (status, error, code) => {
    expect((await getFailure(createErrorResponse(status, error)))?.code).toBe(code);
  });

  test('maps the status of a body that is not JSON', async () => {
    const failure = await getFailure(new Response('<html>', { status: 401 }));

    expect(failure?.code).toBe('openrouter_key_rejected');
  });

  test('reads the reset time of a 429 from X-RateLimit-Reset', async () => {
    const response = createErrorResponse(429, {}, { 'X-RateLimit-Reset': '1800000000000' });

    expect(await getFailure(response)).toEqual({
      code: 'reply_rate_limited_until',
      params: { resetAt: 1_800_000_000_000 },
    });
  });

  test('prefers Retry-After to X-RateLimit-Reset', async () => {
    installFakeClock();
    const headers = { 'Retry-After': '30', 'X-RateLimit-Reset': '1800000000000' };

    const failure = await getFailure(createErrorResponse(429, {}, headers));

    expect(failure?.params).toEqual({ resetAt: Date.now() + 30_000 });
  });

  test('fails with openrouter_unreachable when the request is rejected', async () => {
    const { reply } = startOpenRouterReply(() => Promise.reject(new Error('offline')));

    expect((await reply.completion).failure?.code).toBe('openrouter_unreachable');
  });
});
