import type { Adapters } from '@/adapters/Adapters';
import { getArtifactPath, sanitizeFileName } from '@/services/artifacts/fileNames';
import { findFileType } from '@/services/artifacts/fileTypes';
import type { NewArtifact } from '@/types/artifact';
import { ATTACHMENT_DIRECTORY, type Attachment, type ImageAttachment } from '@/types/attachment';

import type { ArchivedArtifact, ArchivedAttachment } from './archiveFormat';
import type { Archive } from './openArchive';

export interface FileImporter {
  importArtifact(artifact: ArchivedArtifact, messageId: string): Promise<NewArtifact>;
  importAttachment(attachment: ArchivedAttachment, conversationId: string): Promise<Attachment>;
  deleteImportedFiles(): Promise<void>;
}

/** Every file gets a new id, so nothing in an archive chooses a path or replaces a stored file. */
export function createFileImporter({ device, files }: Adapters, archive: Archive): FileImporter {
  const importedPaths: string[] = [];
  // Versions of a message share an image. Conversations never do, because deletion removes it.
  const imagesByKey = new Map<string, ImageAttachment>();

  function extractFile(fileId: string, localPath: string): Promise<number> {
    importedPaths.push(localPath);
    return archive.extractFile(fileId, localPath);
  }

  return {
    async importArtifact({ hasFile, ...artifact }, messageId) {
      const id = device.createUuid();
      const localPath = getArtifactPath(id, artifact.mimeType);
      const extension = findFileType(artifact.mimeType)?.extension ?? 'bin';
      const fileName = sanitizeFileName(artifact.fileName, extension);
      const bytes = hasFile ? await extractFile(artifact.id, localPath) : artifact.bytes;
      return { ...artifact, id, messageId, localPath, fileName, bytes };
    },
    async importAttachment(attachment, conversationId) {
      if (attachment.kind === 'document') return attachment;
      const key = `${conversationId}/${attachment.id}`;
      const importedImage = imagesByKey.get(key);
      if (importedImage) return importedImage;

      const id = device.createUuid();
      const localPath = `${ATTACHMENT_DIRECTORY}/${id}.jpg`;
      const image = {
        ...attachment,
        id,
        localPath,
        bytes: await extractFile(attachment.id, localPath),
      };
      imagesByKey.set(key, image);
      return image;
    },
    async deleteImportedFiles() {
      for (const path of importedPaths) await files.deletePath(path);
    },
  };
}
