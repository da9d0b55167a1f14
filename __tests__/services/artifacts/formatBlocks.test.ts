import { formatBlocks } from '@/services/artifacts/markdown/formatBlocks';

test('keeps a paragraph that starts like a list or a heading as text', () => {
  expect(formatBlocks('', [{ type: 'paragraph', text: '2027. A **year**\n# one' }])).toEqual([
    '2027\\. A **year**\n\\# one',
  ]);
});

test('numbers only the top level of a list, from its start', () => {
  expect(formatBlocks('', [{ type: 'numbered', items: ['a', '  b', 'c'], start: 3 }])).toEqual([
    '3. a\n    - b\n4. c',
  ]);
});

test('aligns numeric columns right', () => {
  const rows = [
    ['a', 'b'],
    ['x', '1'],
  ];
  expect(formatBlocks('', [{ type: 'table', rows }])).toEqual([
    '| a | b |\n| --- | ---: |\n| x | 1 |',
  ]);
});

test('escapes a pipe in a cell', () => {
  const rows = [['a'], ['x|y']];
  expect(formatBlocks('', [{ type: 'table', rows }])).toEqual(['| a |\n| --- |\n| x\\|y |']);
});

test('splits a long table into sections that each have the header', () => {
  const rows = [['Name'], ...Array.from({ length: 301 }, () => ['a'])];
  const sections = formatBlocks('', [{ type: 'table', rows }]);
  expect(sections.map((section) => section.split('\n', 1)[0])).toEqual(['| Name |', '| Name |']);
});
