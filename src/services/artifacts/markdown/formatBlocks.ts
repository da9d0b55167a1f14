import { parseListItem } from '../content/listItems';
import { findNumericColumns } from '../content/tableRows';
import type { DocumentBlock } from '../docx/documentSchema';

/** A long list or table is split, so that a virtualised list mounts a bounded number of views. */
const MAX_ITEM_COUNT = 40;
const MAX_TABLE_CELL_COUNT = 300;
const NESTED_INDENT = '    ';

/** Keeps inline marks, and stops the start of a line from being read as a block. */
function escapeLines(text: string): string {
  return text
    .replace(/^ +/gm, '')
    .replace(/^(\d+)([.)])/gm, '$1\\$2')
    .replace(/^(?:[#>|=+-]|\* |```|~~~)/gm, '\\$&');
}

function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function formatList(items: string[], start: number | null): string[] {
  const chunks: string[][] = [];
  let number = start;
  for (const { text, level } of items.map(parseListItem)) {
    const isNewChunk = level === 0 && (chunks.at(-1)?.length ?? 0) >= MAX_ITEM_COUNT;
    if (chunks.length === 0 || isNewChunk) chunks.push([]);
    const isFirst = chunks.at(-1)?.length === 0;
    const marker = number !== null && level === 0 ? `${number++}.` : '-';
    const line = escapeLines(text).replace(/\n+/g, '\n');
    chunks.at(-1)?.push(`${NESTED_INDENT.repeat(isFirst ? 0 : level)}${marker} ${line}`);
  }
  return chunks.map((lines) => lines.join('\n'));
}

function formatTable(rows: string[][]): string[] {
  const formatRow = (cells: string[]) =>
    `| ${cells.map((cell) => cell.replace(/\|/g, '\\|').replace(/\n/g, ' ')).join(' | ')} |`;
  const [header = [], ...bodyRows] = rows;
  const alignments = findNumericColumns(rows).map((isNumeric) => (isNumeric ? '---:' : '---'));
  const chunks = splitIntoChunks(bodyRows, Math.ceil(MAX_TABLE_CELL_COUNT / header.length));
  return (chunks.length > 0 ? chunks : [[]]).map((chunk) =>
    [header, alignments, ...chunk].map(formatRow).join('\n'),
  );
}

function formatBlock(block: DocumentBlock): string[] {
  switch (block.type) {
    case 'heading':
      return [`${'#'.repeat(block.level + 1)} ${block.text.replace(/\n/g, ' ')}`];
    case 'paragraph':
      return [escapeLines(block.text)];
    case 'quote':
      return [escapeLines(block.text).replace(/^/gm, '> ')];
    case 'code':
      return [`~~~~~~~~\n${block.text}\n~~~~~~~~`];
    case 'bullets':
      return formatList(block.items, null);
    case 'numbered':
      return formatList(block.items, block.start ?? 1);
    case 'table':
      return formatTable(block.rows);
  }
}

/** Returns a document as Markdown sections of bounded size, for the reader. */
export function formatBlocks(title: string, blocks: DocumentBlock[]): string[] {
  const titleSections = title ? [`# ${title.replace(/\n/g, ' ')}`] : [];
  return [...titleSections, ...blocks.flatMap(formatBlock)].filter(Boolean);
}
