import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { createTemporaryDirectory } from '../../support/cleanup';

/** Separate from the user's own profile, and reused because creating one takes seconds. */
const PROFILE_URL = pathToFileURL(path.join(tmpdir(), 'satchel-libreoffice-profile')).href;

const runProgram = promisify(execFile);

/** Opens a file in LibreOffice and saves it in `format`, such as `pdf` or `csv:<filter>:<options>`. */
export async function convertWithLibreOffice(
  bytes: Uint8Array,
  extension: string,
  format: string,
  importFilter?: string,
): Promise<Buffer> {
  const directory = createTemporaryDirectory();
  const inputPath = path.join(directory, `file.${extension}`);
  const outputDirectory = path.join(directory, 'output');
  await writeFile(inputPath, bytes);
  await runProgram('soffice', [
    `-env:UserInstallation=${PROFILE_URL}`,
    '--headless',
    ...(importFilter ? [`--infilter=${importFilter}`] : []),
    ...['--convert-to', format, '--outdir', outputDirectory, inputPath],
  ]);
  return readFile(path.join(outputDirectory, `file.${format.split(':')[0]}`));
}

/** Runs a poppler program on a PDF and returns what it prints. */
export async function readWithPoppler(
  program: 'pdfinfo' | 'pdftotext',
  bytes: Uint8Array,
  options: string[] = [],
): Promise<string> {
  const inputPath = path.join(createTemporaryDirectory(), 'file.pdf');
  await writeFile(inputPath, bytes);
  const outputArguments = program === 'pdftotext' ? ['-'] : [];
  return (await runProgram(program, [...options, inputPath, ...outputArguments])).stdout;
}
