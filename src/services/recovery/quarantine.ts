import type { Adapters } from '@/adapters/Adapters';
import type { FileSystem } from '@/adapters/FileSystem';
import { openDatabase } from '@/db/openDatabase';
import { ARTIFACT_DIRECTORY } from '@/services/artifacts/fileNames';
import { ATTACHMENT_DIRECTORY } from '@/types/attachment';

const QUARANTINE_DIRECTORY = 'quarantine';

/** Returns a directory that does not exist yet, so that no earlier quarantine is overwritten. */
async function findUnusedDirectory(files: FileSystem): Promise<string> {
  const names = await files.listDirectory(QUARANTINE_DIRECTORY);
  let index = 1;
  while (names.includes(String(index))) index++;
  return `${QUARANTINE_DIRECTORY}/${index}`;
}

async function moveConversationFiles(files: FileSystem, destination: string): Promise<void> {
  for (const directory of [ARTIFACT_DIRECTORY, ATTACHMENT_DIRECTORY]) {
    for (const name of await files.listDirectory(directory)) {
      await files.movePath(`${directory}/${name}`, `${destination}/${directory}/${name}`);
    }
  }
}

/** Moves the closed database and the conversations' files aside, and creates an empty database. */
export async function quarantineDatabase({
  files,
  sqlite,
}: Pick<Adapters, 'files' | 'sqlite'>): Promise<void> {
  const destination = await findUnusedDirectory(files);
  // The files go first: a launch without the old database would delete them as orphans.
  await moveConversationFiles(files, destination);
  await sqlite.moveFiles(destination);
  // A launch that creates the database takes it for a reinstall and deletes the secrets.
  const database = await openDatabase(sqlite);
  await database.close();
}

export function deleteQuarantinedData(files: FileSystem): Promise<void> {
  return files.deletePath(QUARANTINE_DIRECTORY);
}
