import { parseServerUrl } from '@/adapters/native/parseServerUrl';

test.each([
  [undefined, null],
  ['', null],
  ['https://satchel.example/', 'https://satchel.example'],
])('parses the server address %j as %j', (value, expectedUrl) => {
  expect(parseServerUrl(value)).toBe(expectedUrl);
});

test('refuses a server address without TLS', () => {
  expect(() => parseServerUrl('http://satchel.example')).toThrow('must start with https://');
});
