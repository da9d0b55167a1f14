import fc from 'fast-check';

import { splitAtLength, splitSentences } from '@/services/voice/splitSentences';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const punctuatedText = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.constantFrom('. ', '。', '\n', 'M. ', '?» '),
    ),
  )
  .map((parts) => parts.join(''));

test.each([
  ['It is late. Go home! Why? Now', ['It is late.', 'Go home!', 'Why?']],
  ['M. Dupont paie 3,50 €. Merci', ['M. Dupont paie 3,50 €.']],
  ['Dr. Lee paid 3.50, e.g. in coins. Then', ['Dr. Lee paid 3.50, e.g. in coins.']],
  ['J. R. Tolkien left the U.S. Army. Then', ['J. R. Tolkien left the U.S. Army.']],
  ['She said "no." He left. Then', ['She said "no."', 'He left.']],
  ['Il dit « oui ! » Puis', ['Il dit « oui ! »']],
  ['今日は晴れです。明日は？雨', ['今日は晴れです。', '明日は？']],
  ['Title\nBody', ['Title']],
])('finds the complete sentences of %j', (text, expected) => {
  expect(splitSentences(text).sentences).toEqual(expected);
});

test('keeps a final period in the remainder when a decimal may follow', () => {
  expect(splitSentences('It costs 3.')).toEqual({ sentences: [], remainder: 'It costs 3.' });
});

test('keeps every visible character of any text', () => {
  fc.assert(
    fc.property(punctuatedText, (text) => {
      const { sentences, remainder } = splitSentences(text);
      expect([...sentences, remainder].join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    PROPERTY_OPTIONS,
  );
});

test('splits long text at spaces', () => {
  expect(splitAtLength('one two three', 8)).toEqual(['one two', 'three']);
});

test('does not split a surrogate pair', () => {
  expect(splitAtLength('a😀😀', 4)).toEqual(['a😀', '😀']);
});

test('returns no part longer than maxLength for any text', () => {
  fc.assert(
    fc.property(punctuatedText, fc.integer({ min: 2, max: 20 }), (text, maxLength) =>
      splitAtLength(text, maxLength).every((part) => part.length <= maxLength),
    ),
    PROPERTY_OPTIONS,
  );
});
