import type { DocumentBlock } from '../docx/documentSchema';
import type { ChartContent } from './chartSchema';
import type { DeckContent, SlideContent } from './deckSchema';

function tabulateChart({ labels, series }: ChartContent, locale: string): string[][] {
  const formatValue = (value?: number) =>
    value?.toLocaleString(locale, { maximumFractionDigits: 6 }) ?? '';
  return [
    ['', ...series.map(({ name }) => name)],
    ...labels.map((label, index) => [
      label,
      ...series.map(({ values }) => formatValue(values[index])),
    ]),
  ];
}

function createSlideBlocks(slide: SlideContent, locale: string): DocumentBlock[] {
  const blocks: DocumentBlock[] = [];
  if (slide.title) blocks.push({ type: 'heading', text: slide.title, level: 1 });
  if (slide.bullets) blocks.push({ type: 'bullets', items: slide.bullets });
  if (slide.chart) blocks.push({ type: 'table', rows: tabulateChart(slide.chart, locale) });
  if (slide.table) blocks.push({ type: 'table', rows: slide.table });
  if (slide.notes) blocks.push({ type: 'quote', text: slide.notes });
  return blocks;
}

/** Returns a deck as text that reflows and scales. A chart becomes a table of its data. */
export function createOutline({ subtitle, slides }: DeckContent, locale: string): DocumentBlock[] {
  const subtitleBlocks: DocumentBlock[] = subtitle ? [{ type: 'paragraph', text: subtitle }] : [];
  return [...subtitleBlocks, ...slides.flatMap((slide) => createSlideBlocks(slide, locale))];
}
