import { toBase64 } from '@exodus/bytes/base64.js';

import type { Adapters } from '@/adapters/Adapters';
import { SatchelError } from '@/types/SatchelError';
import { ATTACHMENT_DIRECTORY } from '@/types/attachment';

import type { AttachmentService } from './AttachmentService';
import { MAX_IMAGE_DIMENSION_PIXELS } from './limits';
import { readDocumentAttachment } from './readDocumentAttachment';

export function createAttachmentService(context: {
  adapters: Pick<Adapters, 'device' | 'files' | 'pdf' | 'pickers'>;
}): AttachmentService {
  const { device, files, pickers } = context.adapters;
  return {
    async pickImage() {
      const image = await pickers.pickImage(MAX_IMAGE_DIMENSION_PIXELS).catch((cause: unknown) => {
        throw new SatchelError('attachment_image_unreadable', 'Cannot decode the image', { cause });
      });
      if (!image) return null;
      const id = device.createUuid();
      const localPath = `${ATTACHMENT_DIRECTORY}/${id}.jpg`;
      await files.importFile(image.uri, localPath);
      const fileName = image.fileName.replace(/(\.\w+)?$/, '.jpg');
      return { kind: 'image', id, fileName, mimeType: 'image/jpeg', localPath, bytes: image.bytes };
    },
    async pickDocument(onReadStart) {
      const file = await pickers.pickFile();
      if (!file) return null;
      onReadStart?.(file.fileName);
      return readDocumentAttachment(file, context.adapters);
    },
    async discardAttachment(attachment) {
      if (attachment.kind === 'image') await files.deletePath(attachment.localPath);
    },
    async readPromptImage({ fileName, localPath, mimeType }) {
      if ((await files.getSize(localPath)) === null) {
        const params = { fileName };
        throw new SatchelError('attachment_image_missing', `${localPath} does not exist`, {
          params,
        });
      }
      return { mimeType, base64: toBase64(await files.readBytes(localPath)) };
    },
  };
}
