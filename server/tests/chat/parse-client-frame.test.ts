import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_FRAME_VALUE_COUNT, parseClientFrame } from '../../src/chat/parse-client-frame.js';
import { serverFrameSchema } from '../../src/chat/server-frames.js';

const SEED = 20_270_115;

test('rejects a large invalid frame without listing its issues', () => {
  const toolCalls = Array.from({ length: 100_000 }, () => ({}));
  const history = [{ role: 'assistant', text: '', toolCalls }];
  const frame = { type: 'send', conversationId: 'a', modelId: 'b', text: '', history };

  expect(parseClientFrame(JSON.stringify(frame))).toMatchObject({
    conversationId: 'a',
    code: 'invalid_frame',
    message: 'The frame does not match the ClientFrame schema',
  });
});

test('rejects a frame with more than MAX_FRAME_VALUE_COUNT values', () => {
  const values = Array.from({ length: MAX_FRAME_VALUE_COUNT + 1 }, () => 0);

  expect(parseClientFrame(JSON.stringify(values))).toMatchObject({
    code: 'invalid_frame',
    message: 'The frame exceeds 250000 JSON values',
  });
});

test('does not count JSON inside a string towards MAX_FRAME_VALUE_COUNT', () => {
  const text = '{"[,\\'.repeat(MAX_FRAME_VALUE_COUNT);
  const frame = { type: 'send', conversationId: 'a', modelId: 'b', text };

  expect(parseClientFrame(JSON.stringify(frame))).toEqual(frame);
});

test('parses any input into a client frame or a valid error frame', () => {
  const frameArbitrary = fc.record(
    {
      type: fc.constantFrom('auth', 'send', 'stop', 'delta'),
      conversationId: fc.oneof(fc.string(), fc.jsonValue()),
      requestId: fc.oneof(fc.uuid(), fc.jsonValue()),
      modelId: fc.string(),
      text: fc.oneof(fc.string(), fc.jsonValue()),
      history: fc.jsonValue(),
    },
    { requiredKeys: ['type'] },
  );
  const inputArbitrary = fc.oneof(
    fc.string(),
    fc.json(),
    frameArbitrary.map((frame) => JSON.stringify(frame)),
  );

  fc.assert(
    fc.property(inputArbitrary, (data) => {
      const frame = parseClientFrame(data);
      if (frame.type !== 'error') return ['auth', 'send', 'stop'].includes(frame.type);
      return frame.code === 'invalid_frame' && serverFrameSchema.safeParse(frame).success;
    }),
    { seed: SEED, numRuns: 2000 },
  );
});
