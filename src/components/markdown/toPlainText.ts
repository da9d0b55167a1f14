import { createMarkdownParser } from './parser/createMarkdownParser';
import type { MarkdownNode } from './parser/MarkdownNode';

/** What separates the children of a node. Other nodes join them directly. */
const CHILD_SEPARATORS: Partial<Record<string, string>> = {
  blockquote: '\n\n',
  list_item: '\n',
  table: '\n',
  thead: '\n',
  tbody: '\n',
  tr: '\t',
};

function formatListItem(item: MarkdownNode): string {
  return `${item.attributes.marker} ${formatNode(item).replace(/\n/g, '\n    ')}`;
}

function formatNode(node: MarkdownNode): string {
  switch (node.type) {
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'bullet_list':
    case 'ordered_list':
      return node.children.map(formatListItem).join('\n');
    case 'fence':
    case 'code_block':
      return node.content.trimEnd();
    default:
      if (node.children.length === 0) return node.content;
      return node.children.map(formatNode).join(CHILD_SEPARATORS[node.type] ?? '');
  }
}

/** Returns the text as it reads on screen, without Markdown syntax. A formula becomes its TeX. */
export function toPlainText(markdown: string): string {
  return createMarkdownParser()(markdown, false).map(formatNode).filter(Boolean).join('\n\n');
}
