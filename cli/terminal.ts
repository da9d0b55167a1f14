import { stripVTControlCharacters, styleText } from 'node:util';

/** The command's own messages are in English, and so are its numbers and dates. */
export const MESSAGE_LOCALE = 'en-US';

const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;
const COLUMN_GAP = '  ';

/** Removes escape sequences, then every control character other than a line feed or a tab. */
export function sanitizeText(text: string): string {
  return stripVTControlCharacters(text).replace(CONTROL_CHARACTERS, '');
}

export function writeOutput(text: string): void {
  process.stdout.write(sanitizeText(text));
}

/** `styleText` adds no colour unless stderr is a terminal and NO_COLOR is unset. */
export function writeNotice(text: string, color: 'dim' | 'red' = 'dim'): void {
  process.stderr.write(`${styleText(color, sanitizeText(text), { stream: process.stderr })}\n`);
}

/** JSON.stringify leaves DEL and the C1 controls as they are, so they are escaped here. */
export function writeJson(value: unknown, stream: NodeJS.WriteStream = process.stdout): void {
  const json = JSON.stringify(value).replace(
    CONTROL_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  stream.write(`${json}\n`);
}

export function writeTable(rows: string[][]): void {
  const table = rows.map((row) => row.map(sanitizeText));
  const getWidth = (column: number): number =>
    Math.max(...table.map((row) => row[column]?.length ?? 0));
  const widths = table[0]?.map((_, column) => getWidth(column)) ?? [];
  for (const row of table) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    writeOutput(`${cells.join(COLUMN_GAP).trimEnd()}\n`);
  }
}
