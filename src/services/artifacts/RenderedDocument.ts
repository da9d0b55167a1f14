import type { Pdf } from '@/adapters/Pdf';
import type { ArtifactPreview } from '@/types/artifact';

export interface RenderOptions {
  /** A BCP 47 tag. Its region selects the paper size. */
  locale: string;
  printHtml: Pdf['printHtml'];
}

export interface RenderedDocument {
  bytes: Uint8Array;
  preview: ArtifactPreview;
}
