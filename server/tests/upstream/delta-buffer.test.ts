import { expect, test } from 'vitest';
import type { DeltaContent } from '../../src/chat/server-frames.js';
import { DeltaBuffer } from '../../src/upstream/delta-buffer.js';

function bufferDeltas(deltas: DeltaContent[]): DeltaContent[] {
  const sentDeltas: DeltaContent[] = [];
  const buffer = new DeltaBuffer((delta) => sentDeltas.push(delta));
  for (const delta of deltas) buffer.addDelta(delta);
  buffer.flushDelta();
  return sentDeltas;
}

test.each([
  ['text', [{ text: 'a' }, { text: 'b' }], { text: 'ab' }],
  ['reasoning', [{ reasoning: 'a' }, { reasoning: 'b' }], { reasoning: 'ab' }],
  [
    'fragments of one tool call',
    [{ toolCall: { index: 0, id: 'a', name: 'f' } }, { toolCall: { index: 0, arguments: '{}' } }],
    { toolCall: { index: 0, id: 'a', name: 'f', arguments: '{}' } },
  ],
])('merges consecutive %s', (_description, deltas, expectedDelta) => {
  expect(bufferDeltas(deltas)).toEqual([expectedDelta]);
});

test('sends reasoning, text and each tool call as separate deltas, in order', () => {
  const deltas = [
    { reasoning: 'r' },
    { text: 't' },
    { toolCall: { index: 0, arguments: '{}' } },
    { toolCall: { index: 1, arguments: '[]' } },
  ];

  expect(bufferDeltas(deltas)).toEqual(deltas);
});
