import { createCall, parseContent, renderContent } from './support/renderContent';

async function renderText(content: unknown): Promise<string> {
  return Buffer.from((await renderContent('csv', content)).bytes).toString('utf8');
}

describe('parsing', () => {
  test.each([
    ['commas', 'fruit,price\napple,1.20'],
    ['semicolons', 'fruit;price\napple;1.20'],
    ['tabs', 'fruit\tprice\napple\t1.20'],
    ['pipes', 'fruit|price\napple|1.20'],
    ['spaces before quoted fields', '"fruit", "price"\n"apple", "1.20"'],
    ['a byte order mark, CRLF and blank lines', '\uFEFFfruit,price\r\n\r\napple,1.20\r\n'],
    ['a code fence inside prose', 'Here it is:\n```csv\nfruit,price\napple,1.20\n```\nEnjoy!'],
    ['a separator hint', 'sep=;\nfruit;price\napple;1.20'],
    ['trailing separators', 'fruit,price,\napple,1.20,'],
    ['line breaks escaped twice', 'fruit,price\\napple,1.20'],
    ['a Markdown table', '| **fruit** | price |\n|---|--:|\n| apple | 1.20 |'],
    [
      'an array of rows',
      [
        ['fruit', 'price'],
        ['apple', '1.20'],
      ],
    ],
    ['a list of records', '[{"fruit":"apple","price":"1.20"}]'],
  ])('reads %s', (_name, content) => {
    expect(createCall('csv', content).content).toEqual([
      ['fruit', 'price'],
      ['apple', '1.20'],
    ]);
  });

  test('keeps a code fence inside a quoted field', () => {
    expect(createCall('csv', 'q,a\nHow?,"Run\n```\nls\n```\n"').content[1]).toEqual([
      'How?',
      'Run\n```\nls\n```',
    ]);
  });

  test('keeps a quoted comma when only some separators have a space', () => {
    expect(createCall('csv', 'a, b, c\n1,2, "x, ""y"""').content[1]).toEqual(['1', '2', 'x, "y"']);
  });

  test('prefers semicolons to decimal commas', () => {
    expect(createCall('csv', 'a;b\n1,5;2,5\n3,5;4,5').content[1]).toEqual(['1,5', '2,5']);
  });

  test('keeps a title row above the header', () => {
    expect(createCall('csv', 'Prices\na;b\n1;2').content).toEqual([
      ['Prices', ''],
      ['a', 'b'],
      ['1', '2'],
    ]);
  });

  test('does not split a one-column list when an item contains a separator', () => {
    expect(createCall('csv', 'city\nParis\nRome; Italy\nOslo').content).toEqual([
      ['city'],
      ['Paris'],
      ['Rome; Italy'],
      ['Oslo'],
    ]);
  });

  test.each([
    [
      'an unquoted separator in a field',
      'name,city\nAda,London\nBob,Paris, France',
      'row 3 has more fields',
    ],
    [
      'an unquoted separator in every row',
      'name,price\nA,1,200\nB,2,300\nC,4,500',
      'row 2 has more fields',
    ],
    ['an unclosed quote', 'a,b\n1,2\n"3,4', 'Quoted field unterminated'],
    ['blank text', ' \n', 'at least one cell'],
  ])('rejects %s', (_name, content, reason) => {
    expect(parseContent('csv', content)).toMatchObject({
      message: expect.stringContaining(reason),
    });
  });
});

describe('writing', () => {
  test('writes RFC 4180 in UTF-8 with a byte order mark', async () => {
    const text = await renderText([
      ['café', 'a,b'],
      ['say "hi"', 'x\ny'],
    ]);
    expect(text).toBe('\uFEFFcafé,"a,b"\r\n"say ""hi""","x\ny"\r\n');
  });

  test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '=A1\nB'])(
    'escapes the formula %j',
    async (cell) => {
      expect(await renderText([['a'], [cell]])).toBe(`\uFEFFa\r\n"'${cell}"\r\n`);
    },
  );

  test.each(['-5', '+3.5', '-12%', '-$4.50', '-1e3', '-'])('leaves %j unescaped', async (cell) => {
    expect(await renderText([['a'], [cell]])).toBe(`\uFEFFa\r\n${cell}\r\n`);
  });

  test('previews the first four rows with the total row count', async () => {
    const { preview } = await renderContent('csv', 'n,v\na,1\nb,2\nc,3\nd,4');
    expect(preview).toEqual({
      type: 'table',
      rows: [
        ['n', 'v'],
        ['a', '1'],
        ['b', '2'],
        ['c', '3'],
      ],
      numericColumns: [false, true],
      rowCount: 5,
    });
  });
});
