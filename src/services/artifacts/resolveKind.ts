import { ARTIFACT_KINDS, type ArtifactKind } from '@/types/artifact';

import { FILE_TYPES } from './fileTypes';

const KINDS_BY_ALIAS = new Map<string, ArtifactKind>([
  ...ARTIFACT_KINDS.map((kind) => [kind, kind] as const),
  ...FILE_TYPES.map(({ extension, kind }) => [extension, kind] as const),
  ...FILE_TYPES.map(({ mimeType, kind }) => [mimeType, kind] as const),
  ['excel', 'xlsx'],
  ['spreadsheet', 'xlsx'],
  ['xls', 'xlsx'],
  ['doc', 'docx'],
  ['word', 'docx'],
  ['powerpoint', 'pptx'],
  ['ppt', 'pptx'],
  ['presentation', 'pptx'],
  ['slides', 'pptx'],
  ['jpeg', 'image'],
  ['picture', 'image'],
]);

/** Resolves a call's `kind` or a synonym of it, and otherwise the extension of `fileName`. */
export function resolveKind(kind: string, fileName: string): ArtifactKind | null {
  const alias = kind.trim().toLowerCase().replace(/^\./, '');
  const extension = /\.(\w+)$/.exec(fileName.trim().toLowerCase())?.[1] ?? '';
  return KINDS_BY_ALIAS.get(alias) ?? KINDS_BY_ALIAS.get(extension) ?? null;
}
