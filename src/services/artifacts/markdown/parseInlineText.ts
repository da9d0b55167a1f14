import { removeControlCharacters } from '../content/textSchema';
import { markdownParser } from './markdownParser';

export interface TextSpan {
  /** May contain line breaks. */
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  url?: string;
}

const MARKUP_CHARACTER = /[*_`~[\\]/;

/** Splits text at Markdown's inline marks: bold, italic, strikethrough, code and links. */
export function parseInlineText(text: string): TextSpan[] {
  if (!MARKUP_CHARACTER.test(text)) return [{ text }];

  const spans: TextSpan[] = [];
  const style: Omit<TextSpan, 'text'> = {};
  for (const token of markdownParser.parseInline(text, {})[0]?.children ?? []) {
    const isOpening = token.nesting === 1;
    if (token.tag === 'strong') style.isBold = isOpening;
    else if (token.tag === 'em') style.isItalic = isOpening;
    else if (token.tag === 's') style.isStruck = isOpening;
    else if (token.tag === 'a') style.url = token.attrGet('href') ?? undefined;
    else if (token.tag === 'br') spans.push({ ...style, text: '\n' });
    else if (token.content) {
      // A character reference can decode to a control character.
      const content = removeControlCharacters(token.content);
      spans.push({ ...style, text: content, isCode: token.type === 'code_inline' });
    }
  }
  return spans;
}

export function toPlainText(text: string): string {
  return parseInlineText(text)
    .map((span) => span.text)
    .join('');
}
