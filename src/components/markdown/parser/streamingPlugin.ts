import type MarkdownIt from 'markdown-it';
import type StateCore from 'markdown-it/lib/rules_core/state_core.mjs';
import type Token from 'markdown-it/lib/token.mjs';
import remend, { type RemendOptions } from 'remend';

import type { ParseEnvironment } from './MarkdownNode';
import { INLINE_MATH_PATTERN } from './mathPlugin';

/** A last line that holds only the start of a list item, heading, rule, fence, task or formula. */
const PENDING_LINE_PATTERN = /^(?:[\s\d.)>#*+=_~`|:$\\-]*(?:\[[ xX]?\]? ?)?|\s*(?:```|~~~).*)$/;
/** A header row reads as a paragraph until the delimiter row below it is complete. */
const PENDING_TABLE_PATTERN = /(^|\n\n|(?:^|\n)[ \t]*[^|\s].*\n)[ \t]*\|.*\n?$/;
/** Skips code spans, escaped dollars and complete formulas, and captures an unclosed formula. */
const PENDING_MATH_PATTERN = new RegExp(
  [
    /(\$\$[^$]*\$?$|\\[([](?![^]*\\[)\]])[^]*$|\$(?:\\[^$\n]*|[^\s\d$][^$\n]{0,40})?$)/.source,
    /`[^`]*`?|\\\$/.source,
    INLINE_MATH_PATTERN.source,
  ].join('|'),
  'g',
);
const TRAILING_MARKS_PATTERN = /[\s*_~`\\]+$/;
const INLINE_MARK_PATTERN = /[*_~`[]/;
const REMEND_OPTIONS: RemendOptions = {
  linkMode: 'text-only',
  comparisonOperators: false,
  htmlTags: false,
  katex: false,
  setextHeadings: false,
  singleTilde: false,
};

function isStreaming(state: StateCore): boolean {
  return (state.env as ParseEnvironment).isStreaming;
}

function withholdPendingLines(state: StateCore): void {
  if (!isStreaming(state)) return;
  const lastLineStart = state.src.lastIndexOf('\n') + 1;
  if (PENDING_LINE_PATTERN.test(state.src.slice(lastLineStart))) {
    state.src = state.src.slice(0, lastLineStart);
  }
  state.src = state.src.replace(PENDING_TABLE_PATTERN, '$1');
}

/** Returns the inline token that is being written, or undefined if the source ends in another block. */
function findOpenInlineToken(state: StateCore): Token | undefined {
  if (!isStreaming(state)) return undefined;
  const leafTokens = state.tokens.filter(
    (token) => token.nesting === 0 && (token.type !== 'inline' || token.content !== ''),
  );
  const lastToken = leafTokens[leafTokens.length - 1];
  return lastToken?.type === 'inline' ? lastToken : undefined;
}

function closeOpenMarks(state: StateCore): void {
  const token = findOpenInlineToken(state);
  if (!token) return;
  const stableContent = token.content
    .replace(PENDING_MATH_PATTERN, (match, pendingMath?: string) => (pendingMath ? '' : match))
    .replace(TRAILING_MARKS_PATTERN, '');
  const hasMarks = INLINE_MARK_PATTERN.test(stableContent);
  token.content = hasMarks ? remend(stableContent, REMEND_OPTIONS) : stableContent;
  token.meta = { hasCursor: true };
}

export function hasCursor(token: Token): boolean {
  return token.meta?.hasCursor === true;
}

function appendCursor(state: StateCore): void {
  const token = state.tokens.find(hasCursor);
  token?.children?.push(new state.Token('cursor', '', 0));
}

/**
 * Makes a prefix of a reply parse as the complete reply will: syntax whose meaning depends on the
 * next characters is withheld, open emphasis and code spans are closed, and a `cursor` token follows.
 */
export function applyStreamingPlugin(markdownIt: MarkdownIt): void {
  markdownIt.core.ruler.before('block', 'withhold_pending_lines', withholdPendingLines);
  markdownIt.core.ruler.before('inline', 'close_open_marks', closeOpenMarks);
  markdownIt.core.ruler.push('append_cursor', appendCursor);
}
