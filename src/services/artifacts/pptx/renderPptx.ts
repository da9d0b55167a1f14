import PptxGenJS from 'pptxgenjs';

import { createTextTable, getRowRole } from '../content/TableData';
import { isRightToLeft } from '../content/textMetrics';
import { createTimeSlicer } from '../createTimeSlicer';
import { DOCUMENT_COLORS, DOCUMENT_FONT, TABLE_ROW_FILLS } from '../documentTheme';
import { parseInlineText } from '../markdown/parseInlineText';
import type { RenderedDocument, RenderOptions } from '../RenderedDocument';
import { addChart } from './addChart';
import type { DeckContent } from './deckSchema';
import { finishPackage } from './finishPackage';
import { layoutDeck } from './layoutDeck';
import {
  BULLET_GAP,
  BULLET_INDENT,
  CELL_PADDING,
  type BulletsLayout,
  type FittedText,
  type SlideLayout,
  type TableLayout,
} from './SlideLayout';
import { createMasters, getMasterName, POINTS_PER_INCH, toPosition } from './slideMasters';

const NO_BORDER: PptxGenJS.BorderProps = { type: 'none' };
const ROW_BORDER: PptxGenJS.BorderProps = { pt: 0.75, color: DOCUMENT_COLORS.border };

const toInches = (points: number) => points / POINTS_PER_INCH;

function createBulletRuns({ items, fontSize }: BulletsLayout, lang: string): PptxGenJS.TextProps[] {
  return items.flatMap(({ text, level }) => {
    const spans = parseInlineText(text.replace(/\s*\n\s*/g, ' '));
    const isRtl = isRightToLeft(text);
    const paragraph: PptxGenJS.TextPropsOptions = {
      bullet: { indent: BULLET_INDENT, characterCode: level === 0 ? '2022' : '2013' },
      indentLevel: level,
      paraSpaceAfter: BULLET_GAP * fontSize,
      rtlMode: isRtl,
    };
    return spans.map((span, index) => ({
      text: span.text,
      options: {
        ...(index === 0 ? paragraph : {}),
        // A change of `align` also starts a paragraph, so each run repeats it.
        align: isRtl ? 'right' : 'left',
        breakLine: index === spans.length - 1,
        lang,
        fontSize,
        color: level === 0 ? DOCUMENT_COLORS.ink : DOCUMENT_COLORS.muted,
        bold: span.isBold,
        italic: span.isItalic,
        strike: span.isStruck,
      },
    }));
  });
}

function addTable(slide: PptxGenJS.Slide, layout: TableLayout): void {
  const table = createTextTable(layout.rows);
  const { horizontal, vertical } = CELL_PADDING;
  const rows = layout.rows.map((row, rowIndex) => {
    const role = getRowRole(table, rowIndex);
    return row.map((text, columnIndex): PptxGenJS.TableCell => ({
      text,
      options: {
        align: layout.numericColumns[columnIndex] ? 'right' : 'left',
        valign: 'middle',
        bold: role !== 'body',
        color: role === 'header' ? DOCUMENT_COLORS.paper : DOCUMENT_COLORS.ink,
        fill: { color: TABLE_ROW_FILLS[role] },
        fontSize: layout.fontSize,
        border: [ROW_BORDER, NO_BORDER, ROW_BORDER, NO_BORDER],
        margin: [
          toInches(vertical),
          toInches(horizontal),
          toInches(vertical),
          toInches(horizontal),
        ],
      },
    }));
  });
  const height = layout.rowHeights.reduce((sum, rowHeight) => sum + rowHeight, 0);
  slide.addTable(rows, {
    ...toPosition({ ...layout.frame, height }),
    colW: layout.columnWidths.map(toInches),
    rowH: layout.rowHeights.map(toInches),
  });
}

function addSlide(presentation: PptxGenJS, layout: SlideLayout, lang: string): void {
  const slide = presentation.addSlide({ masterName: getMasterName(layout) });
  const addText = ({ text, fontSize }: FittedText, placeholder: string) =>
    slide.addText([{ text, options: { fontSize, lang } }], { placeholder });

  addText(layout.title, 'title');
  if (layout.subtitle) addText(layout.subtitle, 'body');
  if (layout.bullets)
    slide.addText(createBulletRuns(layout.bullets, lang), { placeholder: 'body' });
  if (layout.figure?.type === 'table') addTable(slide, layout.figure);
  if (layout.figure?.type === 'chart') addChart(slide, layout.figure);
  if (layout.notes) slide.addNotes(layout.notes);
}

export async function renderPptx(
  content: DeckContent,
  { locale }: RenderOptions,
): Promise<RenderedDocument> {
  const yieldIfDue = createTimeSlicer();
  const { footer, slides } = layoutDeck(content);
  const title = slides[0]?.title.text ?? '';

  const presentation = new PptxGenJS();
  presentation.layout = 'LAYOUT_WIDE';
  presentation.theme = { headFontFace: DOCUMENT_FONT, bodyFontFace: DOCUMENT_FONT };
  Object.assign(presentation, { title, subject: '', author: 'Satchel', company: '' });
  for (const master of createMasters(footer)) presentation.defineSlideMaster(master);
  for (const slide of slides) {
    addSlide(presentation, slide, locale);
    await yieldIfDue();
  }

  const bytes = await presentation.write({ outputType: 'uint8array' });
  return {
    bytes: finishPackage(bytes as Uint8Array),
    preview: { type: 'slides', title, slideCount: slides.length },
  };
}
