import Papa from 'papaparse';

import { concatenateBytes } from '@/services/concatenateBytes';

import { createTextTable } from '../content/TableData';
import { createTablePreview } from '../previews';
import type { RenderedDocument } from '../RenderedDocument';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';
/** Papa Parse concatenates cell by cell, and the garbage collector copies the pieces until the end. */
const BATCH_ROW_COUNT = 100;

/** A cell that a spreadsheet would run, unless it is only a signed number such as `-5` or `-$1,200.50`. */
const FORMULA_CELL = /^(?![+-]?$|[+-][$€£¥]?[\d.,]+(?:e[+-]?\d+)?\s?[%$€£¥]?$)[=+\-@]/i;

/** Writes RFC 4180. A cell that would run as a formula gets a leading apostrophe. */
export function renderCsv(rows: string[][]): RenderedDocument {
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(BYTE_ORDER_MARK)];
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batch = rows.slice(index, index + BATCH_ROW_COUNT);
    const text = Papa.unparse(batch, { newline: CRLF, escapeFormulae: FORMULA_CELL });
    chunks.push(encoder.encode(text + CRLF));
  }
  return {
    bytes: concatenateBytes(chunks),
    preview: createTablePreview(createTextTable(rows)),
  };
}
