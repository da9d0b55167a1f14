import {
  ExternalHyperlink,
  Paragraph,
  TextRun,
  type IParagraphOptions,
  type ParagraphChild,
} from 'docx';

import { isRightToLeft } from '../content/textMetrics';
import { CODE_FONT } from '../documentTheme';
import { parseInlineText, type TextSpan } from '../markdown/parseInlineText';

export function createRuns(span: TextSpan): ParagraphChild[] {
  // A property that is false would override the paragraph's style, so it is left undefined.
  const runs = span.text.split('\n').map(
    (line, lineIndex) =>
      new TextRun({
        text: line,
        break: lineIndex > 0 ? 1 : undefined,
        bold: span.isBold || undefined,
        italics: span.isItalic || undefined,
        strike: span.isStruck || undefined,
        rightToLeft: isRightToLeft(line) || undefined,
        font: span.isCode ? CODE_FONT : undefined,
        style: span.url ? 'Hyperlink' : undefined,
      }),
  );
  return span.url ? [new ExternalHyperlink({ link: span.url, children: runs })] : runs;
}

/** Creates a paragraph from text with inline Markdown. */
export function createParagraph(text: string, options: IParagraphOptions = {}): Paragraph {
  return new Paragraph({
    ...options,
    bidirectional: isRightToLeft(text) || undefined,
    children: parseInlineText(text).flatMap(createRuns),
  });
}
