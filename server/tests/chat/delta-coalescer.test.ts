import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DeltaCoalescer } from '../../src/chat/delta-coalescer.js';
import type { DeltaContent } from '../../src/chat/server-frames.js';

const INTERVAL_MS = 80;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

function createCoalescerWithDeltas(deltas: DeltaContent[]) {
  const sentDeltas: DeltaContent[] = [];
  const coalescer = new DeltaCoalescer((delta) => sentDeltas.push(delta), INTERVAL_MS);
  for (const delta of deltas) coalescer.addDelta(delta);
  return { coalescer, sentDeltas };
}

test('sends the first delta immediately', () => {
  expect(createCoalescerWithDeltas([{ text: 'a' }, { text: 'b' }]).sentDeltas).toEqual([
    { text: 'a' },
  ]);
});

test('merges the deltas of one interval', () => {
  const { sentDeltas } = createCoalescerWithDeltas([{ text: 'a' }, { text: 'b' }, { text: 'c' }]);

  vi.advanceTimersByTime(INTERVAL_MS);

  expect(sentDeltas).toEqual([{ text: 'a' }, { text: 'bc' }]);
});

test('sends a delta that follows a pause immediately', () => {
  const { coalescer, sentDeltas } = createCoalescerWithDeltas([{ text: 'a' }]);
  vi.advanceTimersByTime(INTERVAL_MS);

  coalescer.addDelta({ text: 'b' });

  expect(sentDeltas).toEqual([{ text: 'a' }, { text: 'b' }]);
});

test('sends reasoning, text and each tool call as separate deltas, in order', () => {
  const { coalescer, sentDeltas } = createCoalescerWithDeltas([
    {},
    { reasoning: 'r' },
    { text: 't' },
    { toolCall: { index: 0, id: 'a', name: 'f' } },
    { toolCall: { index: 0, arguments: '{}' } },
    { toolCall: { index: 1, arguments: '[]' } },
  ]);

  coalescer.finish();

  expect(sentDeltas).toEqual([
    {},
    { reasoning: 'r' },
    { text: 't' },
    { toolCall: { index: 0, id: 'a', name: 'f', arguments: '{}' } },
    { toolCall: { index: 1, arguments: '[]' } },
  ]);
});

test('flushes a large delta without waiting for the interval', () => {
  expect(
    createCoalescerWithDeltas([{ text: 'a' }, { text: 'b'.repeat(20_000) }]).sentDeltas,
  ).toHaveLength(2);
});
