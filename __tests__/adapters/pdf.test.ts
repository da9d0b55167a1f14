import { File, Paths } from 'expo-file-system';
import { extractText, isPasswordProtected } from 'expo-pdf-text-extract';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createNativePdf } from '@/adapters/native/pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-pdf-text-extract', () => ({
  extractText: jest.fn(),
  isPasswordProtected: jest.fn(),
}));

const A4 = { width: 595.28, height: 841.89, margin: 48 };
const pdf = createNativePdf({ getUri: (path) => `file:///data/${path}` });
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  printedFile.write(Uint8Array.of(1, 2));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('returns the bytes of the printed file', async () => {
  expect([...(await pdf.printHtml('<p>Invoice</p>', A4))]).toEqual([1, 2]);
});

test('deletes the printed file from the cache', async () => {
  await pdf.printHtml('<p>Invoice</p>', A4);

  expect(printedFile.exists).toBe(false);
});

test('passes the margin in the form that the platform reads', async () => {
  await pdf.printHtml('<p>Invoice</p>', A4);

  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject(
    Platform.OS === 'ios'
      ? { html: '<p>Invoice</p>', margins: { top: 48, right: 48, bottom: 48, left: 48 } }
      : { html: expect.stringContaining('@page { margin: 48pt }') },
  );
});

test.each([
  [false, 'Text of file:///data/tmp/a'],
  [true, null],
])('extracts text when isPasswordProtected is %s as %j', async (isProtected, expectedText) => {
  jest.mocked(isPasswordProtected).mockResolvedValue(isProtected);
  jest.mocked(extractText).mockImplementation(async (uri) => `Text of ${uri}`);

  expect(await pdf.extractText('tmp/a')).toBe(expectedText);
});
