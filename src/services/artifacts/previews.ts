import type { ArtifactPreview } from '@/types/artifact';

import type { TableData } from './content/TableData';

const PREVIEW_ROW_COUNT = 4;
const PREVIEW_COLUMN_COUNT = 4;
const MAX_CELL_LENGTH = 60;
const MAX_EXCERPT_LENGTH = 240;

function truncateText(text: string, maxLength: number): string {
  // Twice the length in UTF-16 units always holds `maxLength` code points.
  const characters = Array.from(text.slice(0, maxLength * 2).replace(/\s+/g, ' '));
  return characters.slice(0, maxLength).join('').trim();
}

export function createTablePreview(table: TableData): ArtifactPreview {
  const numericColumns = table.numericColumns.slice(0, PREVIEW_COLUMN_COUNT);
  const rows = Array.from({ length: Math.min(table.rowCount, PREVIEW_ROW_COUNT) }, (_, rowIndex) =>
    numericColumns.map((_isNumeric, columnIndex) =>
      truncateText(table.getText(rowIndex, columnIndex), MAX_CELL_LENGTH),
    ),
  );
  return { type: 'table', rows, numericColumns, rowCount: table.rowCount };
}

export function createTextPreview(title: string, bodyText: string): ArtifactPreview {
  return {
    type: 'text',
    title: truncateText(title, MAX_EXCERPT_LENGTH),
    excerpt: truncateText(bodyText, MAX_EXCERPT_LENGTH),
  };
}
