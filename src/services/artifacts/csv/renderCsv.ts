import Papa from 'papaparse';

import { createTextTable } from '../content/TableData';
import { createTablePreview } from '../previews';
import type { RenderedDocument } from '../RenderedDocument';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';

/** A cell that a spreadsheet would run, unless it is only a signed number such as `-5` or `-$1,200.50`. */
const FORMULA_CELL = /^(?![+-]?$|[+-][$€£¥]?[\d.,]+(?:e[+-]?\d+)?\s?[%$€£¥]?$)[=+\-@]/i;

/** Writes RFC 4180. A cell that would run as a formula gets a leading apostrophe. */
export function renderCsv(rows: string[][]): RenderedDocument {
  const text = Papa.unparse(rows, { newline: CRLF, escapeFormulae: FORMULA_CELL });
  return {
    bytes: new TextEncoder().encode(BYTE_ORDER_MARK + text + CRLF),
    preview: createTablePreview(createTextTable(rows)),
  };
}
