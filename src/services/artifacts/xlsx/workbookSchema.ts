import { z } from 'zod';

import { decodeJson, isFields, isJsonLike, normalizeFields } from '../content/looseInput';
import { getCellCount, normalizeRows } from '../content/tableRows';
import { removeControlCharacters, textSchema } from '../content/textSchema';
import { csvSchema } from '../csv/csvSchema';
import { assertCellCount } from '../limits';

/** Excel's own limits. */
const MAX_COLUMN_COUNT = 16_384;
const MAX_CELL_LENGTH = 32_767;
const MAX_SHEET_COUNT = 255;

/** Converts `{formula}` and `{value}` cells to their scalar. */
function normalizeCell(value: unknown): unknown {
  if (!isFields(value)) return value;
  if (typeof value.formula === 'string') return value.formula.replace(/^=?/, '=');
  return 'value' in value ? value.value : value;
}

const cellSchema = z.preprocess(
  normalizeCell,
  z.union(
    [
      z.string().max(MAX_CELL_LENGTH).overwrite(removeControlCharacters),
      z.number(),
      z.boolean(),
      z.null(),
    ],
    { error: 'a cell must be a string, number, boolean or null' },
  ),
);

function normalizeSheet(value: unknown): unknown {
  const sheet = normalizeFields(value, {
    name: ['title', 'sheetName'],
    formats: ['columnFormats'],
  });
  return { ...(isFields(sheet) ? sheet : {}), rows: normalizeRows(sheet) };
}

const sheetSchema = z.preprocess(
  normalizeSheet,
  z.object({
    name: textSchema.default(''),
    rows: z.array(z.array(cellSchema).max(MAX_COLUMN_COUNT)),
    /** A number format for each column. Formats are cosmetic, so malformed ones are dropped. */
    formats: z.array(textSchema).optional().catch(undefined),
  }),
);

/** Accepts a bare sheet, bare rows, a bare list of sheets, or CSV text in place of `{sheets}`. */
function normalizeWorkbook(input: unknown, context: z.RefinementCtx): unknown {
  if (typeof input === 'string' && !isJsonLike(input)) {
    const rows = csvSchema.safeParse(input).data ?? [];
    return rows.length > 1 ? { sheets: [rows] } : input;
  }
  const value = decodeJson(input, context);
  if (Array.isArray(value)) {
    const isSheetList = value.every((item) => isFields(item) && 'rows' in item);
    return { sheets: isSheetList ? value : [value] };
  }
  return isFields(value) && !('sheets' in value) ? { sheets: [value] } : value;
}

export const workbookSchema = z.preprocess(
  normalizeWorkbook,
  z.object({ sheets: z.array(sheetSchema).max(MAX_SHEET_COUNT) }).refine(({ sheets }) => {
    const cellCount = sheets.reduce((sum, sheet) => sum + getCellCount(sheet.rows), 0);
    assertCellCount(cellCount);
    return cellCount > 0;
  }, 'must have a sheet with at least one cell'),
);

export type WorkbookContent = z.infer<typeof workbookSchema>;
export type SheetContent = WorkbookContent['sheets'][number];
export type CellContent = SheetContent['rows'][number][number];
