import { parseFileCall } from '@/services/artifacts/parseFileCall';

import { createCall, parseContent } from './support/renderContent';
import { BUDGET, SAMPLE_CONTENT } from './support/sampleContent';

describe('arguments', () => {
  const expectedCall = {
    kind: 'csv',
    fileName: 'f.csv',
    content: [
      ['a', 'b'],
      ['1', '2'],
    ],
  };

  test.each([
    ['a raw line break in a string', '{"kind":"csv","fileName":"f.csv","content":"a,b\n1,2"}'],
    [
      'single quotes and a trailing comma',
      "{'kind':'csv','fileName':'f.csv','content':'a,b\\n1,2',}",
    ],
    ['other field names', '{"type":"CSV","file_name":"f","data":"a,b\\n1,2"}'],
    ['a kind given only by the extension', '{"fileName":"f.csv","content":"a,b\\n1,2"}'],
    ['a MIME type as the kind', '{"kind":"text/csv","fileName":"f","content":"a,b\\n1,2"}'],
    ['rows beside kind', '{"kind":"csv","fileName":"f","rows":[["a","b"],[1,2]]}'],
  ])('accepts %s', (_name, json) => {
    expect(parseFileCall(json)).toEqual({ isValid: true, call: expectedCall });
  });

  test('accepts content as a JSON string', () => {
    expect(createCall('xlsx', JSON.stringify(BUDGET))).toEqual(createCall('xlsx', BUDGET));
  });

  test('returns the prompt of a media call', () => {
    expect(parseContent('image', ' A lighthouse ', 'sea.jpg')).toEqual({
      isValid: true,
      call: { kind: 'image', fileName: 'sea.png', content: 'A lighthouse' },
    });
  });

  test.each([
    [
      'truncated arguments',
      '{"kind":"csv","fileName":"f","content":"a,b\\n1',
      'not complete, valid JSON',
    ],
    ['an unknown kind', '{"kind":"zip","fileName":"f","content":"x"}', 'kind must be one of'],
    ['missing content', '{"kind":"docx","fileName":"f"}', 'content.blocks'],
    ['an empty prompt', '{"kind":"video","fileName":"f","content":" "}', 'must not be empty'],
    ['a list', '[1]', 'expected object'],
  ])('rejects %s with a reason for the model', (_name, json, reason) => {
    expect(parseFileCall(json)).toEqual({
      isValid: false,
      isRepairable: true,
      failure: { code: 'file_invalid' },
      message: expect.stringContaining(reason),
    });
  });

  test.each(['xlsx', 'docx', 'pptx'] as const)(
    'rejects truncated %s content in a string',
    (kind) => {
      const content = JSON.stringify(SAMPLE_CONTENT[kind]).slice(0, -2);
      expect(parseContent(kind, content)).toMatchObject({ isValid: false });
    },
  );

  test('names the invalid field and repeats the expected format', () => {
    const result = parseContent('xlsx', { sheets: [{ name: 'A', rows: [['a'], [['nested']]] }] });
    expect(result).toMatchObject({
      message: expect.stringMatching(
        /content\.sheets\.0\.rows\.1\.0: a cell must be .*For xlsx, content is \{"sheets"/,
      ),
    });
  });
});

describe('limits', () => {
  const createRows = (rowCount: number) =>
    Array.from({ length: rowCount }, () => Array(100).fill(1));
  const createSlides = (slideCount: number) => Array(slideCount).fill({ title: 'A' });

  test.each([
    ['200,000 cells', 'xlsx', { sheets: [{ rows: createRows(2000) }] }],
    ['200 slides', 'pptx', { slides: createSlides(200) }],
  ])('accepts %s', (_name, kind, content) => {
    expect(parseContent(kind, content).isValid).toBe(true);
  });

  test.each([
    ['xlsx', 'file_too_many_cells', { sheets: [{ rows: createRows(2000) }, { rows: [[1]] }] }],
    ['csv', 'file_too_many_cells', 'a,b\n'.repeat(100_001)],
    ['pptx', 'file_too_many_slides', { slides: createSlides(201) }],
    ['pdf', 'file_content_too_large', `<p>${'é'.repeat(2_500_000)}</p>`],
  ])('rejects an oversized %s with %s and no repair round', (kind, code, content) => {
    expect(parseContent(kind, content)).toMatchObject({ isRepairable: false, failure: { code } });
  });
});
