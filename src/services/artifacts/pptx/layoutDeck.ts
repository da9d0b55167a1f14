import { parseListItem } from '../content/listItems';
import { measureText, wrapText } from '../content/textMetrics';
import { assertSlideCount } from '../limits';
import { toPlainText } from '../markdown/parseInlineText';
import type { DeckContent, SlideContent } from './deckSchema';
import { fitBullets, layoutBullets } from './layoutBullets';
import { fitTable, layoutTable } from './layoutTable';
import {
  FOOTER_FONT_SIZE,
  FRAMES,
  LINE_HEIGHT,
  type DeckLayout,
  type FittedText,
  type Frame,
  type SlideLayout,
} from './SlideLayout';

type SlideBody = Pick<SlideLayout, 'bullets' | 'figure'>;

export const FONT_SIZES = { coverTitle: 46, sectionTitle: 38, subtitle: 22, title: 30 };
const MIN_FONT_SIZE = 10;

function fitText(text: string, frame: Frame, maxFontSize: number): FittedText {
  let fontSize = maxFontSize;
  const measureHeight = () =>
    wrapText(text, frame.width / fontSize).length * LINE_HEIGHT * fontSize;
  while (fontSize > MIN_FONT_SIZE && measureHeight() > frame.height) fontSize -= 2;
  return { text, fontSize };
}

function layoutCover(title: string, subtitle: string | undefined, notes?: string): SlideLayout {
  return {
    master: 'cover',
    title: fitText(toPlainText(title), FRAMES.coverTitle, FONT_SIZES.coverTitle),
    subtitle: subtitle
      ? fitText(toPlainText(subtitle), FRAMES.coverSubtitle, FONT_SIZES.subtitle)
      : undefined,
    notes,
  };
}

/** Short bullets go beside a table or chart. Anything that does not fit continues on more slides. */
function layoutBodies({ bullets = [], table, chart }: SlideContent): SlideBody[] {
  const items = bullets.map(parseListItem);
  const rows = table?.map((row) => row.map((cell) => toPlainText(cell).replace(/\s+/g, ' ')));
  const sideBullets = items.length > 0 ? fitBullets(items, FRAMES.leftBody, true) : null;
  const sideTable = sideBullets && rows && !chart ? fitTable(rows, FRAMES.rightBody) : null;
  if (sideBullets && sideTable) return [{ bullets: sideBullets, figure: sideTable }];

  const bodies: SlideBody[] = [];
  if (sideBullets && chart) {
    bodies.push({
      bullets: sideBullets,
      figure: { type: 'chart', frame: FRAMES.rightBody, chart },
    });
  } else {
    const bulletPages = items.length > 0 ? layoutBullets(items, FRAMES.body) : [];
    bodies.push(...bulletPages.map((page) => ({ bullets: page })));
    if (chart) bodies.push({ figure: { type: 'chart', frame: FRAMES.body, chart } });
  }
  const tablePages = rows ? layoutTable(rows, FRAMES.body) : [];
  return bodies.concat(tablePages.map((figure) => ({ figure })));
}

function layoutSlide(slide: SlideContent): SlideLayout[] {
  const title = toPlainText(slide.title);
  const bodies = layoutBodies(slide);
  if (bodies.length === 0) {
    const fittedTitle = fitText(title, FRAMES.coverTitle, FONT_SIZES.sectionTitle);
    return [{ master: 'section', title: fittedTitle, notes: slide.notes }];
  }
  return bodies.map((body, index) => {
    const text = bodies.length > 1 ? `${title} (${index + 1}/${bodies.length})` : title;
    return {
      master: 'content',
      title: fitText(text, FRAMES.title, FONT_SIZES.title),
      notes: index === 0 ? slide.notes : undefined,
      ...body,
    };
  });
}

/** Whether a model wrote its own title slide, which then replaces the generated one. */
function isCoverSlide(
  { title, bullets = [], table, chart }: SlideContent,
  deck: DeckContent,
): boolean {
  const isShort = bullets.length <= 1 && bullets.every((bullet) => bullet.length <= 160);
  const isSameTitle = title.toLowerCase() === deck.title.toLowerCase();
  return isSameTitle && isShort && !table && !chart && !(deck.subtitle && bullets.length > 0);
}

/** Measures every slide. Text shrinks or continues on another slide, and never overflows. */
export function layoutDeck(deck: DeckContent): DeckLayout {
  const [firstSlide, ...otherSlides] = deck.slides;
  let slides: SlideLayout[];
  if (firstSlide && isCoverSlide(firstSlide, deck)) {
    const subtitle = deck.subtitle ?? firstSlide.bullets?.[0]?.replace(/\s+/g, ' ').trim();
    slides = [
      layoutCover(deck.title, subtitle, firstSlide.notes),
      ...otherSlides.flatMap(layoutSlide),
    ];
  } else {
    slides = deck.slides.flatMap(layoutSlide);
    if (deck.title) slides.unshift(layoutCover(deck.title, deck.subtitle));
  }
  assertSlideCount(slides.filter((slide) => slide.master !== 'cover').length);

  const title = toPlainText(deck.title);
  const isFooterFitting = measureText(title) * FOOTER_FONT_SIZE <= FRAMES.footer.width;
  return { footer: isFooterFitting ? title : '', slides };
}
