import type PptxGenJS from 'pptxgenjs';

import { DOCUMENT_COLORS } from '../documentTheme';
import { FONT_SIZES } from './layoutDeck';
import { FOOTER_FONT_SIZE, FRAMES, type Frame, type SlideLayout } from './SlideLayout';

type MasterObject = NonNullable<PptxGenJS.SlideMasterProps['objects']>[number];

export const POINTS_PER_INCH = 72;

const { accent, accentOnNavy, border, ink, muted, navy, paper, tint } = DOCUMENT_COLORS;

export function toPosition({ x, y, width, height }: Frame): PptxGenJS.PositionProps {
  return {
    x: x / POINTS_PER_INCH,
    y: y / POINTS_PER_INCH,
    w: width / POINTS_PER_INCH,
    h: height / POINTS_PER_INCH,
  };
}

function createRectangle(frame: Frame, color: string): MasterObject {
  return { rect: { ...toPosition(frame), fill: { color } } };
}

function createPlaceholder(
  name: 'title' | 'body',
  frame: Frame,
  style: PptxGenJS.TextBaseProps,
): MasterObject {
  const options = { name, type: name, ...toPosition(frame), margin: 0 };
  const align = name === 'title' ? 'left' : undefined;
  return { placeholder: { options: { ...options, align, ...style }, text: '' } };
}

function createContentMaster(
  title: string,
  footer: string,
  bodyFrame?: Frame,
): PptxGenJS.SlideMasterProps {
  const footerStyle = {
    fontSize: FOOTER_FONT_SIZE,
    color: muted,
    margin: 0,
    valign: 'middle',
  } as const;
  const titleStyle = {
    fontSize: FONT_SIZES.title,
    bold: true,
    color: navy,
    valign: 'middle',
  } as const;
  return {
    title,
    background: { color: paper },
    slideNumber: { ...toPosition(FRAMES.slideNumber), ...footerStyle, align: 'right' },
    objects: [
      createRectangle(FRAMES.titleMark, accent),
      createRectangle(FRAMES.footerRule, border),
      { text: { text: footer, options: { ...toPosition(FRAMES.footer), ...footerStyle } } },
      createPlaceholder('title', FRAMES.title, titleStyle),
      ...(bodyFrame ? [createPlaceholder('body', bodyFrame, { color: ink, valign: 'top' })] : []),
    ],
  };
}

function createTitleMaster(
  title: string,
  isCover: boolean,
  extra: MasterObject[],
): PptxGenJS.SlideMasterProps {
  return {
    title,
    background: { color: isCover ? navy : tint },
    objects: [
      createRectangle(FRAMES.coverRule, isCover ? accentOnNavy : accent),
      createRectangle(FRAMES.coverBand, accent),
      createPlaceholder('title', FRAMES.coverTitle, {
        fontSize: isCover ? FONT_SIZES.coverTitle : FONT_SIZES.sectionTitle,
        color: isCover ? paper : navy,
        bold: true,
        valign: 'bottom',
      }),
      ...extra,
    ],
  };
}

/** There is one master for each set of placeholders, because an unused one shows while editing. */
export function createMasters(footer: string): PptxGenJS.SlideMasterProps[] {
  const subtitleStyle = {
    fontSize: FONT_SIZES.subtitle,
    color: accentOnNavy,
    valign: 'top',
  } as const;
  return [
    createTitleMaster('Cover', true, []),
    createTitleMaster('Cover with subtitle', true, [
      createPlaceholder('body', FRAMES.coverSubtitle, subtitleStyle),
    ]),
    createTitleMaster('Section', false, []),
    createContentMaster('Title only', footer),
    createContentMaster('Title and text', footer, FRAMES.body),
    createContentMaster('Text and figure', footer, FRAMES.leftBody),
  ];
}

export function getMasterName({ master, subtitle, bullets, figure }: SlideLayout): string {
  if (master === 'cover') return subtitle ? 'Cover with subtitle' : 'Cover';
  if (master === 'section') return 'Section';
  if (!bullets) return 'Title only';
  return figure ? 'Text and figure' : 'Title and text';
}
