import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';

import { wrapText } from '@/services/artifacts/content/textMetrics';
import { getFileProgress } from '@/services/artifacts/getFileProgress';
import { loadDocumentView } from '@/services/artifacts/loadDocumentView';
import { toPlainText } from '@/services/artifacts/markdown/parseInlineText';
import { parseFileCall } from '@/services/artifacts/parseFileCall';
import { layoutDeck } from '@/services/artifacts/pptx/layoutDeck';
import {
  BULLET_GAP,
  BULLET_INDENT,
  LINE_HEIGHT,
  type SlideLayout,
} from '@/services/artifacts/pptx/SlideLayout';
import { formatStoredContent, parseStoredContent } from '@/services/artifacts/storedContent';
import { ARTIFACT_KINDS, DOCUMENT_KINDS } from '@/types/artifact';

import { readPackage } from './support/readPackage';
import { createCall, parseContent, renderContent } from './support/renderContent';
import { SAMPLE_CONTENT } from './support/sampleContent';

const SEED = 2027;
const FRAGMENTS = [
  ...[
    '&',
    '<',
    '>',
    '"',
    "'",
    ']]>',
    '&amp;',
    '&#11;',
    '$&',
    '_x000B_',
    '{numbering}',
    '\\',
    '|',
    ',',
    ';',
  ],
  ...['**', '*', '`', '[a](https://example.com/?a&b)', '# ', '- ', '1. ', ' ', '\n', '\r\n', '\t'],
  ...[
    '\u0000',
    '\u000B',
    '\uD800',
    '\uFFFE',
    'é',
    '日本語',
    'مرحبا',
    '🎉',
    'word',
    'Total',
    '007',
    '-5',
    '12%',
  ],
];
const FORMULA_FRAGMENTS = [
  'SUM(',
  'IF(',
  'MAX(',
  'TEXT(',
  'DATE(',
  ')',
  'A1',
  'B2',
  'A1:B3',
  'Sheet1!',
  '+',
  '/',
  '&',
  ',',
  '0',
  '2',
  '"a"',
];

const joinFragments = (fragments: string[], maxLength: number) =>
  fc.array(fc.constantFrom(...fragments), { maxLength }).map((parts) => parts.join(''));
const text = fc.oneof(joinFragments(FRAGMENTS, 8), fc.string({ unit: 'binary', maxLength: 12 }));
const number = fc.oneof(fc.integer(), fc.double({ noNaN: true, noDefaultInfinity: true }));
const list = <Item>(item: fc.Arbitrary<Item>, maxLength = 4) =>
  fc.array(item, { minLength: 1, maxLength });
const table = list(list(text));
const formula = joinFragments(FORMULA_FRAGMENTS, 6).map((expression) => `=${expression}`);
const cell = fc.oneof(text, number, formula, fc.boolean(), fc.constant(null));

const chart = fc.integer({ min: 1, max: 4 }).chain((count) => {
  const length = { minLength: count, maxLength: count };
  return fc.record({
    type: fc.constantFrom('bar', 'line', 'pie'),
    labels: fc.array(text, length),
    series: list(fc.record({ name: text, values: fc.array(number, length) }), 2),
  });
});
const block = fc.oneof(
  fc.record({ type: fc.constantFrom('heading', 'paragraph', 'quote', 'code'), text }),
  fc.record({ type: fc.constantFrom('bullets', 'numbered'), items: list(text) }),
  fc.record({ type: fc.constant('table'), rows: table }),
);
const slide = fc.record(
  { title: text, bullets: list(text), table, chart, notes: text },
  { requiredKeys: [] },
);
const HTML_FRAGMENTS = [
  ...[
    '<p>',
    '</p>',
    '<table>',
    '<tr>',
    '<th>',
    '<td colspan="2">',
    '<script>',
    '</script>',
    '<style>',
    '<!--',
    '-->',
  ],
  ...[
    '<img src=a>',
    '<a href="',
    '<svg>',
    '<math>',
    '<p style="background:url(a)"',
    ' onload=a ',
    '<![CDATA[',
    '</body>',
  ],
];

const CONTENT = {
  csv: table,
  xlsx: fc.record({
    sheets: list(fc.record({ name: text, rows: list(list(cell)), formats: list(text) }), 3),
  }),
  docx: fc.record({ title: text, blocks: list(block) }),
  pptx: fc.record({ title: text, slides: list(slide, 3) }),
  pdf: joinFragments([...HTML_FRAGMENTS, ...FRAGMENTS], 20).map((html) => `<p>a</p>${html}`),
};

function getValidContent(kind: keyof typeof CONTENT): fc.Arbitrary<unknown> {
  return (CONTENT[kind] as fc.Arbitrary<unknown>).filter(
    (content) => parseContent(kind, content).isValid,
  );
}

function assertProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  numRuns: number,
  check: (value: Value) => unknown,
) {
  const property = fc.asyncProperty(arbitrary, async (value) => void (await check(value)));
  return fc.assert(property, { seed: SEED, numRuns });
}

test.each([
  ['xlsx', 'xl/workbook.xml'],
  ['docx', 'word/document.xml'],
  ['pptx', 'ppt/presentation.xml'],
] as const)('any valid %s content gives a well-formed package', (kind, mainPart) =>
  assertProperty(getValidContent(kind), 40, async (content) => {
    expect(readPackage((await renderContent(kind, content)).bytes).paths).toContain(mainPart);
  }),
);

test('any valid CSV content gives RFC 4180 records of equal length', () =>
  assertProperty(getValidContent('csv'), 200, async (content) => {
    const rows = createCall('csv', content).content;
    const field = '(?:"(?:[^"]|"")*"|[^",\\r\\n]*)';
    const record = `${field}(?:,${field}){${(rows[0]?.length ?? 0) - 1}}\\r\\n`;
    const csvText = new TextDecoder().decode((await renderContent('csv', content)).bytes);
    expect(csvText).toMatch(new RegExp(`^(?:${record}){${rows.length}}$`));
  }));

test('any valid PDF content gives a page that runs and loads nothing', () =>
  assertProperty(getValidContent('pdf'), 200, async (content) => {
    const page = new TextDecoder().decode((await renderContent('pdf', content)).bytes);
    const elements = DomUtils.findAll(
      () => true,
      parseDocument(page.slice(page.indexOf('<body>'))),
    );
    const markup = elements
      .map(({ name, attribs }) => `<${name} ${JSON.stringify(attribs)}`)
      .join();
    expect(markup).not.toMatch(/<(script|style|img|svg|math) |"(src|on\w+)":|url\(/);
  }));

test.each(DOCUMENT_KINDS)('any valid %s content opens in the viewer after it is stored', (kind) =>
  assertProperty(getValidContent(kind), 100, async (content) => {
    const storedContent = formatStoredContent(createCall(kind, content));
    await expect(loadDocumentView(kind, storedContent, 'en')).resolves.toHaveProperty('type');
  }),
);

test('stored CSV rows read back unchanged', () =>
  assertProperty(getValidContent('csv'), 200, (content) => {
    const call = createCall('csv', content);
    expect(parseStoredContent('csv', formatStoredContent(call)).content).toEqual(call.content);
  }));

function measureOverflow({ bullets, figure }: SlideLayout): number {
  const heights = [0];
  if (bullets) {
    const { items, frame, fontSize } = bullets;
    const itemHeights = items.map((item) => {
      const width = (frame.width - BULLET_INDENT * (item.level + 1)) / fontSize;
      return (wrapText(toPlainText(item.text), width).length * LINE_HEIGHT + BULLET_GAP) * fontSize;
    });
    heights.push(itemHeights.reduce((sum, height) => sum + height, -frame.height));
  }
  if (figure?.type === 'table') {
    heights.push(figure.rowHeights.reduce((sum, height) => sum + height, -figure.frame.height));
  }
  return Math.max(...heights);
}

test('no bullet list or table is taller than its frame', () => {
  const repeatText = (maxCount: number) =>
    fc.tuple(text, fc.nat(maxCount)).map(([part, count]) => part.repeat(count));
  const longSlide = fc.record({
    bullets: list(repeatText(80), 12),
    table: list(list(repeatText(12), 10), 12),
  });
  const deck = longSlide
    .map((item) => ({ slides: [item] }))
    .filter((content) => parseContent('pptx', content).isValid);
  return assertProperty(deck, 60, (content) => {
    const { slides } = layoutDeck(createCall('pptx', content).content);
    expect(Math.max(...slides.map(measureOverflow))).toBeLessThan(0.01);
  });
});

test('any JSON value as content gives a result, never an exception', () =>
  assertProperty(
    fc.tuple(
      fc.constantFrom(...ARTIFACT_KINDS),
      fc.oneof(fc.jsonValue(), text, ...Object.values(CONTENT)),
    ),
    1000,
    ([kind, content]) => {
      expect(parseContent(kind, content)).toHaveProperty('isValid');
    },
  ));

test.each(DOCUMENT_KINDS)(
  'every truncation of a %s call is rejected and has a progress',
  (kind) => {
    const json = JSON.stringify({ kind, fileName: 'a', content: SAMPLE_CONTENT[kind] });
    return assertProperty(fc.nat(json.length - 1), 100, (length) => {
      const prefix = json.slice(0, length);
      expect([parseFileCall(prefix).isValid, getFileProgress(prefix).itemCount >= 0]).toEqual([
        false,
        true,
      ]);
    });
  },
);
