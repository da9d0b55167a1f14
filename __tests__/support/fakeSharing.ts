import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { SharedFile, Sharing } from '@/adapters/Sharing';

/** `bytes` is the file's content at the time of the call. */
export type RecordedFile = SharedFile & { bytes: Uint8Array };

export interface FakeSharing extends Sharing {
  sharedFiles: RecordedFile[];
  sharedTexts: string[];
  viewedFiles: RecordedFile[];
}

function recordFile(file: SharedFile): RecordedFile {
  return { ...file, bytes: new Uint8Array(readFileSync(fileURLToPath(file.uri))) };
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    viewedFiles: [],
    shareFile: async (file) => void sharing.sharedFiles.push(recordFile(file)),
    shareText: async (text) => void sharing.sharedTexts.push(text),
    viewFile: async (file) => void sharing.viewedFiles.push(recordFile(file)),
  };
  return sharing;
}
