import { getFileProgress } from '@/services/artifacts/getFileProgress';

test('returns empty progress until the kind is complete', () => {
  expect(getFileProgress('{"kind":"xl')).toEqual({ kind: null, fileName: null, itemCount: 0 });
});

test('returns a null fileName until the name is complete', () => {
  expect(getFileProgress('{"kind":"csv","fileName":"fru').fileName).toBeNull();
});

test('returns the sanitised fileName', () => {
  expect(getFileProgress('{"kind":"xlsx","fileName":"a/b",').fileName).toBe('a b.xlsx');
});

test.each([
  ['csv', '"a,b\\n1,2\\n3', 2],
  ['xlsx', '{"sheets":[{"rows":[["a"],["b"], ["c', 3],
  ['docx', '{"blocks":[{"type":"heading","text":"A"},{"type":"para', 2],
  ['pptx', '{"title":"Deck","slides":[{"title":"A"},{"title":"B', 2],
  ['pptx', '"{\\"title\\":\\"Deck\\",\\"slides\\":[{\\"title\\":\\"A', 1],
  ['pdf', '"<h1>A</h1><p>B</p><table><tr>', 3],
])('counts the items of partial %s content %s', (kind, content, itemCount) => {
  expect(getFileProgress(`{"kind":"${kind}","content":${content}`).itemCount).toBe(itemCount);
});
