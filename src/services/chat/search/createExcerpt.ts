import { foldText, tokenizeText, type SearchPhrase, type SearchToken } from '@/db/searchTokens';

import type { SearchResult } from '../ConversationService';

type Excerpt = SearchResult['excerpt'];

interface Range {
  start: number;
  end: number;
}

const LEADING_CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 140;
const ELLIPSIS = '…';

/** Heading and quote marks, bold marks, backticks, and the rules of tables. */
const MARKDOWN_MARKS = /^[ \t]*(?:#{1,6} |> |\|[ :|-]+$)|\*\*|`+/gm;

/** Returns the end of the part of `token` that the folded `prefix` matches. */
function findPrefixEnd(text: string, token: SearchToken, prefix: string): number {
  const source = text.slice(token.start, token.end);
  const keepsLength = foldText(source.slice(0, prefix.length)) === prefix;
  return keepsLength && prefix !== token.value ? token.start + prefix.length : token.end;
}

function findMatches(text: string, tokens: SearchToken[], phrases: SearchPhrase[]): Range[] {
  return tokens.flatMap((firstToken, index) =>
    phrases.flatMap((phrase) => {
      const lastOffset = phrase.length - 1;
      const lastToken = tokens[index + lastOffset];
      const prefix = phrase[lastOffset] ?? '';
      if (!lastToken?.value.startsWith(prefix)) return [];
      const isMatch = phrase.every(
        (value, offset) => offset === lastOffset || tokens[index + offset]?.value === value,
      );
      return isMatch
        ? { start: firstToken.start, end: findPrefixEnd(text, lastToken, prefix) }
        : [];
    }),
  );
}

/** Returns a range around `matchStart` that starts and ends at token boundaries. */
function findWindow(tokens: SearchToken[], matchStart: number): Range {
  const start = tokens.find((token) => token.start >= matchStart - LEADING_CONTEXT_LENGTH)?.start;
  const lastToken = tokens.find((token) => token.end >= (start ?? 0) + EXCERPT_LENGTH);
  return { start: start ?? 0, end: lastToken?.end ?? Infinity };
}

function highlightText(source: string, phrases: SearchPhrase[]): Excerpt {
  const text = source.replace(/\s+/g, ' ').trim();
  const tokens = tokenizeText(text);
  const matches = findMatches(text, tokens, phrases);
  const window = findWindow(tokens, matches[0]?.start ?? 0);

  const parts: Excerpt = [];
  let prefix = window.start > 0 ? ELLIPSIS : '';
  let position = window.start;
  for (const { start, end } of matches) {
    if (start >= window.end || end <= position) continue;
    parts.push({ text: prefix + text.slice(position, start), isMatch: false });
    parts.push({ text: text.slice(Math.max(position, start), end), isMatch: true });
    prefix = '';
    position = end;
  }
  const suffix = Math.max(position, window.end) < text.length ? ELLIPSIS : '';
  parts.push({ text: prefix + text.slice(position, window.end) + suffix, isMatch: false });
  return parts.filter((part) => part.text !== '');
}

/** Returns the text around the first match, without Markdown marks unless the query needs them. */
export function createExcerpt(text: string, phrases: SearchPhrase[]): Excerpt {
  const excerpt = highlightText(text.replace(MARKDOWN_MARKS, ''), phrases);
  return excerpt.some((part) => part.isMatch) ? excerpt : highlightText(text, phrases);
}
