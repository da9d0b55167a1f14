import type { ArtifactKind } from '@/types/artifact';

export interface FileType {
  kind: ArtifactKind;
  extension: string;
  mimeType: string;
}

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** The type of each document kind, and the type assumed for media until its data arrives. */
export const DEFAULT_FILE_TYPES: Record<ArtifactKind, FileType> = {
  csv: { kind: 'csv', extension: 'csv', mimeType: 'text/csv' },
  pdf: { kind: 'pdf', extension: 'pdf', mimeType: 'application/pdf' },
  xlsx: { kind: 'xlsx', extension: 'xlsx', mimeType: `${OFFICE_PREFIX}.spreadsheetml.sheet` },
  docx: { kind: 'docx', extension: 'docx', mimeType: `${OFFICE_PREFIX}.wordprocessingml.document` },
  pptx: {
    kind: 'pptx',
    extension: 'pptx',
    mimeType: `${OFFICE_PREFIX}.presentationml.presentation`,
  },
  image: { kind: 'image', extension: 'png', mimeType: 'image/png' },
  audio: { kind: 'audio', extension: 'mp3', mimeType: 'audio/mpeg' },
  video: { kind: 'video', extension: 'mp4', mimeType: 'video/mp4' },
};

export const FILE_TYPES: FileType[] = [
  ...Object.values(DEFAULT_FILE_TYPES),
  { kind: 'image', extension: 'jpg', mimeType: 'image/jpeg' },
  { kind: 'image', extension: 'webp', mimeType: 'image/webp' },
  { kind: 'image', extension: 'gif', mimeType: 'image/gif' },
  { kind: 'image', extension: 'svg', mimeType: 'image/svg+xml' },
  { kind: 'audio', extension: 'mp3', mimeType: 'audio/mp3' },
  { kind: 'audio', extension: 'wav', mimeType: 'audio/wav' },
  { kind: 'audio', extension: 'wav', mimeType: 'audio/x-wav' },
  { kind: 'audio', extension: 'm4a', mimeType: 'audio/mp4' },
  { kind: 'audio', extension: 'aac', mimeType: 'audio/aac' },
  { kind: 'audio', extension: 'flac', mimeType: 'audio/flac' },
  { kind: 'audio', extension: 'ogg', mimeType: 'audio/ogg' },
  { kind: 'video', extension: 'mov', mimeType: 'video/quicktime' },
  { kind: 'video', extension: 'webm', mimeType: 'video/webm' },
];

/** Ignores case and parameters such as `; charset=utf-8`. */
export function findFileType(mimeType: string): FileType | undefined {
  const essence = mimeType.replace(/;.*/, '').trim().toLowerCase();
  return FILE_TYPES.find((fileType) => fileType.mimeType === essence);
}
