import { toSpeechText } from '@/services/voice/toSpeechText';

test.each([
  [
    'headings, emphasis and links',
    '## Météo\n**Il fait 12 °C.** [Source](https://example.com)',
    'Météo\nIl fait 12 °C. Source',
  ],
  ['a bare URL', 'See https://example.com/a?b=1 today', 'See today'],
  ['a code block', 'Run this:\n\n```sh\nls -la\n```\n\nDone', 'Run this:\n\nDone'],
  ['list and task markers', '- one\n- [x] two', 'one\ntwo'],
  ['table rules', '| Fruit | Price |\n|---|---|\n| Apple | 2 |', 'Fruit, Price\nApple, 2'],
  ['an unclosed emphasis', 'It is **very', 'It is very'],
  ['an incomplete link', 'See [the guide](https://exa', 'See the guide'],
])('omits the markup of %s', (_name, markdown, expected) => {
  expect(toSpeechText(markdown)).toBe(expected);
});

test('keeps a multiplication sign', () => {
  expect(toSpeechText('2 * 3 = 6')).toBe('2 * 3 = 6');
});
