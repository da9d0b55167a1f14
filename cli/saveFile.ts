import type { MediaInput } from '@/services/artifacts/ArtifactService';
import type { DocumentCall } from '@/services/artifacts/FileCall';
import { resolveMediaFile } from '@/services/artifacts/resolveMediaFile';
import { renderDocument } from '@/services/artifacts/renderDocument';
import { formatStoredContent } from '@/services/artifacts/storedContent';
import type { ArtifactWithContent } from '@/types/artifact';

import { writeNewFile } from './outputFiles';
import { printHtml } from './printHtml';

/** `fileName` and `content` are what the model wrote, for later prompts. `path` is absolute. */
export interface SavedFile extends Pick<ArtifactWithContent, 'kind' | 'fileName' | 'content'> {
  path: string;
}

export async function saveDocument(directory: string, call: DocumentCall): Promise<SavedFile> {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const { bytes } = await renderDocument(call, { locale, printHtml });
  const path = await writeNewFile(directory, call.fileName, bytes);
  return { kind: call.kind, fileName: call.fileName, content: formatStoredContent(call), path };
}

export async function saveMedia(directory: string, media: MediaInput): Promise<SavedFile> {
  const { fileName } = resolveMediaFile(media);
  const path = await writeNewFile(directory, fileName, media.bytes);
  return { kind: media.kind, fileName, content: media.prompt, path };
}
