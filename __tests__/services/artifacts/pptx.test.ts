import { layoutDeck } from '@/services/artifacts/pptx/layoutDeck';
import type { SlideLayout } from '@/services/artifacts/pptx/SlideLayout';

import { getTexts, readPackage, type OfficePackage } from './support/readPackage';
import { createCall, parseContent, renderContent } from './support/renderContent';
import { DECK } from './support/sampleContent';

const SLIDE_PATHS = /^ppt\/slides\/slide\d+\.xml$/;

async function renderPackage(content: unknown): Promise<OfficePackage> {
  return readPackage((await renderContent('pptx', content)).bytes);
}

function layoutSlides(slides: unknown[], title = ''): SlideLayout[] {
  return layoutDeck(createCall('pptx', { title, slides }).content).slides;
}

describe('the file', () => {
  test.each([
    ['preserves markup characters', ['R&D <2027>'], ['R&D <2027>']],
    ['removes control characters', ['a\u000Bb'], ['ab']],
    ['removes empty bullets', ['a', '', 'c'], ['a', 'c']],
  ])('%s', async (_name, bullets, expectedTexts) => {
    const slides = [{ title: 'Q&A <1>', bullets }];
    const file = await renderPackage({ title: 'R&D <2027>', slides });
    const paragraphs = getTexts(file.findElements('ppt/slides/slide2.xml', 'a:p'));
    expect(paragraphs).toEqual(['Q&A <1>', ...expectedTexts, '2']);
  });

  test('is 16:9', async () => {
    const [size] = (await renderPackage(DECK)).findElements('ppt/presentation.xml', 'p:sldSz');
    expect(Number(size?.attributes.cx) / Number(size?.attributes.cy)).toBeCloseTo(16 / 9);
  });

  test('gives a paragraph of several runs one set of properties', async () => {
    const file = await renderPackage({ slides: [{ title: 'A', bullets: ['a **b** c'] }] });
    const paragraph = file.findElements(SLIDE_PATHS, 'a:p').find(({ text }) => text === 'a b c');
    expect(paragraph?.children.map(({ name }) => name)).toEqual([
      'a:pPr',
      'a:r',
      'a:r',
      'a:r',
      'a:endParaRPr',
    ]);
  });

  test('puts every title in a title placeholder', async () => {
    const placeholders = (await renderPackage(DECK)).findElements(SLIDE_PATHS, 'p:ph');
    expect(placeholders.filter(({ attributes }) => attributes.type === 'title')).toHaveLength(7);
  });

  test('embeds an editable workbook for each chart', async () => {
    expect((await renderPackage(DECK)).paths.filter((path) => path.endsWith('.xlsx'))).toHaveLength(
      3,
    );
  });

  test('stores speaker notes', async () => {
    const notes = (await renderPackage(DECK)).findElements(
      'ppt/notesSlides/notesSlide2.xml',
      'a:t',
    );
    expect(getTexts(notes)).toContain(DECK.slides[0]?.notes);
  });
});

describe('the layout', () => {
  const createBullets = (bulletCount: number) =>
    Array.from({ length: bulletCount }, (_, index) => `Point ${index}`);

  test('reduces the font size of bullets before it adds a slide', () => {
    const fontSizes = [3, 10].map((bulletCount) =>
      layoutSlides([{ bullets: createBullets(bulletCount) }]).map(
        (slide) => slide.bullets?.fontSize,
      ),
    );
    expect(fontSizes).toEqual([[24], [18]]);
  });

  test('distributes overflowing bullets evenly over numbered slides', () => {
    const slides = layoutSlides([{ title: 'A', bullets: createBullets(12) }]);
    expect(slides.map(({ title, bullets }) => [title.text, bullets?.items.length])).toEqual([
      ['A (1/2)', 6],
      ['A (2/2)', 6],
    ]);
  });

  test('keeps every word of a bullet that is taller than a slide', () => {
    const text = createBullets(400).join(' ');
    const parts = layoutSlides([{ bullets: [text] }]).flatMap(
      ({ bullets }) => bullets?.items ?? [],
    );
    expect(parts.map((part) => part.text).join(' ')).toBe(text);
  });

  test('repeats the header of a table that continues', () => {
    const slides = layoutSlides([
      { table: [['Name'], ...createBullets(30).map((text) => [text])] },
    ]);
    const headers = slides.map(({ figure }) => figure?.type === 'table' && figure.rows[0]);
    expect(headers).toEqual([['Name'], ['Name'], ['Name']]);
  });

  test("uses the model's own title slide as the cover", () => {
    const slides = layoutSlides([{ title: 'Plan', bullets: ['May 2027'] }], 'Plan');
    expect(slides).toMatchObject([{ master: 'cover', subtitle: { text: 'May 2027' } }]);
  });

  test('counts continuation slides against the limit', () => {
    expect(() => layoutSlides([{ bullets: createBullets(2000) }])).toThrow(
      'exceeds MAX_SLIDE_COUNT',
    );
  });
});

describe('content', () => {
  const chart = { type: 'bar', labels: ['a'], series: [{ name: '', values: [1] }] };

  test.each([
    ['Chart.js fields', { type: 'column', data: { labels: ['a'], datasets: [{ data: ['1'] }] } }],
    ['values beside labels', { labels: ['a'], values: [1] }],
  ])('accepts a chart with %s', (_name, input) => {
    expect(createCall('pptx', { slides: [{ chart: input }] }).content.slides[0]?.chart).toEqual(
      chart,
    );
  });

  test('keeps the text of every body field as bullets', () => {
    const slide = { subtitle: 'a', content: '- b\n- c', bullets: ['d'] };
    expect(createCall('pptx', { slides: [slide] }).content.slides[0]?.bullets).toEqual([
      'a',
      'b',
      'c',
      'd',
    ]);
  });

  test('ignores blank optional parts', () => {
    const slide = {
      title: 'A',
      bullets: [''],
      table: [['']],
      chart: { type: 'bar', labels: [] },
      notes: null,
    };
    expect(createCall('pptx', { slides: [slide] }).content.slides).toEqual([{ title: 'A' }]);
  });

  test.each([
    [
      'a series of the wrong length',
      { chart: { ...chart, labels: ['a', 'b'] } },
      'one value for each label',
    ],
    [
      'a negative pie slice',
      { chart: { type: 'pie', labels: ['a'], values: [-1] } },
      'no negative value',
    ],
    ['a list in an unknown field', { steps: ['a'] }, 'unknown field "steps"'],
    ['a table of 11 columns', { table: [Array(11).fill('a')] }, 'at most 10 columns'],
  ])('rejects %s', (_name, slide, reason) => {
    expect(parseContent('pptx', { slides: [slide] })).toMatchObject({
      message: expect.stringContaining(reason),
    });
  });
});
