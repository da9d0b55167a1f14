import type { StoreApi } from 'zustand/vanilla';

import type {
  Artifact,
  ArtifactKind,
  ArtifactWithContent,
  ListedArtifact,
  MediaKind,
  NewArtifact,
} from '@/types/artifact';
import type { Message } from '@/types/conversation';

import type { DocumentCall } from './FileCall';

export interface ArtifactState {
  /** Increases whenever stored artifacts may have changed. */
  revision: number;
}

export interface MediaInput {
  kind: MediaKind;
  mimeType: string;
  bytes: Uint8Array;
  prompt: string;
  /** Defaults to a name made from `prompt`. The extension always follows the data. */
  fileName?: string;
}

export interface MarkdownExport {
  title: string;
  markdown: string;
  format: 'markdown' | 'pdf';
}

export interface ArtifactService {
  store: StoreApi<ArtifactState>;
  /** Renders and writes a file. The caller commits the returned row with `insertArtifact`. */
  writeDocument(messageId: string, call: DocumentCall): Promise<NewArtifact>;
  /** Writes a file. The caller commits the returned row with `insertArtifact`. */
  writeMedia(messageId: string, media: MediaInput): Promise<NewArtifact>;
  /** Call it after a commit that adds or removes artifacts, or renames their conversation. */
  notifyChanged(): void;
  /** Reports a message whose artifacts this service changed. Returns the function that unsubscribes. */
  subscribe(listener: (messageId: string) => void): () => void;

  /** Renders a reply's Markdown and attaches the file to that reply. */
  saveReply(message: Pick<Message, 'id' | 'text'>, kind: 'pdf' | 'docx'): Promise<void>;
  /** Shares Markdown as a temporary file that is not an artifact. */
  shareMarkdown(markdownExport: MarkdownExport): Promise<void>;

  /** Returns the newest `limit` artifacts of the given kinds. */
  listArtifacts(kinds: readonly ArtifactKind[], limit: number): Promise<ListedArtifact[]>;
  getArtifact(artifactId: string): Promise<(ListedArtifact & ArtifactWithContent) | null>;
  hasFile(artifact: Pick<Artifact, 'localPath'>): Promise<boolean>;
  getFileUri(artifact: Artifact): string;
  /** Throws `file_missing` if the file is gone. */
  shareArtifact(artifact: Artifact): Promise<void>;
  /** Opens the file in the system viewer. Throws `file_missing` if the file is gone. */
  openExternally(artifact: Artifact): Promise<void>;
  /** Renders a document's file again from its stored content. */
  restoreFile(artifactId: string): Promise<void>;
  deleteArtifact(artifact: Artifact): Promise<void>;
}
