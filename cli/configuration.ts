import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { tryParseJson } from '@/api/parseJson';

import { CliError } from './CliError';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

const configurationSchema = z.object({ serverUrl: z.string(), token: z.string() });

export type Configuration = z.infer<typeof configurationSchema>;

export function getConfigurationPath(): string {
  const baseDirectory = process.env.XDG_CONFIG_HOME || path.join(homedir(), '.config');
  return path.join(baseDirectory, 'satchel', 'config.json');
}

/** Returns null if the file is missing or damaged; a new login replaces it in both cases. */
export async function readConfiguration(): Promise<Configuration | null> {
  const filePath = getConfigurationPath();
  if (!existsSync(filePath)) return null;
  return tryParseJson(configurationSchema, await readFile(filePath, 'utf8'));
}

/** Renames a new file into place, because writing to an existing one would keep its mode. */
export async function writeConfiguration(configuration: Configuration): Promise<void> {
  const filePath = getConfigurationPath();
  const temporaryPath = `${filePath}.${randomUUID()}`;
  try {
    await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    await writeFile(temporaryPath, JSON.stringify(configuration), { mode: OWNER_ONLY_FILE_MODE });
    await rename(temporaryPath, filePath);
  } catch (cause) {
    throw new CliError('file', `Can’t save ${filePath}: ${String(cause)}`, { cause });
  }
}

export async function deleteConfiguration(): Promise<void> {
  await rm(getConfigurationPath(), { force: true });
}
