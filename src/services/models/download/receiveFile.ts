import type { Adapters } from '@/adapters/Adapters';
import type { FileSystem } from '@/adapters/FileSystem';
import { SatchelError } from '@/types/SatchelError';
import type { ModelFile, TransferProgress } from '@/types/localModel';

import { getPartialPath, MODELS_DIRECTORY } from '../modelRecords';
import { writeWithSpaceCheck } from '../writeWithSpaceCheck';
import { createProgressReporter } from './createProgressReporter';
import { type Download, openDownload } from './openDownload';

/** Network chunks are a few KB, and each append opens the file. */
const WRITE_BUFFER_BYTES = 2 ** 20;

type AppendBytes = (bytes: Uint8Array) => Promise<void>;

interface ReceiveOptions {
  url: string;
  signal: AbortSignal;
  onResponse(changes: Pick<ModelFile, 'bytes' | 'validator'>): void;
  onProgress(progress: TransferProgress): void;
}

function createAppender(files: FileSystem, path: string): AppendBytes {
  let isExcludedFromBackup = false;
  return async (bytes) => {
    await files.appendBytes(path, bytes);
    // The directory may not exist before the first write.
    if (!isExcludedFromBackup) await files.excludeFromBackup(MODELS_DIRECTORY);
    isExcludedFromBackup = true;
  };
}

/** Appends the body in large blocks. Bytes that arrived before a failure are written too. */
async function copyBody(
  download: Download,
  appendBytes: AppendBytes,
  onProgress: ReceiveOptions['onProgress'],
): Promise<void> {
  const reportProgress = createProgressReporter(download.offset, onProgress);
  const buffer = new Uint8Array(WRITE_BUFFER_BYTES);
  let bufferedBytes = 0;
  let receivedBytes = download.offset;

  async function flushBuffer(): Promise<void> {
    const block = buffer.slice(0, bufferedBytes);
    bufferedBytes = 0;
    if (block.length > 0) await appendBytes(block);
  }

  try {
    for (let chunk = await download.readChunk(); chunk; chunk = await download.readChunk()) {
      if (bufferedBytes + chunk.length > buffer.length) await flushBuffer();
      if (chunk.length > buffer.length) {
        await appendBytes(chunk);
      } else {
        buffer.set(chunk, bufferedBytes);
        bufferedBytes += chunk.length;
      }
      receivedBytes += chunk.length;
      reportProgress(receivedBytes);
    }
  } finally {
    await flushBuffer();
    onProgress({ phase: 'receiving', receivedBytes, bytesPerSecond: null });
  }
  if (download.totalBytes !== null && receivedBytes < download.totalBytes) {
    const message = `body ended at receivedBytes ${receivedBytes} of ${download.totalBytes}`;
    throw new SatchelError('download_interrupted', message);
  }
}

/** Makes one attempt to complete a file's partial copy. The size of that copy is the resume offset. */
export async function receiveFile(
  { files, network }: Pick<Adapters, 'files' | 'network'>,
  file: ModelFile,
  { url, signal, onResponse, onProgress }: ReceiveOptions,
): Promise<void> {
  const partialPath = getPartialPath(file.path);
  const offset = (await files.getSize(partialPath)) ?? 0;
  if (offset > 0 && offset === file.bytes) return;

  const resumePoint = { offset, totalBytes: file.bytes, validator: file.validator };
  const download = await openDownload(network.fetch, url, resumePoint, signal);
  // A chunked response announces no size, but the server's model list may have.
  const totalBytes = download.totalBytes ?? file.bytes;
  try {
    if (download.offset === 0) {
      // The old bytes go before the new validator is saved, so that a kill cannot pair the two.
      await files.deletePath(partialPath);
      onResponse({ bytes: totalBytes, validator: download.validator });
      onProgress({ phase: 'receiving', receivedBytes: 0, bytesPerSecond: null });
    }
    const requiredBytes = totalBytes === null ? 0 : totalBytes - download.offset;
    await writeWithSpaceCheck(files, { requiredBytes, totalBytes }, () =>
      copyBody(download, createAppender(files, partialPath), onProgress),
    );
  } finally {
    download.close();
  }
}
