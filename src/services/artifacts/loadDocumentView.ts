import { SatchelError } from '@/types/SatchelError';
import type { DocumentKind } from '@/types/artifact';

import { createTextTable, type TableData } from './content/TableData';
import type { DocumentSource } from './FileCall';
import { formatBlocks } from './markdown/formatBlocks';
import { createOutline } from './pptx/createOutline';
import { layoutDeck } from './pptx/layoutDeck';
import type { DeckLayout } from './pptx/SlideLayout';
import { parseStoredContent } from './storedContent';

/** `sections` and `outline` are Markdown. */
export type DocumentView =
  | { type: 'tables'; tables: TableData[] }
  | { type: 'text'; sections: string[] }
  | { type: 'slides'; deck: DeckLayout; outline: string[] }
  | { type: 'external' };

async function createView(source: DocumentSource, locale: string): Promise<DocumentView> {
  switch (source.kind) {
    case 'csv':
      return { type: 'tables', tables: [createTextTable(source.content)] };
    case 'xlsx': {
      const { computeSheets } = await import('./xlsx/computeSheets');
      const { createSheetTable } = await import('./xlsx/createSheetTable');
      const sheets = await computeSheets(source.content);
      return { type: 'tables', tables: sheets.map((sheet) => createSheetTable(sheet, locale)) };
    }
    case 'docx':
      return { type: 'text', sections: formatBlocks(source.content.title, source.content.blocks) };
    case 'pptx': {
      const outline = formatBlocks(source.content.title, createOutline(source.content, locale));
      return { type: 'slides', deck: layoutDeck(source.content), outline };
    }
    case 'pdf':
      return { type: 'external' };
  }
}

/** Prepares what the viewer shows from an artifact's stored content. Throws `file_unreadable`. */
export async function loadDocumentView(
  kind: DocumentKind,
  content: string,
  locale: string,
): Promise<DocumentView> {
  try {
    return await createView(parseStoredContent(kind, content), locale);
  } catch (cause) {
    throw new SatchelError('file_unreadable', `Stored content of kind ${kind} is invalid`, {
      cause,
    });
  }
}
