import { createAttachmentService } from '@/services/attachments/createAttachmentService';

import { createTestAdapters } from '../../support/createTestAdapters';

/** Attaches a document and returns the text that the model receives. */
export async function attachFile(
  fileName: string,
  content: Uint8Array | string,
  adapters = createTestAdapters(),
): Promise<string | undefined> {
  adapters.pickers.queueFile(fileName, content);
  return (await createAttachmentService({ adapters }).pickDocument())?.text;
}
