import { normalizeTokens, Prism, type Token } from 'prism-react-renderer';

import type { ColorRole } from '@/theme/colors';

export interface CodeSegment {
  text: string;
  /** Undefined for the default text colour. */
  tone?: ColorRole;
}

const TOKEN_TONES: Partial<Record<string, ColorRole>> = {
  comment: 'secondary',
  keyword: 'violet',
  atrule: 'violet',
  function: 'accent',
  'class-name': 'accent',
  builtin: 'accent',
  property: 'accent',
  key: 'accent',
  tag: 'accent',
  selector: 'accent',
  string: 'success',
  char: 'success',
  regex: 'success',
  'attr-value': 'success',
  number: 'warning',
  boolean: 'warning',
  'attr-name': 'warning',
};

/** Joins neighbours of one colour, because each coloured segment is a native text node. */
function toSegments(tokens: Token[]): CodeSegment[] {
  const segments: CodeSegment[] = [];
  for (const { content, types } of tokens.filter((token) => !token.empty)) {
    // `types` lists the outermost type first, and the innermost coloured one wins.
    const tone = types
      .map((type) => TOKEN_TONES[type])
      .filter(Boolean)
      .pop();
    const lastSegment = segments[segments.length - 1];
    if (lastSegment && lastSegment.tone === tone) lastSegment.text += content;
    else segments.push({ text: content, tone });
  }
  return segments;
}

/** Returns the coloured segments of each line of `code`. */
export function highlightCode(code: string, grammarName: string): CodeSegment[][] {
  const grammar = Prism.languages[grammarName];
  // `Prism.languages` also holds helper functions, such as `extend`.
  const tokens = typeof grammar === 'object' ? Prism.tokenize(code, grammar) : [code];
  return normalizeTokens(tokens).map(toSegments);
}
