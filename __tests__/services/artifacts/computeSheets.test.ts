import { computeSheets } from '@/services/artifacts/xlsx/computeSheets';
import { createSheetTable } from '@/services/artifacts/xlsx/createSheetTable';
import type { Cell, Sheet } from '@/services/artifacts/xlsx/Sheet';

import { FORMULA_CASES, FORMULA_INPUT_ROWS } from './support/formulaCases';
import { createCall } from './support/renderContent';

async function computeSheet(rows: unknown[][], formats?: string[]): Promise<Sheet> {
  const [sheet] = await computeSheets(
    createCall('xlsx', { sheets: [{ name: 'Data', rows, formats }] }).content,
  );
  return sheet!;
}

/** Computes `content` in cell E6, beside the input rows. */
async function computeCell(content: unknown): Promise<Cell | undefined> {
  return (await computeSheet([...FORMULA_INPUT_ROWS, [null, null, null, null, content]]))
    .rows[5]?.[4];
}

async function getLastRowText(rows: unknown[][], formats?: string[]): Promise<string[]> {
  const table = createSheetTable(await computeSheet(rows, formats), 'en');
  return table.numericColumns.map((_, columnIndex) => table.getText(rows.length - 1, columnIndex));
}

describe('literal cells', () => {
  test.each([
    ['42', 42],
    ['-5', -5],
    ['0.50', 0.5],
    ['1,200.50', 1200.5],
    ['-$1,200', -1200],
    ['12.3%', 0.123],
    ['1 200,50 €', 1200.5],
    ['2027-03-15', 46461],
  ])('parses %j as the number %d', async (text, value) => {
    expect((await computeCell(text))?.value).toBe(value);
  });

  test.each([
    '007',
    '+15550100',
    '4111111111111111',
    '1,5',
    '1.200 €',
    '01/02/2027',
    '2027-02-30',
    '2027-13-01',
    '2027-03-00',
    '1e5',
  ])('keeps %j as text', async (text) => {
    expect(await computeCell(text)).toEqual({ value: text });
  });

  test('keeps digits as text in a text column', async () => {
    expect((await computeSheet([['Zip'], ['10001']], ['text'])).rows[1]).toEqual([
      { value: '10001' },
    ]);
  });
});

describe('formulas', () => {
  test.each(FORMULA_CASES)('computes %s', async (formula, expected) => {
    expect(await computeCell(formula)).toMatchObject({
      value: expected,
      formula: expect.any(String),
    });
  });

  test('keeps an Excel error as the result', async () => {
    expect((await computeCell('=MAX(1,C3/B3)'))?.value).toEqual({ error: '#DIV/0!' });
  });

  test.each([
    '=WEBSERVICE("https://example.invalid")',
    '=HYPERLINK("https://example.invalid","a")',
    '=INDIRECT("A1")',
    "=app|'topic'!A1",
    '=[Other.xlsx]Sheet1!A1',
    '=Missing!A1',
    '=Revenue*2',
    '=SUM(B2:B4',
    '=SUM()',
    '=ROUND(1,2,3)',
    '=SUM(B2:B4*2)',
    '=ROUND(0,5;1)',
    '=B2 B3',
    '=E6+1',
    '==',
    '=',
  ])('keeps %j as text', async (text) => {
    expect(await computeCell(text)).toEqual({ value: text });
  });

  test('follows a reference to a sheet whose name was sanitised', async () => {
    const sheets = [
      { name: 'Summary', rows: [["='Q1/Q2'!A1*2"]] },
      { name: 'Q1/Q2', rows: [['=20+1']] },
    ];
    const [summary] = await computeSheets(createCall('xlsx', { sheets }).content);
    expect(summary?.rows[0]?.[0]).toMatchObject({ value: 42, formula: "'Q1 Q2'!A1*2" });
  });

  test('computes a chain of 5,000 forward references', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => [`=A${index + 2}+1`]);
    expect((await computeSheet(rows)).rows[0]?.[0]?.value).toBe(5000);
  });

  test('breaks a cycle by keeping one of its cells as text', async () => {
    expect((await computeSheet([['=B1+1', '=A1+1']])).rows[0]?.[1]).toEqual({ value: '=A1+1' });
  });
});

describe('number formats', () => {
  test.each([
    ['$#,##0', '$1,235'],
    ['#,##0.00 €', '1,234.50 €'],
    ['EUR', '€1,234.50'],
    ['integer', '1,235'],
    ['0.0[[', '1234.50'],
  ])('shows 1234.5 in the column format %j as %j', async (format, expected) => {
    expect(await getLastRowText([['A'], [1234.5]], [format])).toEqual([expected]);
  });

  test('keeps a literal percentage in a column of amounts', async () => {
    expect(await getLastRowText([['A'], ['12%']], ['$#,##0'])).toEqual(['12%']);
  });

  test('gives a formula the currency of its inputs', async () => {
    const rows = [
      ['A', 'B', 'C'],
      [4, '€95', '=A2*B2'],
    ];
    expect(await getLastRowText(rows)).toEqual(['4', '€95', '€380']);
  });

  test('gives a ratio of two amounts no currency', async () => {
    const rows = [
      ['A', 'B', 'C'],
      ['€1', '€3', '=A2/B2'],
    ];
    expect((await getLastRowText(rows))[2]).toBe('0.3333');
  });

  test('does not group the digits of a year', async () => {
    expect(await getLastRowText([['Year'], [2027]])).toEqual(['2027']);
  });

  test('does not round a literal decimal', async () => {
    expect(await getLastRowText([['Rate'], [0.0375]])).toEqual(['0.0375']);
  });
});
