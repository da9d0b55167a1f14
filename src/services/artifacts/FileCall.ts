import { isMediaKind, type MediaKind } from '@/types/artifact';

import type { DocumentContent } from './docx/documentSchema';
import type { DeckContent } from './pptx/deckSchema';
import type { WorkbookContent } from './xlsx/workbookSchema';

export type DocumentSource =
  | { kind: 'csv'; content: string[][] }
  | { kind: 'xlsx'; content: WorkbookContent }
  | { kind: 'docx'; content: DocumentContent }
  | { kind: 'pptx'; content: DeckContent }
  | { kind: 'pdf'; content: string };

export type DocumentCall = DocumentSource & { fileName: string };

export interface MediaCall {
  kind: MediaKind;
  fileName: string;
  /** The prompt for a media model. */
  content: string;
}

/** A validated `create_file` call, with a sanitised `fileName`. */
export type FileCall = DocumentCall | MediaCall;

export function isMediaCall(call: FileCall): call is MediaCall {
  return isMediaKind(call.kind);
}
