import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CliError } from './CliError';

function createWriteError(targetPath: string, cause: unknown): CliError {
  const { code } = cause as NodeJS.ErrnoException;
  return new CliError('file', `Can’t write to ${targetPath} (${code}).`, { cause });
}

/** Returns the absolute path. A given directory is checked now, before any tokens are spent. */
export async function prepareOutputDirectory(directory: string | undefined): Promise<string> {
  if (directory === undefined) return process.cwd();
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
    return path.resolve(directory);
  } catch (cause) {
    throw createWriteError(directory, cause);
  }
}

/** Creates a file directly inside `directory` and returns its path. A taken name gets `-2`, `-3`… */
export async function writeNewFile(
  directory: string,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  const { name, ext } = path.parse(fileName);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const filePath = path.join(directory, `${name}${copyNumber > 1 ? `-${copyNumber}` : ''}${ext}`);
    try {
      // `wx` fails on any existing entry, so it never follows a symbolic link either.
      await writeFile(filePath, bytes, { flag: 'wx' });
      return filePath;
    } catch (cause) {
      const { code, syscall } = cause as NodeJS.ErrnoException;
      if (code === 'EEXIST') continue;
      if (syscall === 'write') await rm(filePath, { force: true });
      throw createWriteError(filePath, cause);
    }
  }
}
