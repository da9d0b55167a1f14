import path from 'node:path';

import type { Pdf } from '@/adapters/Pdf';

import type { PdfWorkerApi } from './pdfWorker';
import { resolveInside } from './resolveInside';
import { createWorkerProcess } from './workerProcess';

export interface NodePdf extends Pdf {
  dispose(): void;
}

/** Prints with Chromium and extracts text with PDF.js, in a child process outside Jest's sandbox. */
export function createNodePdf(dataDirectory: string): NodePdf {
  const worker = createWorkerProcess<PdfWorkerApi>(path.join(__dirname, 'pdfWorker.ts'));
  return {
    printHtml: async (html, pageSize) =>
      new Uint8Array(await worker.getApi().printHtml(html, pageSize)),
    extractText: async (filePath) =>
      await worker.getApi().extractText(resolveInside(dataDirectory, filePath)),
    dispose: worker.dispose,
  };
}
