import type MarkdownIt from 'markdown-it';
import type StateBlock from 'markdown-it/lib/rules_block/state_block.mjs';
import type StateInline from 'markdown-it/lib/rules_inline/state_inline.mjs';

import type { ParseEnvironment } from './MarkdownNode';

/**
 * Matches `$$…$$`, `\(…\)`, `\[…\]` and `$…$`. Single dollars follow Pandoc's rule, which keeps
 * prices literal: no space inside either delimiter, and no digit after the closing one.
 */
export const INLINE_MATH_PATTERN =
  /\$\$([^$]+)\$\$|\\\(([^]+?)\\\)|\\\[([^]+?)\\\]|\$(?!\s)((?:\\.|[^$\\\n`])*?(?:\\.|[^$\\\s`]))\$(?!\d)/;

const ANCHORED_MATH_PATTERN = new RegExp(INLINE_MATH_PATTERN.source, 'y');
const BLOCK_DELIMITERS: Partial<Record<string, string>> = { $$: '$$', '\\[': '\\]' };
const DELIMITER_LENGTH = 2;

function parseInlineMath(state: StateInline, isSilent: boolean): boolean {
  ANCHORED_MATH_PATTERN.lastIndex = state.pos;
  const match = ANCHORED_MATH_PATTERN.exec(state.src);
  if (!match || state.pos + match[0].length > state.posMax) return false;

  if (!isSilent) {
    const token = state.push('math_inline', 'math', 0);
    token.content = match.slice(1).join('').trim();
    token.markup = match[0];
  }
  state.pos += match[0].length;
  return true;
}

function getLineText(state: StateBlock, lineIndex: number): string {
  const start = (state.bMarks[lineIndex] ?? 0) + (state.tShift[lineIndex] ?? 0);
  return state.src.slice(start, state.eMarks[lineIndex]).trimEnd();
}

/** Parses a formula that has its lines to itself. A blank line ends the search for its delimiter. */
function parseBlockMath(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  let source = getLineText(state, startLine);
  const closingDelimiter = BLOCK_DELIMITERS[source.slice(0, DELIMITER_LENGTH)];
  if (!closingDelimiter) return false;

  let nextLine = startLine + 1;
  const findClosingIndex = (): number => source.indexOf(closingDelimiter, DELIMITER_LENGTH);
  while (findClosingIndex() === -1 && nextLine < endLine && !state.isEmpty(nextLine)) {
    source += `\n${getLineText(state, nextLine)}`;
    nextLine += 1;
  }

  const closingIndex = findClosingIndex();
  const { isStreaming } = state.env as ParseEnvironment;
  // A blockquote lowers `state.lineMax`, so the offset tells whether the source ends here.
  const isAtSourceEnd = state.bMarks[nextLine] === state.src.length;
  const isPending = closingIndex === -1 && isStreaming && isAtSourceEnd;
  const isClosed = closingIndex !== -1 && closingIndex === source.length - DELIMITER_LENGTH;
  if (!isClosed && !isPending) return false;
  if (isSilent) return true;

  const token = state.push(isClosed ? 'math_block' : 'math_pending', 'math', 0);
  token.map = [startLine, nextLine];
  if (isClosed) {
    token.content = source.slice(DELIMITER_LENGTH, closingIndex).trim();
    token.markup = source;
  }
  state.line = nextLine;
  return true;
}

/** Adds `math_inline` and `math_block` tokens, whose `content` is TeX and `markup` the full source. */
export function applyMathPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('escape', 'math_inline', parseInlineMath);
  markdownIt.block.ruler.before('fence', 'math_block', parseBlockMath, {
    alt: ['paragraph', 'blockquote', 'list'],
  });
}
