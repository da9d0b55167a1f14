import type { FileSystem } from '@/adapters/FileSystem';
import type { LocalModelStore } from '@/store/localModelStore';
import { SatchelError } from '@/types/SatchelError';
import type { ModelFile } from '@/types/localModel';

import { assertVisionProjector, describeModel } from './gguf/describeModel';
import { readGgufMetadata } from './gguf/readGgufMetadata';
import { getPartialPath, updateFile, updateModel } from './modelRecords';

/** Verifies the partial file, and saves its size and what its header says. */
async function verifyFile(files: FileSystem, store: LocalModelStore, file: ModelFile) {
  const partialPath = getPartialPath(file.path);
  const bytes = (await files.getSize(partialPath)) ?? 0;
  const header = await readGgufMetadata(bytes, (length) =>
    files.readBytes(partialPath, { offset: 0, length }),
  );
  const model = store.getState().models.find(({ weights }) => weights.path === file.path);
  const metadata = model ? describeModel(header) : null;
  if (!model) assertVisionProjector(header);

  const digest = file.sha256 && (await files.computeSha256(partialPath));
  if (digest !== file.sha256) {
    throw new SatchelError('gguf_checksum_mismatch', `SHA-256 ${digest} is not ${file.sha256}`);
  }
  updateFile(store, file.path, { bytes });
  if (!model || !metadata) return;
  const name = model.isListed ? model.name : (metadata.name ?? model.name);
  updateModel(store, model.id, () => ({ metadata, name }));
}

/** Verifies a fully received file and renames it to its final path. An unusable file is deleted. */
export async function installModelFile(
  files: FileSystem,
  store: LocalModelStore,
  file: ModelFile,
): Promise<void> {
  const partialPath = getPartialPath(file.path);
  try {
    await verifyFile(files, store, file);
  } catch (error) {
    if (error instanceof SatchelError) await files.deletePath(partialPath);
    throw error;
  }
  await files.movePath(partialPath, file.path);
  updateFile(store, file.path, { status: { state: 'ready' } });
}
