import Papa from 'papaparse';

/** Joins rows with commas and LF. A row of one empty cell is an empty line. */
export function formatCsv(rows: string[][]): string {
  return Papa.unparse(rows, { newline: '\n' });
}

/** Reverses `formatCsv`. */
export function parseRfc4180(text: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter: ',', newline: '\n' }).data;
}
