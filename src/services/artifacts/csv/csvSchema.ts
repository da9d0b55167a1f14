import Papa from 'papaparse';
import { z } from 'zod';

import { decodeJson, extractFencedCode, isJsonLike } from '../content/looseInput';
import { padRows, textTableSchema } from '../content/tableRows';
import { removeControlCharacters } from '../content/textSchema';
import { parseMarkdownTable } from '../markdown/parseMarkdownBlocks';

const DELIMITERS = [',', ';', '\t', '|'];
/** Papa Parse reads a quote as text unless it is the first character of its field. */
const QUOTED_FIELD = /(^|[,;\t|]) *("[^"]*(?:""[^"]*)*")/gm;
const SAMPLE_ROW_COUNT = 50;
const SEPARATOR_HINT = /^"?sep=(.)"?\n/i;

function trimField(field: string, index: number, row: string[]): void {
  row[index] = field.trim();
}

/** Trims each field and drops blank rows. Papa Parse's options for both copy every row. */
function parseRows(text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> {
  const result = Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });
  for (const row of result.data) row.forEach(trimField);
  return { ...result, data: result.data.filter((row) => row.some(Boolean)) };
}

/** The header is the first row with several cells; rows above it are titles. */
function findHeader(rows: string[][]): string[] | undefined {
  return rows.find((row) => row.length > 1);
}

/**
 * Returns the delimiter that splits the most rows like the header. Papa Parse's own guess fails on
 * a title row, and prefers decimal commas to semicolons.
 */
function chooseDelimiter(text: string): string {
  // Papa Parse splits all of a text that has no quotes, even for a preview.
  const sample = text.includes('"') ? text : text.split('\n', SAMPLE_ROW_COUNT).join('\n');
  const candidates = DELIMITERS.map((delimiter) => {
    const { data: rows, errors } = parseRows(sample, delimiter, SAMPLE_ROW_COUNT);
    const columnCount = findHeader(rows)?.length ?? 0;
    const matchCount = rows.filter((row) => row.length === columnCount).length;
    // Below the first row, one split row is a field of a one-column list, not a header under a title.
    const isPlausible = matchCount > 1 || rows[0]?.length === columnCount;
    return { delimiter, columnCount, score: isPlausible ? matchCount - errors.length : 0 };
  });
  candidates.sort((a, b) => b.score - a.score || b.columnCount - a.columnCount);
  const [best] = candidates;
  return best && best.score > 0 ? best.delimiter : ',';
}

function removeEmptyTail(row: string[]): string[] {
  let length = row.length;
  while (length > 1 && row[length - 1] === '') length -= 1;
  return length === row.length ? row : row.slice(0, length);
}

function parseDelimitedText(text: string, context: z.RefinementCtx): string[][] {
  const body = text.replace(SEPARATOR_HINT, '').replace(QUOTED_FIELD, '$1$2');
  const delimiter = SEPARATOR_HINT.exec(text)?.[1] ?? chooseDelimiter(body);
  const { data, errors } = parseRows(body, delimiter);
  for (const { row = 0, message } of errors) {
    context.addIssue({ code: 'custom', message: `row ${row + 1}: ${message}` });
  }

  const rows = data.map(removeEmptyTail);
  const columnCount = findHeader(data)?.length ?? 1;
  const longRowIndex = rows.findIndex((row) => row.length > columnCount);
  if (longRowIndex !== -1) {
    const message = `row ${longRowIndex + 1} has more fields than the header's ${columnCount}; put double quotes around a field that contains "${delimiter}"`;
    context.addIssue({ code: 'custom', message });
  }
  return rows;
}

function parseCsvInput(value: unknown, context: z.RefinementCtx): string[][] {
  if (typeof value !== 'string' || isJsonLike(value)) {
    const result = textTableSchema.safeParse(decodeJson(value, context));
    for (const { path, message } of result.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    return result.data ?? [];
  }
  const cleanText = extractFencedCode(removeControlCharacters(value).replace(/^\uFEFF/, ''));
  // A model that escapes twice writes each line break as a backslash and an "n".
  const text = cleanText.includes('\n') ? cleanText : cleanText.replace(/(\\r)?\\n/g, '\n');
  return padRows(parseMarkdownTable(text) ?? parseDelimitedText(text, context));
}

/** Rows from delimited text, a Markdown table, an array of rows or a list of records. */
export const csvSchema = z
  .unknown()
  .transform(parseCsvInput)
  .refine((rows) => rows.some((row) => row.some(Boolean)), 'must have at least one cell with text');
