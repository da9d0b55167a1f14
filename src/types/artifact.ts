import { z } from 'zod';

export const DOCUMENT_KINDS = ['pdf', 'xlsx', 'csv', 'docx', 'pptx'] as const;
export const MEDIA_KINDS = ['image', 'audio', 'video'] as const;
export const ARTIFACT_KINDS = [...DOCUMENT_KINDS, ...MEDIA_KINDS] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type ArtifactKind = DocumentKind | MediaKind;

export const artifactPreviewSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('table'),
    /** The header and the first rows, as displayed. */
    rows: z.array(z.array(z.string())),
    numericColumns: z.array(z.boolean()),
    /** The row count of the whole sheet, including the header. */
    rowCount: z.number(),
  }),
  z.object({ type: z.literal('text'), title: z.string(), excerpt: z.string() }),
  z.object({ type: z.literal('slides'), title: z.string(), slideCount: z.number() }),
]);

/** What a card shows inline. It is stored with the row, so a transcript never loads `content`. */
export type ArtifactPreview = z.infer<typeof artifactPreviewSchema>;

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
  /** Null for media. */
  preview: ArtifactPreview | null;
  createdAt: number;
}

/** An artifact with the source that it was rendered from: text, JSON, or a media prompt. */
export interface ArtifactWithContent extends Artifact {
  content: string;
}

/** An artifact whose file is written and whose row is not. The insert assigns `version`. */
export type NewArtifact = Omit<ArtifactWithContent, 'version'>;

/** An artifact with the conversation that it belongs to. */
export interface ListedArtifact extends Artifact {
  conversationId: string;
  conversationTitle: string;
}

export function isMediaKind(kind: ArtifactKind): kind is MediaKind {
  return MEDIA_KINDS.some((mediaKind) => mediaKind === kind);
}
