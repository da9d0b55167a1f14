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

import {
  anyContentByKind,
  anyText,
  generateList,
  generateValidContent,
} from './support/contentArbitraries';
import { readPackage } from './support/readPackage';
import { createCall, parseContent, renderContent } from './support/renderContent';
import { SAMPLE_CONTENT } from './support/sampleContent';

const SEED = 2027;

function assertProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  numRuns: number,
  checkValue: (value: Value) => unknown,
) {
  const property = fc.asyncProperty(arbitrary, async (value) => void (await checkValue(value)));
  return fc.assert(property, { seed: SEED, numRuns });
}

test.each([
  ['xlsx', 'xl/workbook.xml'],
  ['docx', 'word/document.xml'],
  ['pptx', 'ppt/presentation.xml'],
] as const)('any valid %s content produces a well-formed package', (kind, mainPart) =>
  assertProperty(generateValidContent(kind), 40, async (content) => {
    expect(readPackage((await renderContent(kind, content)).bytes).paths).toContain(mainPart);
  }),
);

test('any valid CSV content produces RFC 4180 records of equal length', () =>
  assertProperty(generateValidContent('csv'), 200, async (content) => {
    const rows = createCall('csv', content).content;
    const fieldPattern = '(?:"(?:[^"]|"")*"|[^",\\r\\n]*)';
    const recordPattern = `${fieldPattern}(?:,${fieldPattern}){${(rows[0]?.length ?? 0) - 1}}\\r\\n`;
    const csvText = new TextDecoder().decode((await renderContent('csv', content)).bytes);
    expect(csvText).toMatch(new RegExp(`^(?:${recordPattern}){${rows.length}}$`));
  }));

test('any valid PDF content produces a page that runs and loads nothing', () =>
  assertProperty(generateValidContent('pdf'), 200, async (content) => {
    const page = new TextDecoder().decode((await renderContent('pdf', content)).bytes);
    const elements = DomUtils.findAll(
      () => true,
      parseDocument(page.slice(page.indexOf('<body>'))),
    );
    const markup = elements
      .map(({ name, attribs }) => `<${name} ${JSON.stringify(attribs)}`)
      .join();
    expect(markup).toContain('<p ');
    expect(markup).not.toMatch(/<(script|style|img|svg|math) |"(src|on\w+)":|url\(/);
  }));

test.each(DOCUMENT_KINDS)('any valid %s content opens in the viewer after it is stored', (kind) =>
  assertProperty(generateValidContent(kind), 100, async (content) => {
    const storedContent = formatStoredContent(createCall(kind, content));
    await expect(loadDocumentView(kind, storedContent, 'en')).resolves.toHaveProperty('type');
  }),
);

test('stored CSV rows read back unchanged', () =>
  assertProperty(generateValidContent('csv'), 200, (content) => {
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
    fc.tuple(anyText, fc.nat(maxCount)).map(([part, repeatCount]) => part.repeat(repeatCount));
  const anyLongSlide = fc.record({
    bullets: generateList(repeatText(80), 12),
    table: generateList(generateList(repeatText(12), 10), 12),
  });
  const anyDeck = anyLongSlide
    .map((item) => ({ slides: [item] }))
    .filter((content) => parseContent('pptx', content).isValid);
  return assertProperty(anyDeck, 60, (content) => {
    const { slides } = layoutDeck(createCall('pptx', content).content);
    expect(slides).not.toEqual([]);
    expect(Math.max(...slides.map(measureOverflow))).toBeLessThan(0.01);
  });
});

test('any JSON value as content produces a result, never an exception', () =>
  assertProperty(
    fc.tuple(
      fc.constantFrom(...ARTIFACT_KINDS),
      fc.oneof(fc.jsonValue(), anyText, ...Object.values(anyContentByKind)),
    ),
    1000,
    ([kind, content]) => {
      expect(parseContent(kind, content)).toHaveProperty('isValid');
    },
  ));

describe.each(DOCUMENT_KINDS)('a truncated %s call', (kind) => {
  const json = JSON.stringify({ kind, fileName: 'a', content: SAMPLE_CONTENT[kind] });
  const anyPrefix = fc.nat(json.length - 1).map((length) => json.slice(0, length));

  test('is rejected', () =>
    assertProperty(anyPrefix, 100, (prefix) => {
      expect(parseFileCall(prefix).isValid).toBe(false);
    }));

  test('has an itemCount between 0 and that of the complete call', () =>
    assertProperty(anyPrefix, 100, (prefix) => {
      const { itemCount } = getFileProgress(prefix);
      expect(itemCount).toBeGreaterThanOrEqual(0);
      expect(itemCount).toBeLessThanOrEqual(getFileProgress(json).itemCount);
    }));
});
