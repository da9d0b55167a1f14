import MarkdownIt, { type Token } from 'markdown-it';

const parser = new MarkdownIt({ html: true, linkify: true });

const TASK_MARKER = /^\[[ xX]\] /;
// Marks whose closing half has not streamed yet remain in the text tokens. "2 * 3" keeps its sign.
const UNCLOSED_MARKS = /\*{2,}|_{2,}|~{2,}|`+|\*(?=\S)|\]\(\S*$|[[\]|]/g;

function getInlineText(tokens: Token[]): string {
  let isInsideUrl = false;
  let text = '';
  for (const token of tokens) {
    if (token.type === 'link_open') isInsideUrl = token.info === 'auto';
    else if (token.type === 'link_close') isInsideUrl = false;
    else if (token.type === 'softbreak' || token.type === 'hardbreak') text += '\n';
    else if (token.type === 'code_inline' || (token.type === 'text' && !isInsideUrl))
      text += token.content;
  }
  return text.replace(TASK_MARKER, '').replace(UNCLOSED_MARKS, '').replace(/ {2,}/g, ' ');
}

/** Returns the words of a reply with one line per block or table row, and no marks, code blocks or URLs. */
export function toSpeechText(markdown: string): string {
  const lines: string[] = [];
  let cells: string[] | null = null;
  for (const token of parser.parse(markdown, {})) {
    if (token.type === 'tr_open') {
      cells = [];
    } else if (token.type === 'tr_close' && cells) {
      lines.push(cells.filter(Boolean).join(', '));
      cells = null;
    } else if (token.type === 'inline') {
      (cells ?? lines).push(getInlineText(token.children ?? []));
    } else if (token.type === 'fence') {
      // An empty line ends the sentence before the code, so that it is spoken without waiting.
      lines.push('');
    }
  }
  return lines.join('\n');
}
