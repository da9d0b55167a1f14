import { mkdirSync, mkdtempSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { PickedFile, Pickers } from '@/adapters/Pickers';

export interface FakePickers extends Pickers {
  /** Sets the result of the next `pickFile` or `pickImage`. With none queued, the user cancels. */
  queueFile(fileName: string, content: Uint8Array | string): PickedFile;
}

export function createFakePickers(directory: string): FakePickers {
  const queue: PickedFile[] = [];
  const takeFile = async (): Promise<PickedFile | null> => queue.shift() ?? null;
  return {
    pickFile: takeFile,
    pickImage: takeFile,
    queueFile(fileName, content) {
      mkdirSync(directory, { recursive: true });
      const filePath = path.join(mkdtempSync(`${directory}${path.sep}`), 'content');
      writeFileSync(filePath, content);
      const file = { uri: pathToFileURL(filePath).href, fileName, bytes: statSync(filePath).size };
      queue.push(file);
      return file;
    },
  };
}
