import { createStore } from 'zustand/vanilla';

import type { SharedFile } from '@/adapters/Sharing';
import {
  deleteArtifactRow,
  insertArtifact,
  selectArtifact,
  selectNewestArtifacts,
  updateArtifactSize,
} from '@/db/artifactRepository';
import type { ServiceContext } from '@/services/ServiceContext';
import { SatchelError } from '@/types/SatchelError';
import { isMediaKind, type Artifact } from '@/types/artifact';

import type { ArtifactService, ArtifactState } from './ArtifactService';
import { createArtifactWriter } from './createArtifactWriter';
import { sanitizeFileName } from './fileNames';
import { DEFAULT_FILE_TYPES } from './fileTypes';
import { createMarkdownCall } from './markdown/createMarkdownCall';
import { parseStoredContent } from './storedContent';

const MARKDOWN_FILE_TYPE = { extension: 'md', mimeType: 'text/markdown' };

export function createArtifactService(
  context: Pick<ServiceContext, 'adapters' | 'database' | 'i18n'>,
): ArtifactService {
  const { database } = context;
  const { device, files, sharing } = context.adapters;
  const writer = createArtifactWriter(context);
  const store = createStore<ArtifactState>(() => ({ revision: 0 }));
  const listeners = new Set<(messageId: string) => void>();

  function notifyChanged(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function notifyMessageChanged(messageId: string): void {
    notifyChanged();
    for (const listener of listeners) listener(messageId);
  }

  async function hasFile(artifact: Pick<Artifact, 'localPath'>): Promise<boolean> {
    return (await files.getSize(artifact.localPath)) !== null;
  }

  async function getSharedFile(artifact: Artifact): Promise<SharedFile> {
    const { localPath, fileName, mimeType } = artifact;
    if (!(await hasFile(artifact))) {
      notifyChanged();
      throw new SatchelError('file_missing', `localPath ${localPath} does not exist`);
    }
    return { uri: files.getUri(localPath), fileName, mimeType };
  }

  return {
    store,
    notifyChanged,
    hasFile,
    writeDocument: writer.writeDocument,
    writeMedia: writer.writeMedia,
    getFileUri: (artifact) => files.getUri(artifact.localPath),
    getArtifact: (artifactId) => database.read((session) => selectArtifact(session, artifactId)),
    listArtifacts: (kinds, limit) =>
      database.read((session) => selectNewestArtifacts(session, kinds, limit)),
    shareArtifact: async (artifact) => sharing.shareFile(await getSharedFile(artifact)),
    openExternally: async (artifact) => sharing.viewFile(await getSharedFile(artifact)),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async saveReply(message, kind) {
      const artifact = await writer.writeDocument(
        message.id,
        createMarkdownCall(message.text, kind),
      );
      try {
        await database.transaction((session) => insertArtifact(session, artifact));
      } catch (error) {
        await files.deletePath(artifact.localPath);
        throw error;
      }
      notifyMessageChanged(message.id);
    },

    async shareMarkdown({ title, markdown, format }) {
      const { extension, mimeType } =
        format === 'pdf' ? DEFAULT_FILE_TYPES.pdf : MARKDOWN_FILE_TYPE;
      const bytes =
        format === 'pdf'
          ? (await writer.renderSource(createMarkdownCall(markdown, 'pdf'))).bytes
          : new TextEncoder().encode(markdown);
      // The receiving app may read the file later, so it stays until the next launch empties tmp/.
      const path = `tmp/${device.createUuid()}.${extension}`;
      await writer.writeFileAtomically(path, bytes);
      const fileName = sanitizeFileName(title, extension);
      await sharing.shareFile({ uri: files.getUri(path), fileName, mimeType });
    },

    async restoreFile(artifactId) {
      const artifact = await database.read((session) => selectArtifact(session, artifactId));
      if (!artifact || isMediaKind(artifact.kind)) {
        throw new SatchelError('file_missing', `artifactId ${artifactId} is not a stored document`);
      }
      const { bytes } = await writer.renderSource(
        parseStoredContent(artifact.kind, artifact.content),
      );
      await writer.writeFileAtomically(artifact.localPath, bytes);
      await database.transaction((session) =>
        updateArtifactSize(session, artifactId, bytes.length),
      );
      notifyMessageChanged(artifact.messageId);
    },

    async deleteArtifact(artifact) {
      // The row is deleted first: after a kill, the next launch deletes the orphan file.
      await database.transaction((session) => deleteArtifactRow(session, artifact.id));
      notifyMessageChanged(artifact.messageId);
      await files.deletePath(artifact.localPath);
    },
  };
}
