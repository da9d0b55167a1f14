import type { Token } from 'markdown-it';

import { LIST_INDENT } from '../content/listItems';
import { markdownParser } from './markdownParser';
import { toPlainText } from './parseInlineText';

type MarkdownBlock =
  | { type: 'heading'; text: string; level: number }
  | { type: 'paragraph' | 'quote' | 'code'; text: string }
  | { type: 'bullets' | 'numbered'; items: string[]; start?: number }
  | { type: 'table'; rows: string[][] };

const TABLE_DELIMITER_ROW = /^(?=[ :-]*\|)(?=[ |:]*-)[ |:-]+$/m;

/** Adds text to the list that encloses it. A list resumes its numbering after a code block or table. */
function appendListText(blocks: MarkdownBlock[], text: string, ancestors: Token[]): void {
  const items = ancestors.filter((token) => token.type === 'list_item_open');
  const [outerItem] = items;
  const type = outerItem?.info ? 'numbered' : 'bullets';
  const isFirstParagraph = text !== '' && ancestors.at(-1)?.map?.[0] === items.at(-1)?.map?.[0];
  const lastBlock = blocks.at(-1);
  const list = lastBlock?.type === type ? lastBlock : undefined;

  if (!isFirstParagraph) {
    if (list) list.items.push(`${list.items.pop() ?? ''}\n${text}`);
    else blocks.push({ type: 'paragraph', text });
    return;
  }
  const item = LIST_INDENT.repeat(items.length - 1) + text;
  if (list) list.items.push(item);
  else blocks.push({ type, items: [item], start: Number(outerItem?.info) || undefined });
}

function appendText(blocks: MarkdownBlock[], text: string, ancestors: Token[]): void {
  const parentTag = ancestors.at(-1)?.tag ?? '';
  const lastBlock = blocks.at(-1);
  if (/^h\d$/.test(parentTag)) {
    blocks.push({ type: 'heading', text, level: Number(parentTag.slice(1)) });
  } else if (lastBlock?.type === 'table' && (parentTag === 'th' || parentTag === 'td')) {
    lastBlock.rows.at(-1)?.push(text);
  } else if (ancestors.some((token) => token.tag === 'li')) {
    appendListText(blocks, text, ancestors);
  } else {
    const isQuoted = ancestors.some((token) => token.tag === 'blockquote');
    blocks.push({ type: isQuoted ? 'quote' : 'paragraph', text });
  }
}

function parseMarkdownBlocks(markdown: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  const ancestors: Token[] = [];
  for (const token of markdownParser.parse(markdown, {})) {
    const lastBlock = blocks.at(-1);
    if (token.type === 'inline') appendText(blocks, token.content, ancestors);
    else if (token.tag === 'code') blocks.push({ type: 'code', text: token.content.trimEnd() });
    else if (token.type === 'table_open') blocks.push({ type: 'table', rows: [] });
    else if (token.type === 'tr_open' && lastBlock?.type === 'table') lastBlock.rows.push([]);

    if (token.nesting === 1) ancestors.push(token);
    if (token.nesting === -1) ancestors.pop();
  }
  return blocks;
}

/** Converts Markdown to document content. A leading heading that outranks the rest is the title. */
export function parseMarkdownDocument(markdown: string): {
  title: string;
  blocks: MarkdownBlock[];
} {
  const allBlocks = parseMarkdownBlocks(markdown);
  const [firstBlock, ...otherBlocks] = allBlocks;
  const hasTitle =
    firstBlock?.type === 'heading' &&
    otherBlocks.length > 0 &&
    otherBlocks.every((block) => block.type !== 'heading' || block.level > firstBlock.level);
  const blocks = hasTitle ? otherBlocks : allBlocks;

  const headings = blocks.filter((block) => block.type === 'heading');
  const topLevel = headings.reduce((level, heading) => Math.min(level, heading.level), Infinity);
  for (const heading of headings) heading.level += 1 - topLevel;
  return { title: hasTitle ? firstBlock.text : '', blocks };
}

/** Returns the cells of the first Markdown table in `text` as plain text, or null if it has none. */
export function parseMarkdownTable(text: string): string[][] | null {
  if (!TABLE_DELIMITER_ROW.test(text)) return null;
  const table = parseMarkdownBlocks(text).find((block) => block.type === 'table');
  return table?.rows.map((row) => row.map(toPlainText)) ?? null;
}
