import type { ListItem } from '../content/listItems';
import type { ChartContent } from './chartSchema';

/** All lengths are in points. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const SLIDE_WIDTH = 960;
export const SLIDE_HEIGHT = 540;

export const FRAMES = {
  coverTitle: { x: 80, y: 70, width: 800, height: 230 },
  coverRule: { x: 80, y: 318, width: 72, height: 5 },
  coverSubtitle: { x: 80, y: 342, width: 800, height: 130 },
  coverBand: { x: 0, y: 524, width: 960, height: 16 },
  titleMark: { x: 0, y: 48, width: 10, height: 44 },
  title: { x: 56, y: 30, width: 848, height: 80 },
  body: { x: 56, y: 126, width: 848, height: 360 },
  leftBody: { x: 56, y: 126, width: 320, height: 360 },
  rightBody: { x: 408, y: 126, width: 496, height: 360 },
  footerRule: { x: 56, y: 500, width: 848, height: 0.75 },
  footer: { x: 56, y: 505, width: 760, height: 22 },
  slideNumber: { x: 844, y: 505, width: 60, height: 22 },
} satisfies Record<string, Frame>;

/** In ems. */
export const LINE_HEIGHT = 1.25;
export const BULLET_GAP = 0.7;

export const BULLET_INDENT = 24;
export const CELL_PADDING = { horizontal: 10, vertical: 7 };
export const FOOTER_FONT_SIZE = 10;

export interface FittedText {
  text: string;
  fontSize: number;
}

export interface BulletsLayout {
  frame: Frame;
  items: ListItem[];
  fontSize: number;
}

export interface TableLayout {
  type: 'table';
  frame: Frame;
  /** Plain text. The header comes first. */
  rows: string[][];
  numericColumns: boolean[];
  columnWidths: number[];
  rowHeights: number[];
  fontSize: number;
}

export interface ChartLayout {
  type: 'chart';
  frame: Frame;
  chart: ChartContent;
}

/** One slide, with everything measured. The file and the viewer both draw it. */
export interface SlideLayout {
  master: 'cover' | 'section' | 'content';
  title: FittedText;
  subtitle?: FittedText;
  bullets?: BulletsLayout;
  figure?: TableLayout | ChartLayout;
  notes?: string;
}

export interface DeckLayout {
  footer: string;
  slides: SlideLayout[];
}
