import { getTexts, readPackage, type OfficePackage } from './support/readPackage';
import { createCall, parseContent, renderContent } from './support/renderContent';
import { REPORT } from './support/sampleContent';

const BODY_PATH = 'word/document.xml';

async function renderPackage(content: unknown, locale = 'en-GB'): Promise<OfficePackage> {
  return readPackage((await renderContent('docx', content, { locale })).bytes);
}

function getValAttributes(file: OfficePackage, elementName: string): (string | undefined)[] {
  return file.findElements(BODY_PATH, elementName).map(({ attributes }) => attributes['w:val']);
}

test.each([
  ['preserves markup characters', ['R&D <2027>'], ['R&D <2027>']],
  ['removes control characters', ['a\u000Bb'], ['ab']],
  ['removes empty bullets', ['a', ''], ['a']],
])('%s', async (_name, items, expectedTexts) => {
  const file = await renderPackage({ title: 'Q&A <1>', blocks: [{ type: 'bullets', items }] });
  expect(getTexts(file.findElements(BODY_PATH, 'w:p'))).toEqual(['Q&A <1>', ...expectedTexts]);
});

test('uses only styles that the document defines', async () => {
  const file = await renderPackage(REPORT);
  const definedStyleIds = file
    .findElements('word/styles.xml', 'w:style')
    .map(({ attributes }) => attributes['w:styleId']);
  const usedStyleIds = getValAttributes(file, 'w:pStyle');
  expect(usedStyleIds).not.toEqual([]);
  expect(definedStyleIds).toEqual(expect.arrayContaining(usedStyleIds));
});

test("gives the title and headings Word's own styles", async () => {
  const file = await renderPackage('# A\n## B\n### C');
  expect(getValAttributes(file, 'w:pStyle')).toEqual(['Title', 'Heading1', 'Heading2']);
});

test('converts inline marks to bold and italic runs', async () => {
  const file = await renderPackage({ blocks: ['a **b** *c*'] });
  const runs = file
    .findElements(BODY_PATH, 'w:r')
    .map(({ text, children }) => [text, children[0]?.children[0]?.name]);
  expect(runs).toEqual([
    ['a ', undefined],
    ['b', 'w:b'],
    [' ', undefined],
    ['c', 'w:i'],
  ]);
});

test('restarts the numbers of each numbered list', async () => {
  const list = { type: 'numbered', items: ['a', 'b'] };
  const [firstId, secondId, thirdId] = getValAttributes(
    await renderPackage({ blocks: [list, list] }),
    'w:numId',
  );
  expect([secondId === firstId, thirdId === firstId]).toEqual([true, false]);
});

test('puts a page number field in the footer', async () => {
  const file = await renderPackage(REPORT);
  expect(getTexts(file.findElements('word/footer1.xml', 'w:instrText'))).toEqual([
    'PAGE',
    'NUMPAGES',
  ]);
});

test('repeats only the header row of a table on each page', async () => {
  expect((await renderPackage(REPORT)).findElements(BODY_PATH, 'w:tblHeader')).toHaveLength(1);
});

test('links only to web and mail addresses', async () => {
  const file = await renderPackage({ blocks: ['[a](https://example.com) [b](file:///notes.txt)'] });
  const links = file
    .findElements(/rels$/, 'Relationship')
    .filter(({ attributes }) => attributes.TargetMode);
  expect(links.map(({ attributes }) => attributes.Target)).toEqual(['https://example.com']);
});

test('lays out an Arabic paragraph from right to left', async () => {
  const file = await renderPackage({ blocks: ['Hello', 'مرحبا'] });
  expect(file.findElements(BODY_PATH, 'w:bidi')).toHaveLength(1);
});

test.each([
  ['en-US', '12240'],
  ['fr-FR', '11906'],
])('uses the paper size of %s', async (locale, widthTwips) => {
  const [size] = (await renderPackage(REPORT, locale)).findElements(BODY_PATH, 'w:pgSz');
  expect(size?.attributes['w:w']).toBe(widthTwips);
});

test.each([
  [
    'a heading tag as the type',
    { type: 'h2', content: 'A' },
    { type: 'heading', text: 'A', level: 2 },
  ],
  ['the type as a field name', { heading: 'A' }, { type: 'heading', text: 'A', level: 1 }],
  [
    'literal bullet markers',
    { type: 'bullet_list', text: '- a\n  - b' },
    { type: 'bullets', items: ['a', '  b'] },
  ],
  ['literal list numbers', { numbered: ['1. a', '2) b'] }, { type: 'numbered', items: ['a', 'b'] }],
  [
    'nested items',
    { type: 'list', items: [{ text: 'a', items: ['b'] }] },
    { type: 'bullets', items: ['a', '  b'] },
  ],
  [
    'table headers and ragged rows',
    { type: 'table', headers: ['a', 'b'], rows: [[1]] },
    {
      type: 'table',
      rows: [
        ['a', 'b'],
        ['1', ''],
      ],
    },
  ],
])('accepts %s', (_name, block, expected) => {
  expect(createCall('docx', { blocks: [block] }).content.blocks).toEqual([expected]);
});

test.each([
  ['a section', { heading: 'A', content: 'b', bullets: ['c'] }],
  ['a heading with a body', { type: 'heading', text: 'A', content: 'b', items: ['c'] }],
  ['a list with an introduction', { type: 'bullets', title: 'A', text: 'b', items: ['c'] }],
  ['nested blocks', { type: 'section', title: 'A', content: ['b', { bullets: ['c'] }] }],
])('keeps all the text of %s', (_name, block) => {
  expect(createCall('docx', { blocks: [block] }).content.blocks).toEqual([
    { type: 'heading', text: 'A', level: 1 },
    { type: 'paragraph', text: 'b' },
    { type: 'bullets', items: ['c'] },
  ]);
});

test('rejects JSON after prose instead of printing it', () => {
  expect(parseContent('docx', 'Here it is: {"blocks": ["a"]}').isValid).toBe(false);
});

test('converts Markdown to a title and blocks', () => {
  const markdown = '# Plan\n\n> Note\n\n| a |\n|---|\n| 1 |';
  expect(createCall('docx', markdown).content).toEqual({
    title: 'Plan',
    blocks: [
      { type: 'quote', text: 'Note' },
      { type: 'table', rows: [['a'], ['1']] },
    ],
  });
});

test('continues a numbered Markdown list after a code block', () => {
  const markdown = '1. One\n   - Inner\n\n   ```\n   run()\n   ```\n2. Two';
  expect(createCall('docx', markdown).content.blocks).toEqual([
    { type: 'numbered', items: ['One', '  Inner'], start: 1 },
    { type: 'code', text: 'run()' },
    { type: 'numbered', items: ['Two'], start: 2 },
  ]);
});
