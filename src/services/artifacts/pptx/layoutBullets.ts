import type { ListItem } from '../content/listItems';
import { wrapText } from '../content/textMetrics';
import { toPlainText } from '../markdown/parseInlineText';
import { splitIntoPages } from './splitIntoPages';
import {
  BULLET_GAP,
  BULLET_INDENT,
  LINE_HEIGHT,
  type BulletsLayout,
  type Frame,
} from './SlideLayout';

const FONT_SIZES = [24, 22, 20, 18];
const NARROW_FONT_SIZES = [20, 18, 16];
const CONTINUED_FONT_SIZE = 20;

function wrapItem(item: ListItem, frame: Frame, fontSize: number): string[] {
  const width = frame.width - BULLET_INDENT * (item.level + 1);
  return wrapText(toPlainText(item.text), width / fontSize);
}

function measureItem(item: ListItem, frame: Frame, fontSize: number): number {
  return (wrapItem(item, frame, fontSize).length * LINE_HEIGHT + BULLET_GAP) * fontSize;
}

/** Returns the bullets at the largest size that fits `frame`, or null if none does. */
export function fitBullets(
  items: ListItem[],
  frame: Frame,
  isNarrow: boolean,
): BulletsLayout | null {
  const fontSize = (isNarrow ? NARROW_FONT_SIZES : FONT_SIZES).find(
    (size) => items.reduce((sum, item) => sum + measureItem(item, frame, size), 0) <= frame.height,
  );
  return fontSize === undefined ? null : { frame, items, fontSize };
}

/** Splits an item that is taller than `frame`. Its parts lose their inline marks. */
function splitItem(item: ListItem, frame: Frame, fontSize: number): ListItem[] {
  if (measureItem(item, frame, fontSize) <= frame.height) return [item];
  const lines = wrapItem(item, frame, fontSize);
  const availableHeight = frame.height - BULLET_GAP * fontSize;
  return splitIntoPages(lines, () => LINE_HEIGHT * fontSize, availableHeight).map((pageLines) => ({
    text: pageLines
      .join('')
      .trim()
      .replace(/[\\*_`~[]/g, '\\$&'),
    level: item.level,
  }));
}

/** Lays bullets out on as many slides as they need. */
export function layoutBullets(items: ListItem[], frame: Frame): BulletsLayout[] {
  const fitted = fitBullets(items, frame, false);
  if (fitted) return [fitted];
  const fontSize = CONTINUED_FONT_SIZE;
  const parts = items.flatMap((item) => splitItem(item, frame, fontSize));
  return splitIntoPages(parts, (item) => measureItem(item, frame, fontSize), frame.height).map(
    (pageItems) => ({ frame, items: pageItems, fontSize }),
  );
}
