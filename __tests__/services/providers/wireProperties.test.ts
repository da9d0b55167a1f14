import fc from 'fast-check';

import type { Socket } from '@/adapters/Network';
import { readChatEvents } from '@/services/providers/ollama/readChatEvents';
import { MAX_LINE_LENGTH, readLines } from '@/services/providers/readBody';
import { createServerProvider } from '@/services/providers/satchel/createServerProvider';

import { createStubAccount } from './support/createStubAccount';
import {
  createModel,
  createRequest,
  getText,
  recordEvents,
  startReply,
  type RecordedReply,
} from './support/replies';
import { startOpenRouterReply } from './support/startOpenRouterReply';
import { REPLY_IDS } from './support/startSocketServer';
import { createChunkedResponse, encodeNdjson, encodeSse, splitBytes } from './support/wire';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const anyText = fc.string({ unit: 'binary' });
const anyChunkLengths = fc.array(fc.integer({ min: 1, max: 64 }), { minLength: 1 });

/** Generates `message` with one field, at any depth, replaced by arbitrary JSON. */
function corruptMessage(message: unknown): fc.Arbitrary<unknown> {
  if (typeof message !== 'object' || message === null) return fc.jsonValue({ maxDepth: 1 });
  return fc
    .constantFrom(...Object.entries(message))
    .chain(([key, value]) =>
      fc
        .oneof(corruptMessage(value), fc.jsonValue({ maxDepth: 1 }))
        .map((corrupted) => Object.assign(structuredClone(message), { [key]: corrupted })),
    );
}

/** Generates sequences of valid, corrupted and arbitrary wire messages. */
function generateMessages(validMessages: object[]): fc.Arbitrary<string[]> {
  const validMessage = fc.constantFrom(...validMessages);
  const json = fc
    .oneof(validMessage, validMessage.chain(corruptMessage))
    .map((value) => JSON.stringify(value));
  return fc.array(fc.oneof({ arbitrary: json, weight: 5 }, anyText), { maxLength: 5 });
}

/** `completion` has already rejected if the stream threw anything but a SatchelError. */
function expectFinishOrFailure(reply: RecordedReply): void {
  const hasFinished = reply.events.at(-1)?.type === 'finish';
  expect(hasFinished).toBe(reply.failure === null);
}

function readNdjson(chunks: (string | Uint8Array)[]): Promise<RecordedReply> {
  return recordEvents(() => readChatEvents(createChunkedResponse(chunks))).completion;
}

function readSocketMessages(messages: unknown[]): Promise<RecordedReply> {
  const socket = { send() {}, close() {} } as unknown as Socket;
  const account = createStubAccount();
  const serverUrl = 'https://satchel.example';
  const provider = createServerProvider({ serverUrl, openSocket: () => socket, account });
  const reply = startReply(provider, createRequest(createModel('hosted:test')));
  socket.onopen?.();
  for (const data of messages) socket.onmessage?.({ data });
  socket.onclose?.({ code: 1006 });
  return reply.completion;
}

describe('NDJSON', () => {
  test('decodes any text exactly wherever the bytes are split', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyText), anyChunkLengths, async (fragments, chunkLengths) => {
        const lines = [...fragments.map((content) => ({ message: { content } })), { done: true }];

        const reply = await readNdjson(splitBytes(encodeNdjson(lines), chunkLengths));

        expect(getText(reply)).toBe(fragments.join(''));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ends malformed lines with a finish event or a typed error', async () => {
    const call = { id: 'a', function: { name: 'f', arguments: { kind: 'csv' } } };
    const lines = generateMessages([
      { message: { content: 'a', thinking: 'b', tool_calls: [call] }, done: false },
      { done: true, done_reason: 'stop', eval_count: 1, eval_duration: 1 },
      { error: 'failed' },
    ]);
    await fc.assert(
      fc.asyncProperty(lines, async (texts) => {
        expectFinishOrFailure(await readNdjson([texts.join('\n')]));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ends arbitrary bytes with a typed error', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.uint8Array()), async (chunks) => {
        expect((await readNdjson(chunks)).failure).not.toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts CRLF, blank lines and a last line without a line break', async () => {
    const reply = await readNdjson(['{"message":{"content":"a"}}\r\n\r\n{"done":true}']);

    expect([getText(reply), reply.failure]).toEqual(['a', null]);
  });

  test('rejects an unterminated line at MAX_LINE_LENGTH', async () => {
    const chunk = new Uint8Array(MAX_LINE_LENGTH / 8).fill(0x61);
    const response = createChunkedResponse(Array(9).fill(chunk), { staysOpen: true });

    const firstLine = readLines(response)[Symbol.asyncIterator]().next();

    await expect(firstLine).rejects.toMatchObject({ code: 'reply_malformed' });
  });
});

describe('socket frames', () => {
  test('ends malformed frames with a finish event or a typed error', async () => {
    const media = { kind: 'image', mimeType: 'image/gif', base64: btoa('GIF89a') };
    const resetAt = '2027-01-11T00:00:00.000Z';
    const frames = generateMessages([
      { type: 'delta', ...REPLY_IDS, text: 'a', toolCall: { index: 0, arguments: '{' }, media },
      { type: 'done', ...REPLY_IDS, outputTokens: 1, finishReason: 'stop' },
      { type: 'stop', ...REPLY_IDS, outputTokens: 1 },
      { type: 'error', outputTokens: 0, code: 'rate_limited', message: '', resetAt },
    ]);
    await fc.assert(
      fc.asyncProperty(frames, async (texts) =>
        expectFinishOrFailure(await readSocketMessages(texts)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('rejects a binary message', async () => {
    const reply = await readSocketMessages([new ArrayBuffer(4)]);

    expect(reply.failure?.code).toBe('reply_malformed');
  });

  test('ignores a delta that follows the final frame', async () => {
    const reply = await readSocketMessages([
      JSON.stringify({ type: 'done', ...REPLY_IDS, outputTokens: 1, finishReason: 'stop' }),
      JSON.stringify({ type: 'delta', ...REPLY_IDS, text: 'late' }),
    ]);

    expect(getText(reply)).toBe('');
  });
});

describe('server-sent events', () => {
  test('ends malformed events with a finish event or a typed error', async () => {
    const delta = {
      content: 'a',
      tool_calls: [{ index: 0, function: { arguments: '{' } }],
      images: [{ image_url: { url: `data:image/gif;base64,${btoa('GIF89a')}` } }],
      audio: { data: 'AAAA' },
    };
    const events = generateMessages([
      { choices: [{ delta, finish_reason: null }] },
      { choices: [{ finish_reason: 'stop' }], usage: { completion_tokens: 1 } },
      { error: { code: 429, message: 'failed', metadata: { error_type: 'a' } } },
    ]);
    await fc.assert(
      fc.asyncProperty(events, async (texts) => {
        const { reply } = startOpenRouterReply(() => createChunkedResponse([encodeSse(texts)]));
        expectFinishOrFailure(await reply.completion);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
