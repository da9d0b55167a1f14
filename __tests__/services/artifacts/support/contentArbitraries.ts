import fc from 'fast-check';

import type { DocumentKind } from '@/types/artifact';

import { parseContent } from './renderContent';

const XML_FRAGMENTS = ['&', '<', '>', '"', "'", ']]>', '&amp;', '&#11;'];
const PLACEHOLDER_FRAGMENTS = ['$&', '_x000B_', '{numbering}', '\\'];
const SEPARATOR_FRAGMENTS = ['|', ',', ';'];
const MARKDOWN_FRAGMENTS = ['**', '*', '`', '[a](https://example.com/?a&b)', '# ', '- ', '1. '];
const WHITESPACE_FRAGMENTS = [' ', '\n', '\r\n', '\t'];
const INVALID_XML_CHARACTERS = ['\u0000', '\u000B', '\uD800', '\uFFFE'];
const WORD_FRAGMENTS = ['é', '日本語', 'مرحبا', '🎉', 'word', 'Total', '007', '-5', '12%'];
const TEXT_FRAGMENTS = [
  ...XML_FRAGMENTS,
  ...PLACEHOLDER_FRAGMENTS,
  ...SEPARATOR_FRAGMENTS,
  ...MARKDOWN_FRAGMENTS,
  ...WHITESPACE_FRAGMENTS,
  ...INVALID_XML_CHARACTERS,
  ...WORD_FRAGMENTS,
];
const FORMULA_FRAGMENTS = [
  ...['SUM(', 'IF(', 'MAX(', 'TEXT(', 'DATE(', ')'],
  ...['A1', 'B2', 'A1:B3', 'Sheet1!'],
  ...['+', '/', '&', ',', '0', '2', '"a"'],
];
const HTML_FRAGMENTS = [
  ...['<p>', '</p>', '<table>', '<tr>', '<th>', '<td colspan="2">'],
  ...['<script>', '</script>', '<style>', '<!--', '-->'],
  ...['<img src=a>', '<a href="', '<svg>', '<math>'],
  ...['<p style="background:url(a)"', ' onload=a ', '<![CDATA[', '</body>'],
];

function joinFragments(fragments: string[], maxLength: number): fc.Arbitrary<string> {
  return fc.array(fc.constantFrom(...fragments), { maxLength }).map((parts) => parts.join(''));
}

/** Generates a list of 1 to `maxLength` items. */
export function generateList<Item>(item: fc.Arbitrary<Item>, maxLength = 4): fc.Arbitrary<Item[]> {
  return fc.array(item, { minLength: 1, maxLength });
}

export const anyText = fc.oneof(
  joinFragments(TEXT_FRAGMENTS, 8),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const anyNumber = fc.oneof(fc.integer(), fc.double({ noNaN: true, noDefaultInfinity: true }));
const anyTable = generateList(generateList(anyText));
const anyFormula = joinFragments(FORMULA_FRAGMENTS, 6).map((expression) => `=${expression}`);
const anyCell = fc.oneof(anyText, anyNumber, anyFormula, fc.boolean(), fc.constant(null));
const anySheet = fc.record({
  name: anyText,
  rows: generateList(generateList(anyCell)),
  formats: generateList(anyText),
});
const anyChart = fc.integer({ min: 1, max: 4 }).chain((labelCount) => {
  const exactLength = { minLength: labelCount, maxLength: labelCount };
  return fc.record({
    type: fc.constantFrom('bar', 'line', 'pie'),
    labels: fc.array(anyText, exactLength),
    series: generateList(fc.record({ name: anyText, values: fc.array(anyNumber, exactLength) }), 2),
  });
});
const anyBlock = fc.oneof(
  fc.record({ type: fc.constantFrom('heading', 'paragraph', 'quote', 'code'), text: anyText }),
  fc.record({ type: fc.constantFrom('bullets', 'numbered'), items: generateList(anyText) }),
  fc.record({ type: fc.constant('table'), rows: anyTable }),
);
const anySlide = fc.record(
  {
    title: anyText,
    bullets: generateList(anyText),
    table: anyTable,
    chart: anyChart,
    notes: anyText,
  },
  { requiredKeys: [] },
);

/** Content with the structure of each kind. It is not necessarily valid. */
export const anyContentByKind: Record<DocumentKind, fc.Arbitrary<unknown>> = {
  csv: anyTable,
  xlsx: fc.record({ sheets: generateList(anySheet, 3) }),
  docx: fc.record({ title: anyText, blocks: generateList(anyBlock) }),
  pptx: fc.record({ title: anyText, slides: generateList(anySlide, 3) }),
  pdf: joinFragments([...HTML_FRAGMENTS, ...TEXT_FRAGMENTS], 20).map((html) => `<p>a</p>${html}`),
};

export function generateValidContent(kind: DocumentKind): fc.Arbitrary<unknown> {
  return anyContentByKind[kind].filter((content) => parseContent(kind, content).isValid);
}
