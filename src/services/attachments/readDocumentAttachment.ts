import type { Adapters } from '@/adapters/Adapters';
import type { PickedFile } from '@/adapters/Pickers';
import { SatchelError } from '@/types/SatchelError';
import type { DocumentAttachment } from '@/types/attachment';

import { getDocumentReader } from './documentReaders';
import { MAX_DOCUMENT_BYTES } from './limits';

function checkSize(fileName: string, fileBytes: number): void {
  if (fileBytes <= MAX_DOCUMENT_BYTES) return;
  const message = `fileBytes ${fileBytes} exceeds MAX_DOCUMENT_BYTES ${MAX_DOCUMENT_BYTES}`;
  const params = { fileName, maxBytes: MAX_DOCUMENT_BYTES };
  throw new SatchelError('attachment_too_large', message, { params });
}

/** Extracts the text of a picked file through a temporary copy. Every failure is a SatchelError. */
export async function readDocumentAttachment(
  { uri, fileName, bytes: reportedBytes }: PickedFile,
  adapters: Pick<Adapters, 'device' | 'files' | 'pdf'>,
): Promise<DocumentAttachment> {
  const readText = getDocumentReader(fileName);
  checkSize(fileName, reportedBytes);

  const id = adapters.device.createUuid();
  const path = `tmp/${id}`;
  const params = { fileName };
  try {
    await adapters.files.importFile(uri, path);
    // A cloud provider's picker can report a size of 0.
    const bytes = (await adapters.files.getSize(path)) ?? 0;
    checkSize(fileName, bytes);
    const text = bytes > 0 ? (await readText({ path, fileName }, adapters)).trimEnd() : '';
    if (!text) throw new SatchelError('attachment_empty', `${fileName} has no text`, { params });
    return { kind: 'document', id, fileName, bytes, text };
  } catch (cause) {
    if (cause instanceof SatchelError) throw cause;
    throw new SatchelError('attachment_unreadable', `Cannot read ${fileName}`, { params, cause });
  } finally {
    await adapters.files.deletePath(path);
  }
}
