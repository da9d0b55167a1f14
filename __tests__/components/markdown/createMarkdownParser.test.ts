import fc from 'fast-check';

import { createMarkdownParser } from '@/components/markdown/parser/createMarkdownParser';
import type { MarkdownNode } from '@/components/markdown/parser/MarkdownNode';

const WRAPPER_TYPES = ['inline', 'thead', 'tbody'];

/** Serialises nodes as `type(children)`, with text as itself and without the cursor. */
function serializeNodes(nodes: MarkdownNode[]): string {
  return nodes
    .filter((node) => node.type !== 'cursor')
    .map((node) => {
      if (node.type === 'text') return node.content;
      if (WRAPPER_TYPES.includes(node.type)) return serializeNodes(node.children);
      const body = node.children.length > 0 ? serializeNodes(node.children) : node.content;
      return `${node.type}(${body})`;
    })
    .join('');
}

const parseCompleteText = (text: string): string =>
  serializeNodes(createMarkdownParser()(text, false));
const parsePartialText = (text: string): string =>
  serializeNodes(createMarkdownParser()(text, true));

describe('math', () => {
  test.each([
    [
      'Tea is $3 and cake is $5. Area: $\\pi r^2$.',
      'paragraph(Tea is $3 and cake is $5. Area: math_inline(\\pi r^2).)',
    ],
    ['From $20 to $30', 'paragraph(From $20 to $30)'],
    ['From $20-$30', 'paragraph(From $20-$30)'],
    ['It costs 5$ or 6$.', 'paragraph(It costs 5$ or 6$.)'],
    ['\\$x\\$', 'paragraph($x$)'],
    ['`$x$`', 'paragraph(code_inline($x$))'],
    ['$x$ and \\(a_1 * b_1\\)', 'paragraph(math_inline(x) and math_inline(a_1 * b_1))'],
    ['So:\n$$\na\n=\nb\n$$', 'paragraph(So:)math_block(a\n=\nb)'],
    ['\\[x^2\\]', 'math_block(x^2)'],
    ['$$x$$ is small', 'paragraph(math_inline(x) is small)'],
    ['$$ never closed', 'paragraph($$ never closed)'],
  ])('parses %j', (text, expected) => {
    expect(parseCompleteText(text)).toBe(expected);
  });
});

describe('a partially streamed construct', () => {
  test.each([
    ['Use **bo', 'paragraph(Use strong(bo))'],
    ['Use **', 'paragraph(Use)'],
    ['Use **bold*', 'paragraph(Use strong(bold))'],
    ['Run `npm', 'paragraph(Run code_inline(npm))'],
    ['See [docs](https://exa', 'paragraph(See docs)'],
    ['Area: $\\pi r', 'paragraph(Area:)'],
    ['Area: \\(a_1', 'paragraph(Area:)'],
    ['Tea is $3 and', 'paragraph(Tea is $3 and)'],
    ['$$\na\n=\nb', 'math_pending()'],
    ['Steps\n-', 'paragraph(Steps)'],
    ['Intro\n\n##', 'paragraph(Intro)'],
    ['Intro\n\n- [x', 'paragraph(Intro)'],
    ['Intro\n\n```typ', 'paragraph(Intro)'],
    ['```js\nlet a = 2 * b\n``', 'fence(let a = 2 * b\n)'],
    ['Intro\n\n| Name | Pri', 'paragraph(Intro)'],
    ['Intro\n| Name | Price |\n| --', 'paragraph(Intro)'],
    ['| A | B |\n|-|-|\n| **te', 'table(tr(th(A)th(B))tr(td(strong(te))td()))'],
  ])('shows %j without its syntax', (text, expected) => {
    expect(parsePartialText(text)).toBe(expected);
  });

  test('is shown as written when the reply ends there', () => {
    expect(parseCompleteText('Use **bo')).toBe('paragraph(Use **bo)');
  });
});

test('marks task items as open or done', () => {
  const [list] = createMarkdownParser()('- [ ] Pack\n- [x] Book\n- Rest', false);

  expect(list?.children.map((item) => item.attributes.task)).toEqual(['open', 'done', undefined]);
});

test('leaves a file name unlinked', () => {
  expect(parseCompleteText('Open main.py')).toBe('paragraph(Open main.py)');
});

test('keeps the identity of an unchanged list item', () => {
  const parseMarkdown = createMarkdownParser();
  const [listBefore] = parseMarkdown('- one\n- tw', true);

  const [listAfter] = parseMarkdown('- one\n- two', true);

  expect(listAfter?.children[0]).toBe(listBefore?.children[0]);
});

test('parses a text that replaces the previous one from its start', () => {
  const parseMarkdown = createMarkdownParser();
  parseMarkdown('one\n\ntwo\n\nthree\n\nfour', false);

  expect(serializeNodes(parseMarkdown('# New', false))).toBe('heading1(New)');
});

test.each(['$$\n# \n1. \n', '> $$\n- \n\nword'])(
  'restores the withheld text of %j when the reply ends',
  (text) => {
    const parseMarkdown = createMarkdownParser();
    parseMarkdown(text, true);

    expect(serializeNodes(parseMarkdown(text, false))).toBe(parseCompleteText(text));
  },
);

test('gives the same tree incrementally as in one pass, for every prefix', () => {
  const fragments = fc.constantFrom(
    ...['\n', '\n\n', '\r\n', ' ', '  ', 'word', '- ', '1. ', '2', '.', '> ', '# ', '---', '==='],
    ...[
      '\n\nword',
      '```',
      '`',
      '**',
      '_',
      '$',
      '$$',
      '\\[',
      '\\]',
      '| a | b |\n',
      '|-|-|\n',
      '[x] ',
      '](',
      ')',
    ],
  );
  fc.assert(
    fc.property(fc.array(fragments, { minLength: 10, maxLength: 40 }), (parts) => {
      const text = parts.join('');
      const parseMarkdown = createMarkdownParser();
      for (let length = 1; length <= text.length; length += 1) {
        const prefix = text.slice(0, length);
        expect(serializeNodes(parseMarkdown(prefix, true))).toBe(parsePartialText(prefix));
      }
      expect(serializeNodes(parseMarkdown(text, false))).toBe(parseCompleteText(text));
    }),
    { seed: 20270110, numRuns: 60 },
  );
});
