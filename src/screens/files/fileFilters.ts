import { ARTIFACT_KINDS, type ArtifactKind } from '@/types/artifact';

export const FILTER_KINDS = {
  all: ARTIFACT_KINDS,
  documents: ['pdf', 'docx'],
  sheets: ['xlsx', 'csv'],
  slides: ['pptx'],
  images: ['image'],
  audio: ['audio'],
  video: ['video'],
} satisfies Record<string, readonly ArtifactKind[]>;

export type FileFilter = keyof typeof FILTER_KINDS;

export const FILE_FILTERS = Object.keys(FILTER_KINDS) as FileFilter[];
