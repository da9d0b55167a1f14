import { DomUtils } from 'htmlparser2';

import { findNumericColumns, getColumnCount, isTotalLabel } from '../content/tableRows';

export type HtmlElement = ReturnType<typeof DomUtils.findAll>[number];

const MAX_REGULAR_COLUMN_COUNT = 8;

function getCells(row: HtmlElement): HtmlElement[] {
  return row.children.filter(DomUtils.isTag);
}

function getText(cell: HtmlElement | undefined): string {
  return cell ? DomUtils.textContent(cell).trim() : '';
}

/** Returns a row's cells by column. A cell that spans columns leaves the others undefined. */
function getCellsByColumn(row: HtmlElement): (HtmlElement | undefined)[] {
  return getCells(row).flatMap((cell) => {
    const span = Math.min(Number.parseInt(cell.attribs.colspan ?? '', 10) || 1, 50);
    return span > 1 ? Array<undefined>(span).fill(undefined) : [cell];
  });
}

function annotateTable(table: HtmlElement): void {
  const rows = DomUtils.getElementsByTagName('tr', table);
  const grid = rows.map(getCellsByColumn);
  const numericColumns = findNumericColumns(grid.map((cells) => cells.map(getText)));
  if (getColumnCount(grid) > MAX_REGULAR_COLUMN_COUNT) table.attribs.class = 'wide';

  for (const [rowIndex, row] of rows.entries()) {
    const label = getCells(row).map(getText).find(Boolean) ?? '';
    if (rowIndex > 0 && isTotalLabel(label)) row.attribs.class = 'total';
    grid[rowIndex]?.forEach((cell, columnIndex) => {
      if (cell && numericColumns[columnIndex]) cell.attribs.class = 'numeric';
    });
  }

  // Only a row inside <thead> repeats on each page.
  const [firstRow] = rows;
  const hasHead = DomUtils.getElementsByTagName('thead', table).length > 0;
  if (!firstRow || hasHead || !getCells(firstRow).every((cell) => cell.name === 'th')) return;
  const head = firstRow.cloneNode();
  Object.assign(head, { name: 'thead', attribs: {} });
  DomUtils.appendChild(head, firstRow);
  DomUtils.prependChild(table, head);
}

/** Marks header rows, total rows and numeric columns for the print stylesheet. */
export function annotateTables(elements: HtmlElement[]): void {
  elements.filter((element) => element.name === 'table').forEach(annotateTable);
}
