import { SatchelError } from '@/types/SatchelError';

import { removeControlCharacters } from '../content/textSchema';
import { documentSchema } from '../docx/documentSchema';
import type { DocumentCall } from '../FileCall';
import { createFileName } from '../fileNames';
import { assertContentSize } from '../limits';
import { markdownParser } from './markdownParser';
import { parseMarkdownDocument } from './parseMarkdownBlocks';

/** Converts Markdown to a PDF or Word call, named after its first words. */
export function createMarkdownCall(markdown: string, kind: 'pdf' | 'docx'): DocumentCall {
  assertContentSize(markdown);
  const text = removeControlCharacters(markdown).trim();
  const document = parseMarkdownDocument(text);
  if (document.blocks.length === 0)
    throw new SatchelError('file_reply_empty', 'markdown has no text');

  const [firstLine = ''] = text.split('\n', 1);
  const fileName = createFileName(firstLine.replace(/[#*_`>|~[\]]/g, ''), kind);
  if (kind === 'pdf') return { kind, fileName, content: markdownParser.render(text) };

  const parsed = documentSchema.safeParse(document);
  if (!parsed.success) {
    throw new SatchelError('file_render_failed', 'markdown does not fit documentSchema', {
      cause: parsed.error,
    });
  }
  return { kind, fileName, content: parsed.data };
}
