import type { FileSystem } from '@/adapters/FileSystem';
import type { PickedFile } from '@/adapters/Pickers';

import { MODELS_DIRECTORY } from './modelRecords';
import { writeWithSpaceCheck } from './writeWithSpaceCheck';

/** Copies a file into the model directory. A failed copy is deleted, because it cannot be resumed. */
export async function copyPickedFile(
  files: FileSystem,
  { uri, bytes }: PickedFile,
  path: string,
): Promise<void> {
  try {
    await writeWithSpaceCheck(files, { requiredBytes: bytes, totalBytes: bytes }, () =>
      files.importFile(uri, path),
    );
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
  await files.excludeFromBackup(MODELS_DIRECTORY);
}
