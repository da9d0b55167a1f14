import { SatchelError } from '@/types/SatchelError';

import { renderCsv } from './csv/renderCsv';
import type { DocumentSource } from './FileCall';
import type { RenderedDocument, RenderOptions } from './RenderedDocument';

/** Each import evaluates its document library on first use. */
async function renderByKind(
  source: DocumentSource,
  options: RenderOptions,
): Promise<RenderedDocument> {
  switch (source.kind) {
    case 'csv':
      return renderCsv(source.content);
    case 'xlsx':
      return (await import('./xlsx/renderXlsx')).renderXlsx(source.content, options);
    case 'docx':
      return (await import('./docx/renderDocx')).renderDocx(source.content, options);
    case 'pptx':
      return (await import('./pptx/renderPptx')).renderPptx(source.content, options);
    case 'pdf':
      return (await import('./pdf/renderPdf')).renderPdf(source.content, options);
  }
}

/** Renders validated content to a file's bytes. Every failure is a SatchelError. */
export async function renderDocument(
  source: DocumentSource,
  options: RenderOptions,
): Promise<RenderedDocument> {
  try {
    return await renderByKind(source, options);
  } catch (cause) {
    if (cause instanceof SatchelError) throw cause;
    throw new SatchelError('file_render_failed', `Rendering kind ${source.kind} failed`, { cause });
  }
}
