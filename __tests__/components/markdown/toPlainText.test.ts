import { toPlainText } from '@/components/markdown/toPlainText';

test('converts Markdown to the plain text that can be selected', () => {
  const markdown = '# Plan\n\n2. **Pack** `bags`\n   - Socks\n\n| A | B |\n|-|-|\n| 1 | 2 |';

  expect(toPlainText(markdown)).toBe('Plan\n\n2. Pack bags\n    • Socks\n\nA\tB\n1\t2');
});

test('numbers a nested list apart from the list around it', () => {
  expect(toPlainText('3. A\n   1. B\n   1. C\n3. D')).toBe('3. A\n    1. B\n    2. C\n4. D');
});
