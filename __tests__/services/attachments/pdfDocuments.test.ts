import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestAdapters } from '../../support/createTestAdapters';
import { attachFile } from './attachFile';

const PAGE_SIZE = { width: 595, height: 842, margin: 36 };

async function attachPrintedPdf(html: string): Promise<string | undefined> {
  const adapters = createTestAdapters();
  adapters.network.setAirplaneMode(true);
  return attachFile('exam.pdf', await adapters.pdf.printHtml(html, PAGE_SIZE), adapters);
}

test('reads the text layer of every page offline', async () => {
  const text = await attachPrintedPdf('<p>Exam date: 14 May<p style="break-before: page">Room 12');

  expect(text).toBe('Exam date: 14 May\nRoom 12');
});

test('reports a PDF without a text layer as a scan', async () => {
  const textPromise = attachPrintedPdf('<svg><circle cx="50" cy="50" r="40" /></svg>');

  await expect(textPromise).rejects.toMatchObject({ code: 'attachment_scanned' });
});

test('reports a password-protected PDF', async () => {
  const bytes = readFileSync(path.join(__dirname, 'fixtures/protected.pdf'));

  await expect(attachFile('exam.pdf', bytes)).rejects.toMatchObject({
    code: 'attachment_password_protected',
  });
});

test('reports a file that is not a PDF as unreadable', async () => {
  await expect(attachFile('exam.pdf', '<html>')).rejects.toMatchObject({
    code: 'attachment_unreadable',
  });
});
