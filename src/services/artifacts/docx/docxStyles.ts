import {
  AlignmentType,
  BorderStyle,
  LevelFormat,
  ShadingType,
  type ILevelsOptions,
  type IStylesOptions,
} from 'docx';

import { MAX_LIST_LEVEL } from '../content/listItems';
import { CODE_FONT, DOCUMENT_COLORS, DOCUMENT_FONT } from '../documentTheme';

/** Word measures lengths in twips and font sizes in half points. */
export const TWIPS_PER_POINT = 20;
export const TABLE_FONT_POINTS = 9.5;

const LIST_INDENT_TWIPS = 360;
/** With no East Asian font named, the reader's app picks one that has the glyphs. */
const FONT = { ascii: DOCUMENT_FONT, hAnsi: DOCUMENT_FONT, cs: DOCUMENT_FONT };
const CODE_PADDING = {
  style: BorderStyle.SINGLE,
  size: 4,
  color: DOCUMENT_COLORS.stripe,
  space: 6,
};
const BULLET_GLYPHS = ['•', '–', '·'];

function createHeadingStyle(level: number, points: number, color: string, spaceBefore: number) {
  return {
    run: { font: FONT, size: points * 2, bold: true, color },
    paragraph: {
      spacing: { before: spaceBefore, after: 140, line: 240 },
      keepNext: true,
      outlineLevel: level - 1,
    },
  };
}

export function createStyles(locale: string): IStylesOptions {
  const { accent, ink, muted, navy, paper, stripe } = DOCUMENT_COLORS;
  const tableRun = { size: TABLE_FONT_POINTS * 2 };
  return {
    default: {
      document: {
        run: { font: FONT, size: 21, color: ink, language: { value: locale } },
        paragraph: { spacing: { after: 140, line: 288 } },
      },
      title: {
        run: { font: FONT, size: 50, bold: true, color: navy },
        paragraph: {
          spacing: { after: 320, line: 240 },
          border: { bottom: { style: BorderStyle.SINGLE, size: 12, color: accent, space: 10 } },
        },
      },
      heading1: createHeadingStyle(1, 15, navy, 360),
      heading2: createHeadingStyle(2, 12, accent, 260),
      heading3: createHeadingStyle(3, 10.5, ink, 220),
      listParagraph: { paragraph: { spacing: { after: 70 } } },
      hyperlink: { run: { color: accent, underline: {} } },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      {
        id: 'Quote',
        name: 'Quote',
        basedOn: 'Normal',
        run: { italics: true, color: muted },
        paragraph: {
          indent: { left: 240 },
          border: { left: { style: BorderStyle.SINGLE, size: 18, color: accent, space: 10 } },
        },
      },
      {
        id: 'Code',
        name: 'Code',
        basedOn: 'Normal',
        run: { font: CODE_FONT, size: 18, noProof: true },
        paragraph: {
          shading: { type: ShadingType.CLEAR, fill: stripe },
          indent: { left: 120, right: 120 },
          border: {
            top: CODE_PADDING,
            right: CODE_PADDING,
            bottom: CODE_PADDING,
            left: CODE_PADDING,
          },
        },
      },
      {
        id: 'TableText',
        name: 'Table Text',
        basedOn: 'Normal',
        run: tableRun,
        paragraph: { spacing: { after: 0, line: 252 } },
      },
      {
        id: 'TableHeading',
        name: 'Table Heading',
        basedOn: 'TableText',
        run: { bold: true, color: paper },
        paragraph: { keepNext: true },
      },
      { id: 'TableTotal', name: 'Table Total', basedOn: 'TableText', run: { bold: true } },
      { id: 'Footer', name: 'footer', basedOn: 'Normal', run: { size: 17, color: muted } },
    ],
  };
}

/** Returns the levels of a bulleted list, or of one numbered from `start` with bullets below. */
export function createListLevels(start?: number): ILevelsOptions[] {
  return Array.from({ length: MAX_LIST_LEVEL + 1 }, (_, level) => {
    const isNumbered = start !== undefined && level === 0;
    return {
      level,
      start,
      format: isNumbered ? LevelFormat.DECIMAL : LevelFormat.BULLET,
      text: isNumbered ? '%1.' : BULLET_GLYPHS[level],
      alignment: AlignmentType.LEFT,
      style: {
        run: { color: DOCUMENT_COLORS.accent, bold: true },
        paragraph: {
          indent: { left: LIST_INDENT_TWIPS * (level + 1), hanging: LIST_INDENT_TWIPS },
        },
      },
    };
  });
}
