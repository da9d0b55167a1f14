import which from 'which';

import { CliError } from './CliError';

const EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns CHROMIUM_PATH, or else the first installed Chromium executable. */
export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new CliError(
    'file',
    'PDF files need Chromium or Google Chrome. Install one, or set CHROMIUM_PATH to it.',
  );
}
