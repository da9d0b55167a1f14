import type { FileSystem } from '@/adapters/FileSystem';
import { SatchelError } from '@/types/SatchelError';

/**
 * Runs `write` if `requiredBytes` are free. A disk that is full before or during it throws
 * `not_enough_space` with `totalBytes`, the size of the whole file.
 */
export async function writeWithSpaceCheck(
  files: FileSystem,
  { requiredBytes, totalBytes }: { requiredBytes: number; totalBytes: number | null },
  write: () => Promise<void>,
): Promise<void> {
  try {
    const { freeBytes } = await files.getDiskSpace();
    if (requiredBytes > freeBytes) {
      throw new SatchelError(
        'disk_full',
        `requiredBytes ${requiredBytes} exceeds ${freeBytes} free`,
      );
    }
    await write();
  } catch (error) {
    const isDiskFull = error instanceof SatchelError && error.code === 'disk_full';
    if (!isDiskFull || totalBytes === null) throw error;
    throw new SatchelError('not_enough_space', error.message, {
      params: { totalBytes },
      cause: error,
    });
  }
}
