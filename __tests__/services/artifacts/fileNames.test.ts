import { createFileName, sanitizeFileName } from '@/services/artifacts/fileNames';

test.each([
  ['budget', 'budget.xlsx'],
  ['budget.CSV', 'budget.xlsx'],
  ['plan v1.2', 'plan v1.2.xlsx'],
  ['../../etc/notes', 'etc notes.xlsx'],
  ['C:\\Q3: "draft"?', 'C Q3 draft.xlsx'],
  ['résumé 日本語', 'résumé 日本語.xlsx'],
  ['a\u0000b\u202Ec', 'abc.xlsx'],
  ['.hidden.', 'hidden.xlsx'],
  ['CON', 'CON_.xlsx'],
  ['', 'file.xlsx'],
])('sanitises %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName, 'xlsx')).toBe(expected);
});

test('truncates a long name between code points, within 255 bytes', () => {
  expect(sanitizeFileName('🎉'.repeat(300), 'xlsx')).toBe(`${'🎉'.repeat(60)}.xlsx`);
});

test('names a file after the first six words of a prompt', () => {
  expect(createFileName('A lighthouse, at dusk, in the style of Monet', 'png')).toBe(
    'a-lighthouse-at-dusk-in-the.png',
  );
});
