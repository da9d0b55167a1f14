import type { ArtifactKind, DocumentKind } from '@/types/artifact';

import { formatCsv, parseRfc4180 } from './csv/csvText';
import { documentSchema } from './docx/documentSchema';
import type { DocumentSource } from './FileCall';
import { deckSchema } from './pptx/deckSchema';
import { workbookSchema } from './xlsx/workbookSchema';

export function hasJsonContent(kind: ArtifactKind): boolean {
  return kind === 'xlsx' || kind === 'docx' || kind === 'pptx';
}

/** Returns the text for `Artifact.content`, in the form that the model is asked to write. */
export function formatStoredContent(source: DocumentSource): string {
  if (source.kind === 'csv') return formatCsv(source.content);
  return source.kind === 'pdf' ? source.content : JSON.stringify(source.content);
}

/** Reverses `formatStoredContent`. It validates, because an imported archive supplies `text` too. */
export function parseStoredContent(kind: DocumentKind, text: string): DocumentSource {
  switch (kind) {
    case 'csv':
      return { kind, content: parseRfc4180(text) };
    case 'xlsx':
      return { kind, content: workbookSchema.parse(text) };
    case 'docx':
      return { kind, content: documentSchema.parse(text) };
    case 'pptx':
      return { kind, content: deckSchema.parse(text) };
    case 'pdf':
      return { kind, content: text };
  }
}
