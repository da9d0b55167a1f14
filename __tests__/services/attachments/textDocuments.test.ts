import { createAttachmentService } from '@/services/attachments/createAttachmentService';
import { MAX_DOCUMENT_BYTES } from '@/services/attachments/limits';

import { createTestAdapters } from '../../support/createTestAdapters';
import { attachFile } from './attachFile';

const CSV_TEXT = 'produit;prix\ncafé crème;3,50\nthé à la menthe;2,80';

test.each([
  ['UTF-8', Buffer.from(CSV_TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${CSV_TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CSV_TEXT, 'latin1')],
  ['CRLF line endings', Buffer.from(CSV_TEXT.replaceAll('\n', '\r\n'))],
  ['CR line endings', Buffer.from(CSV_TEXT.replaceAll('\n', '\r'))],
])('reads a semicolon CSV saved with %s', async (_, bytes) => {
  expect(await attachFile('prix.csv', bytes)).toBe(CSV_TEXT);
});

test('reads the euro sign and curly quotes of Windows-1252', async () => {
  const bytes = Buffer.from('The \x93large\x94 coffee costs 4 \x80 at the station.', 'latin1');

  expect(await attachFile('note.txt', bytes)).toBe('The “large” coffee costs 4 € at the station.');
});

test.each(['notes.md', 'NOTES.TXT', 'data.2027.json'])('reads %s as text', async (fileName) => {
  expect(await attachFile(fileName, '日本語のメモ')).toBe('日本語のメモ');
});

test.each([
  ['attachment_unsupported', 'report.doc', 'text'],
  ['attachment_unsupported', 'txt', 'text'],
  ['attachment_empty', 'empty.docx', ''],
  ['attachment_empty', 'blank.txt', ' \r\n'],
  ['attachment_binary', 'photo.txt', '\x01\x00\x00\x02\x00\x03PNG\x00\x00\x00'],
])('fails with %s for %s', async (code, fileName, content) => {
  await expect(attachFile(fileName, content)).rejects.toMatchObject({ code, params: { fileName } });
});

test('rejects a file over MAX_DOCUMENT_BYTES', async () => {
  const attachmentPromise = attachFile('large.txt', new Uint8Array(MAX_DOCUMENT_BYTES + 1));

  await expect(attachmentPromise).rejects.toMatchObject({ code: 'attachment_too_large' });
});

test('rejects an oversized file whose picker reports a size of 0', async () => {
  const adapters = createTestAdapters();
  adapters.pickers.queueFile('large.txt', new Uint8Array(MAX_DOCUMENT_BYTES + 1)).bytes = 0;

  const attachmentPromise = createAttachmentService({ adapters }).pickDocument();

  await expect(attachmentPromise).rejects.toMatchObject({ code: 'attachment_too_large' });
});

test('reports a full disk instead of a damaged file', async () => {
  const adapters = createTestAdapters();
  adapters.files.setFreeBytes(0);

  await expect(attachFile('a.txt', 'text', adapters)).rejects.toMatchObject({ code: 'disk_full' });
});

test('deletes the temporary copy after reading it', async () => {
  const adapters = createTestAdapters();

  await attachFile('note.txt', 'text', adapters);

  expect(await adapters.files.listDirectory('tmp')).toEqual([]);
});

test('passes the chosen file name to onReadStart', async () => {
  const adapters = createTestAdapters();
  adapters.pickers.queueFile('note.txt', 'text');
  const onReadStart = jest.fn();

  await createAttachmentService({ adapters }).pickDocument(onReadStart);

  expect(onReadStart.mock.calls).toEqual([['note.txt']]);
});

test('returns null when the user cancels', async () => {
  const service = createAttachmentService({ adapters: createTestAdapters() });

  expect(await service.pickDocument()).toBeNull();
});
