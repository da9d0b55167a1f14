import type { ServiceContext } from '@/services/ServiceContext';
import type { NewArtifact } from '@/types/artifact';

import type { ArtifactService } from './ArtifactService';
import type { DocumentSource } from './FileCall';
import { getArtifactPath } from './fileNames';
import { DEFAULT_FILE_TYPES } from './fileTypes';
import { renderDocument } from './renderDocument';
import type { RenderedDocument } from './RenderedDocument';
import { resolveMediaFile } from './resolveMediaFile';
import { formatStoredContent } from './storedContent';

export interface ArtifactWriter extends Pick<ArtifactService, 'writeDocument' | 'writeMedia'> {
  renderSource(source: DocumentSource): Promise<RenderedDocument>;
  /** Leaves either the whole file at `path` or nothing. */
  writeFileAtomically(path: string, bytes: Uint8Array): Promise<void>;
}

type ArtifactFields = Omit<NewArtifact, 'id' | 'localPath' | 'bytes' | 'createdAt'>;

/** The part of the artifact service that turns content into files. It never uses the database. */
export function createArtifactWriter({
  adapters,
  i18n,
}: Pick<ServiceContext, 'adapters' | 'i18n'>): ArtifactWriter {
  const { device, files, pdf } = adapters;

  function renderSource(source: DocumentSource): Promise<RenderedDocument> {
    // The app's language may differ from the device's; the paper size follows the device's region.
    const [language = 'en'] = i18n.language.split('-');
    const region = /-[A-Z]{2}(?=-|$)/.exec(device.getLocale())?.[0] ?? '';
    return renderDocument(source, {
      locale: language + region,
      printHtml: (html, pageSize) => pdf.printHtml(html, pageSize),
    });
  }

  async function writeFileAtomically(path: string, bytes: Uint8Array): Promise<void> {
    const temporaryPath = `tmp/${device.createUuid()}`;
    try {
      await files.writeBytes(temporaryPath, bytes);
      await files.movePath(temporaryPath, path);
    } catch (error) {
      await files.deletePath(temporaryPath);
      throw error;
    }
  }

  async function writeArtifact(fields: ArtifactFields, bytes: Uint8Array): Promise<NewArtifact> {
    const id = device.createUuid();
    const localPath = getArtifactPath(id, fields.mimeType);
    await writeFileAtomically(localPath, bytes);
    return { ...fields, id, localPath, bytes: bytes.length, createdAt: Date.now() };
  }

  return {
    renderSource,
    writeFileAtomically,

    async writeDocument(messageId, call) {
      const { bytes, preview } = await renderSource(call);
      const { kind, fileName } = call;
      const { mimeType } = DEFAULT_FILE_TYPES[kind];
      const content = formatStoredContent(call);
      return writeArtifact({ messageId, kind, fileName, mimeType, preview, content }, bytes);
    },

    async writeMedia(messageId, media) {
      const { kind, bytes, prompt } = media;
      const fields = {
        messageId,
        kind,
        ...resolveMediaFile(media),
        preview: null,
        content: prompt,
      };
      return writeArtifact(fields, bytes);
    },
  };
}
