import { readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { findChromium } from '../../cli/findChromium';
import type { CliResult } from './support/cliProcess';
import { createCliSuite, type TestCli } from './support/createCliSuite';
import { createFileReply, DONE_FRAME } from './support/startCliServer';

const createCli = createCliSuite();
const CSV_REPLY = createFileReply('csv', 'fruits.csv', 'fruit,price\napple,1.20');
const PDF_REPLY = createFileReply('pdf', 'note.pdf', '<h1>Café</h1>');

function requestFile(
  cli: TestCli,
  reply: object[],
  environment?: Record<string, string>,
): Promise<CliResult> {
  cli.server.replies.push(reply);
  return cli.runCommand(['ask', 'Make a file'], { environment });
}

test.each([
  ['xlsx', { sheets: [{ name: 'Budget', rows: [['Café', 2, '=B1*2']] }] }, 'xl/sharedStrings.xml'],
  ['docx', { title: 'Café', blocks: [{ type: 'paragraph', text: 'Open' }] }, 'word/document.xml'],
  [
    'pptx',
    { title: 'Café', slides: [{ title: 'Menu', bullets: ['Tea'] }] },
    'ppt/slides/slide1.xml',
  ],
])('writes a valid %s file and prints its path', async (kind, content, partName) => {
  const cli = await createCli();
  const expectedPath = path.join(cli.directory, `report.${kind}`);

  const result = await requestFile(cli, createFileReply(kind, 'report', content));

  expect(result).toEqual({ stdout: `${expectedPath}\n`, stderr: '', exitCode: 0 });
  expect(strFromU8(unzipSync(readFileSync(expectedPath))[partName]!)).toContain('Café');
});

test('prints a PDF with the installed Chromium', async () => {
  const cli = await createCli();

  await requestFile(cli, PDF_REPLY, { CHROMIUM_PATH: findChromium() });

  expect(readFileSync(path.join(cli.directory, 'note.pdf'), 'latin1')).toMatch(/^%PDF-/);
});

test('exits with 7 and reports that a PDF needs Chromium when it is missing', async () => {
  const cli = await createCli();

  const result = await requestFile(cli, PDF_REPLY, { CHROMIUM_PATH: 'missing-browser' });

  expect(result).toMatchObject({ exitCode: 7, stderr: expect.stringContaining('need Chromium') });
});

test('writes the image of a media model, named after the prompt', async () => {
  const cli = await createCli();
  const media = { kind: 'image', mimeType: 'image/gif', base64: btoa('GIF89a') };
  cli.server.replies.push([{ type: 'delta', media }, DONE_FRAME]);

  await cli.runCommand(['ask', '--model', 'image', 'A lighthouse']);

  expect(readFileSync(path.join(cli.directory, 'a-lighthouse.gif'), 'utf8')).toBe('GIF89a');
});

test('never overwrites a file or follows a symbolic link', async () => {
  const cli = await createCli();
  writeFileSync(path.join(cli.directory, 'fruits.csv'), 'original');
  symlinkSync('target.csv', path.join(cli.directory, 'fruits-2.csv'));

  await requestFile(cli, CSV_REPLY);

  expect(readFileSync(path.join(cli.directory, 'fruits.csv'), 'utf8')).toBe('original');
  expect(readdirSync(cli.directory).sort()).toEqual(['fruits-2.csv', 'fruits-3.csv', 'fruits.csv']);
});

test('keeps a file name with parent segments inside the output directory', async () => {
  const cli = await createCli();
  cli.server.replies.push(createFileReply('csv', '../../escape.csv', 'a,b\n1,2'));

  await cli.runCommand(['ask', '--output-directory', 'out/nested', 'Make a file']);

  expect(readdirSync(cli.directory, { recursive: true }).sort()).toEqual([
    'out',
    'out/nested',
    'out/nested/escape.csv',
  ]);
});

test('exits with 7 before sending when the output directory is a file', async () => {
  const cli = await createCli();
  writeFileSync(path.join(cli.directory, 'existing-file'), '');

  const { exitCode } = await cli.runCommand(['ask', '-o', 'existing-file', 'Make a file']);

  expect([exitCode, cli.server.frames]).toEqual([7, []]);
});

test('sends invalid content back to the model and writes the repaired file', async () => {
  const cli = await createCli();
  cli.server.replies.push(createFileReply('xlsx', 'fruits.xlsx', { sheets: 5 }));

  await requestFile(cli, CSV_REPLY);

  expect(readdirSync(cli.directory)).toEqual(['fruits.csv']);
});

test('names the option to use when the model cannot make the requested media', async () => {
  const cli = await createCli();

  const { stderr } = await requestFile(cli, createFileReply('image', 'a.png', 'A lighthouse'));

  expect(stderr).toContain('This model can’t make images. Run "satchel models"');
});
