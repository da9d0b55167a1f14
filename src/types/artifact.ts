export const DOCUMENT_KINDS = ['pdf', 'xlsx', 'csv', 'docx', 'pptx'] as const;
export const MEDIA_KINDS = ['image', 'audio', 'video'] as const;
export const ARTIFACT_KINDS = [...DOCUMENT_KINDS, ...MEDIA_KINDS] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type ArtifactKind = DocumentKind | MediaKind;

export interface Artifact {
  id: string;
  messageId: string;
  kind: ArtifactKind;
  fileName: string;
  mimeType: string;
  /** Relative to the app's data directory. */
  localPath: string;
  bytes: number;
  /** 1 for the first file of this name in its conversation. */
  version: number;
  createdAt: number;
}

/** An artifact with the source that it was rendered from: text, JSON, or a media prompt. */
export interface ArtifactWithContent extends Artifact {
  content: string;
}
