import { getMemoryFit } from '@/services/models/getMemoryFit';

test.each([
  ['fits', 2.7e9],
  ['tight', 3.7e9],
  ['tooLarge', 3.8e9],
])('returns %s for %d bytes of weights on a 6 GB device', (level, fileSize) => {
  expect(getMemoryFit({ fileSize, contextTokens: 0 }, 6e9)?.level).toBe(level);
});

test('returns null when the device does not report its memory', () => {
  expect(getMemoryFit({ fileSize: 6e9, contextTokens: 8192 }, null)).toBeNull();
});
