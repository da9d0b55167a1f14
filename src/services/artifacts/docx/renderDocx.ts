import {
  Document,
  Footer,
  HeadingLevel,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TabStopType,
  TextRun,
  type FileChild,
} from 'docx';

import { parseListItem } from '../content/listItems';
import { createTimeSlicer } from '../createTimeSlicer';
import { getPageSize } from '../getPageSize';
import { toPlainText } from '../markdown/parseInlineText';
import { createTextPreview } from '../previews';
import type { RenderedDocument, RenderOptions } from '../RenderedDocument';
import { createParagraph, createRuns } from './createParagraph';
import { createTable } from './createTable';
import type { DocumentBlock, DocumentContent } from './documentSchema';
import { createListLevels, createStyles, TWIPS_PER_POINT } from './docxStyles';

const PAGE_MARGIN_TWIPS = 1300;
const MAX_FOOTER_TITLE_LENGTH = 80;
const EXCERPT_BLOCK_COUNT = 8;
const BULLET_LIST = 'bullets';
const HEADINGS = [HeadingLevel.HEADING_1, HeadingLevel.HEADING_2, HeadingLevel.HEADING_3];
const LAST_ITEM_SPACING = { after: 160 };
/** A table has no spacing of its own, and Word merges two that touch. */
const TABLE_GAP = { spacing: { after: 0, line: 200 } };

/** Each numbered list has its own definition, so that its numbers restart. */
function getListReference(block: DocumentBlock, blockIndex: number): string {
  return block.type === 'numbered' ? `numbered-${blockIndex}` : BULLET_LIST;
}

function createBlock(block: DocumentBlock, blockIndex: number, widthTwips: number): FileChild[] {
  switch (block.type) {
    case 'heading':
      return [createParagraph(block.text, { heading: HEADINGS[block.level - 1] })];
    case 'paragraph':
      return block.text.split(/\n{2,}/).map((text) => createParagraph(text, { style: 'Normal' }));
    case 'quote':
      return [createParagraph(block.text, { style: 'Quote' })];
    case 'code':
      return [new Paragraph({ style: 'Code', children: createRuns({ text: block.text }) })];
    case 'table':
      return [createTable(block.rows, widthTwips), new Paragraph(TABLE_GAP)];
    case 'bullets':
    case 'numbered':
      return block.items.map(parseListItem).map(({ text, level }, itemIndex, items) =>
        createParagraph(text, {
          numbering: { reference: getListReference(block, blockIndex), level },
          spacing: itemIndex === items.length - 1 ? LAST_ITEM_SPACING : undefined,
        }),
      );
  }
}

function createFooter(title: string, widthTwips: number): Footer {
  const label = title.length <= MAX_FOOTER_TITLE_LENGTH ? title : '';
  const paragraph = new Paragraph({
    style: 'Footer',
    tabStops: [{ type: TabStopType.RIGHT, position: widthTwips }],
    children: [
      new TextRun(label),
      new TextRun({ children: [new Tab(), PageNumber.CURRENT] }),
      new TextRun(' / '),
      new TextRun({ children: [PageNumber.TOTAL_PAGES] }),
    ],
  });
  return new Footer({ children: [paragraph] });
}

function getBlockText(block: DocumentBlock): string {
  if (block.type === 'table') return block.rows[0]?.join(' · ') ?? '';
  return 'items' in block ? block.items.join(' · ') : block.text;
}

function createExcerpt(blocks: DocumentBlock[]): string {
  const firstBlocks = blocks.slice(0, EXCERPT_BLOCK_COUNT);
  const bodyBlocks = firstBlocks.filter((block) => block.type !== 'heading');
  return toPlainText(
    (bodyBlocks.length > 0 ? bodyBlocks : firstBlocks).map(getBlockText).join(' '),
  );
}

export async function renderDocx(
  { title, blocks }: DocumentContent,
  { locale }: RenderOptions,
): Promise<RenderedDocument> {
  const yieldIfDue = createTimeSlicer();
  const page = getPageSize(locale);
  const size = {
    width: Math.round(page.width * TWIPS_PER_POINT),
    height: Math.round(page.height * TWIPS_PER_POINT),
  };
  const widthTwips = size.width - 2 * PAGE_MARGIN_TWIPS;
  const plainTitle = toPlainText(title);

  const children: FileChild[][] = [];
  if (title) children.push([createParagraph(title, { heading: HeadingLevel.TITLE })]);
  const lists = [{ reference: BULLET_LIST, levels: createListLevels() }];
  for (const [blockIndex, block] of blocks.entries()) {
    children.push(createBlock(block, blockIndex, widthTwips));
    if (block.type === 'numbered') {
      const levels = createListLevels(block.start ?? 1);
      lists.push({ reference: getListReference(block, blockIndex), levels });
    }
    await yieldIfDue();
  }

  const margin = PAGE_MARGIN_TWIPS;
  const document = new Document({
    title: plainTitle,
    creator: 'Satchel',
    lastModifiedBy: 'Satchel',
    styles: createStyles(locale),
    numbering: { config: lists },
    sections: [
      {
        properties: {
          page: { size, margin: { top: margin, right: margin, bottom: margin, left: margin } },
        },
        footers: { default: createFooter(plainTitle, widthTwips) },
        children: children.flat(),
      },
    ],
  });
  return {
    bytes: new Uint8Array(await Packer.toArrayBuffer(document)),
    preview: createTextPreview(plainTitle, createExcerpt(blocks)),
  };
}
