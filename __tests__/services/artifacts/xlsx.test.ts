import { getTexts, readPackage, type OfficePackage } from './support/readPackage';
import { createCall, renderContent } from './support/renderContent';
import { BUDGET } from './support/sampleContent';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function renderRows(rows: unknown[][], name = 'Data'): Promise<OfficePackage> {
  return readPackage((await renderContent('xlsx', { sheets: [{ name, rows }] })).bytes);
}

/** Returns each cell's type attribute, formula and value by address. */
function readCells(file: OfficePackage): Record<string, Record<string, string | undefined>> {
  return Object.fromEntries(
    file
      .findElements(SHEET_PATH, 'c')
      .map(({ attributes, children }) => [
        attributes.r,
        { t: attributes.t, ...Object.fromEntries(children.map(({ name, text }) => [name, text])) },
      ]),
  );
}

test('stores each formula with its computed value, including zero', async () => {
  const file = await renderRows([
    ['Item', 'Cost'],
    ['a', 1200],
    ['b', '300'],
    ['c', '=SUM(B2:B3)'],
    ['d', '=B4-1500'],
  ]);
  const { B2, B3, B4, B5 } = readCells(file);
  expect([B2, B3, B4, B5]).toEqual([
    { v: '1200' },
    { v: '300' },
    { f: 'SUM(B2:B3)', v: '1500' },
    { f: 'B4-1500', v: '0' },
  ]);
});

test('stores text, boolean and error results with their types', async () => {
  const { A1, B1, C1 } = readCells(await renderRows([['="a"&"b"', '=1>2', '=1/0']]));
  expect([A1, B1, C1]).toMatchObject([
    { t: 'str', v: 'ab' },
    { t: 'b', v: '0' },
    { t: 'e', v: '#DIV/0!' },
  ]);
});

test('stores a formula with an external reference as a string', async () => {
  expect(readCells(await renderRows([['=WEBSERVICE("x")']])).A1).toEqual({ t: 's', v: '0' });
});

test.each([
  ['preserves markup characters', 'R&D <2027>', 'R&D <2027>'],
  ['removes control characters', 'a\u000Bb', 'ab'],
])('%s', async (_name, cellText, expectedText) => {
  const file = await renderRows([[cellText, '']], 'R&D <2027>');
  expect(getTexts(file.findElements('xl/sharedStrings.xml', 't'))).toEqual([expectedText]);
});

test('freezes the header row', async () => {
  const [pane] = (await renderRows([['a'], [1]])).findElements(SHEET_PATH, 'pane');
  expect(pane?.attributes).toMatchObject({ ySplit: '1', state: 'frozen' });
});

test('fits a column to its text, between a minimum and a maximum', async () => {
  const header = 'A header of medium length';
  const file = await renderRows([['a', header, 'long '.repeat(50)]]);
  const widths = file
    .findElements(SHEET_PATH, 'col')
    .map(({ attributes }) => Number(attributes.width));
  expect(widths).toEqual([10, expect.closeTo(header.length + 4, -1), 60]);
});

test('previews computed values as they are displayed', async () => {
  const { preview } = await renderContent('xlsx', {
    sheets: [{ rows: [['Total'], ['=600*2']], formats: ['$#,##0'] }],
  });
  expect(preview).toMatchObject({ rows: [['Total'], ['$1,200']] });
});

test('writes one worksheet for each sheet', async () => {
  const file = readPackage((await renderContent('xlsx', BUDGET)).bytes);
  const names = file
    .findElements('xl/workbook.xml', 'sheet')
    .map(({ attributes }) => attributes.name);
  expect(names).toEqual(['Budget 2027', 'Hiring']);
});

test.each([
  [
    'a bare sheet',
    {
      rows: [
        ['a', 'b'],
        ['1', '2'],
      ],
    },
  ],
  [
    'bare rows',
    [
      ['a', 'b'],
      ['1', '2'],
    ],
  ],
  ['separate headers', { sheets: [{ headers: ['a', 'b'], data: [['1', '2']] }] }],
  ['records', { sheets: [{ rows: [{ a: '1', b: '2' }] }] }],
  [
    'cell objects',
    {
      sheets: [
        {
          rows: [
            ['a', 'b'],
            [{ value: '1' }, { value: '2' }],
          ],
        },
      ],
    },
  ],
  ['CSV text', 'a,b\n1,2'],
])('accepts %s', (_name, content) => {
  expect(createCall('xlsx', content).content).toEqual({
    sheets: [
      {
        name: '',
        rows: [
          ['a', 'b'],
          ['1', '2'],
        ],
      },
    ],
  });
});
