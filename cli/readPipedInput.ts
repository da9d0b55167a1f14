import { CliError } from './CliError';

/** More than any model's context holds, so that an endless pipe ends with an error. */
const MAX_INPUT_BYTES = 8_000_000;

/** Returns the text on stdin, or an empty string if stdin is a terminal. */
export async function readPipedInput(): Promise<string> {
  if (process.stdin.isTTY) return '';
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of process.stdin as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_INPUT_BYTES) throw new CliError('usage', 'The piped input is over 8 MB.');
    if (chunk.includes(0)) throw new CliError('usage', 'The piped input is not UTF-8 text.');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}
