import { SatchelError } from '@/types/SatchelError';

import type { MediaInput } from './ArtifactService';
import { createFileName, sanitizeFileName } from './fileNames';
import { findFileType } from './fileTypes';
import { assertMediaSize } from './limits';

/** Checks the size and type of media, and returns the name and type to save it under. */
export function resolveMediaFile(media: MediaInput): { fileName: string; mimeType: string } {
  const { kind, bytes } = media;
  assertMediaSize(bytes.length);
  const fileType = findFileType(media.mimeType);
  if (fileType?.kind !== kind || bytes.length === 0) {
    const message = `${bytes.length} bytes of mimeType ${media.mimeType} are not a supported ${kind}`;
    throw new SatchelError('file_media_unsupported', message);
  }
  const { extension, mimeType } = fileType;
  const fileName = media.fileName
    ? sanitizeFileName(media.fileName, extension)
    : createFileName(media.prompt, extension);
  return { fileName, mimeType };
}
