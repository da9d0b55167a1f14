import { CommanderError } from 'commander';

import { EXIT_CODES } from './CliError';
import type { ProgramOptions } from './createProgram';
import { writeJson, writeNotice } from './terminal';

/** Prints an error to stderr and returns its exit code. */
export async function reportError(error: unknown, options: ProgramOptions): Promise<number> {
  // Commander has printed its own message, and it also throws after --help and --version.
  if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : EXIT_CODES.usage;

  const { toCliError } = await import('./toCliError');
  const { category, message } = toCliError(error);
  if (options.json) writeJson({ error: { category, message } }, process.stderr);
  else writeNotice(`satchel: ${message}`, 'red');
  return EXIT_CODES[category];
}
