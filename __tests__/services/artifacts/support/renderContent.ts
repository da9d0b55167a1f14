import { isMediaCall, type DocumentCall } from '@/services/artifacts/FileCall';
import { parseFileCall, type FileCallResult } from '@/services/artifacts/parseFileCall';
import { renderDocument } from '@/services/artifacts/renderDocument';
import type { RenderedDocument, RenderOptions } from '@/services/artifacts/RenderedDocument';
import type { DocumentKind } from '@/types/artifact';

export function parseContent(kind: string, content: unknown, fileName = 'test'): FileCallResult {
  return parseFileCall(JSON.stringify({ kind, fileName, content }));
}

/** Throws the validation message if `content` is invalid. */
export function createCall<Kind extends DocumentKind>(
  kind: Kind,
  content: unknown,
  fileName?: string,
): Extract<DocumentCall, { kind: Kind }> {
  const result = parseContent(kind, content, fileName);
  if (!result.isValid) throw new Error(result.message);
  if (isMediaCall(result.call)) throw new Error(`kind ${kind} is not a document kind`);
  return result.call as Extract<DocumentCall, { kind: Kind }>;
}

/** By default a PDF's bytes are the HTML page that would be printed. */
export function renderContent(
  kind: DocumentKind,
  content: unknown,
  options: Partial<RenderOptions> = {},
): Promise<RenderedDocument> {
  return renderDocument(createCall(kind, content), {
    locale: 'en-GB',
    printHtml: async (html) => new TextEncoder().encode(html),
    ...options,
  });
}
