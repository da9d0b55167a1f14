import type { FileProgress } from '@/services/chat/ChatService';
import type { ArtifactKind } from '@/types/artifact';

import { sanitizeFileName } from './fileNames';
import { DEFAULT_FILE_TYPES } from './fileTypes';
import { resolveKind } from './resolveKind';

/** What starts a row, block or slide. The backslashes match content sent as a JSON string. */
const ITEM_PATTERNS: Partial<Record<ArtifactKind, RegExp>> = {
  csv: /\\n/g,
  xlsx: /\[\s*\[|\]\s*,\s*\[/g,
  docx: /"type\\?"\s*:/g,
  pptx: /\{\s*\\?"title\\?"\s*:/g,
  pdf: /<(?:h[1-6]|p|ul|ol|table)[\s>]/gi,
};

function findStringField(partialArguments: string, name: string): string | null {
  return new RegExp(`"${name}"\\s*:\\s*"([^"\\\\]*)"`).exec(partialArguments)?.[1] ?? null;
}

function countItems(kind: ArtifactKind, partialArguments: string): number {
  const pattern = ITEM_PATTERNS[kind];
  if (!pattern) return 0;
  // The deck's own title precedes "slides" and is not a slide.
  const startIndex = kind === 'pptx' ? partialArguments.indexOf('"slides') : 0;
  if (startIndex === -1) return 0;
  return partialArguments.slice(startIndex).match(pattern)?.length ?? 0;
}

/** Estimates the progress of a call from its incomplete JSON arguments, in linear time. */
export function getFileProgress(partialArguments: string): FileProgress {
  const fileName = findStringField(partialArguments, 'file_?[nN]ame');
  const kind = resolveKind(findStringField(partialArguments, 'kind') ?? '', fileName ?? '');
  if (!kind) return { kind: null, fileName: null, itemCount: 0 };
  return {
    kind,
    fileName: fileName ? sanitizeFileName(fileName, DEFAULT_FILE_TYPES[kind].extension) : null,
    itemCount: countItems(kind, partialArguments),
  };
}
