import type { Adapters } from '@/adapters/Adapters';
import type { FileSystem } from '@/adapters/FileSystem';
import { ARTIFACT_DIRECTORY } from '@/services/artifacts/fileNames';
import { listDraftKeys } from '@/services/chat/conversations/drafts';
import { ATTACHMENT_DIRECTORY } from '@/types/attachment';

type StorageAdapters = Pick<Adapters, 'files' | 'keyValue' | 'sqlite'>;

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

async function moveDrafts(
  { files, keyValue }: StorageAdapters,
  destination: string,
): Promise<void> {
  const keys = listDraftKeys(keyValue);
  if (keys.length === 0) return;
  const json = JSON.stringify(Object.fromEntries(keys.map((key) => [key, keyValue.getItem(key)])));
  await files.writeBytes(`${destination}/drafts.json`, new TextEncoder().encode(json));
  for (const key of keys) keyValue.removeItem(key);
}

/** Moves the closed database, and the conversations' drafts and files, to `quarantine/<n>`. */
export async function quarantineDatabase(adapters: StorageAdapters): Promise<void> {
  const destination = await findUnusedDirectory(adapters.files);
  await moveDrafts(adapters, destination);
  // The database goes last: a launch without it would delete the files as orphans.
  await moveConversationFiles(adapters.files, destination);
  await adapters.sqlite.moveFiles(destination);
}

export async function hasQuarantinedData(files: FileSystem): Promise<boolean> {
  return (await files.listDirectory(QUARANTINE_DIRECTORY)).length > 0;
}

export function deleteQuarantinedData(files: FileSystem): Promise<void> {
  return files.deletePath(QUARANTINE_DIRECTORY);
}
