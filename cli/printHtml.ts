import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { CliError } from './CliError';
import { findChromium } from './findChromium';

const PRINT_TIMEOUT_MS = 60_000;
const CHROMIUM_FLAGS = [
  '--headless',
  '--no-first-run',
  '--no-pdf-header-footer',
  '--disable-background-networking',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  // Chromium refuses to start its sandbox as root, which is the usual user in a container.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

/** Prints sanitised HTML in a temporary profile with no network. Its `@page` rule sets the paper. */
export async function printHtml(html: string): Promise<Uint8Array> {
  const executablePath = findChromium();
  const directory = await mkdtemp(path.join(tmpdir(), 'satchel-pdf-'));
  const htmlPath = path.join(directory, 'document.html');
  const pdfPath = path.join(directory, 'document.pdf');
  const chromiumArguments = [
    ...CHROMIUM_FLAGS,
    `--user-data-dir=${path.join(directory, 'profile')}`,
    `--print-to-pdf=${pdfPath}`,
    pathToFileURL(htmlPath).href,
  ];
  try {
    await writeFile(htmlPath, html);
    await promisify(execFile)(executablePath, chromiumArguments, { timeout: PRINT_TIMEOUT_MS });
    return await readFile(pdfPath);
  } catch (cause) {
    throw new CliError('file', `${executablePath} could not print the PDF.`, { cause });
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
