import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readDraft, writeDraft } from '@/services/chat/conversations/drafts';
import { quarantineDatabase } from '@/services/recovery/quarantine';

import { createTestAdapters, type TestAdapters } from '../../support/createTestAdapters';
import { createTestServices } from '../../support/createTestServices';

const CORRUPT_CONTENT = 'not a database'.repeat(1000);

function createCorruptDevice(): TestAdapters {
  const adapters = createTestAdapters();
  writeFileSync(adapters.sqlite.filePath, CORRUPT_CONTENT);
  return adapters;
}

function readDataFile({ dataDirectory }: TestAdapters, filePath: string): string {
  return readFileSync(path.join(dataDirectory, filePath), 'utf8');
}

test.each(['', '-wal', '-shm', '-journal'])('keeps satchel.db%s unchanged', async (suffix) => {
  const adapters = createCorruptDevice();
  writeFileSync(adapters.sqlite.filePath + suffix, CORRUPT_CONTENT);

  await quarantineDatabase(adapters);
  await createTestServices(adapters);

  expect(readDataFile(adapters, `quarantine/1/satchel.db${suffix}`)).toBe(CORRUPT_CONTENT);
});

test.each(['artifacts/a.csv', 'attachments/b.jpg'])(
  'keeps %s through the orphan cleanup of the next launch',
  async (filePath) => {
    const adapters = createCorruptDevice();
    await adapters.files.writeBytes(filePath, Buffer.from('content'));

    await quarantineDatabase(adapters);
    await createTestServices(adapters);

    expect(readDataFile(adapters, `quarantine/1/${filePath}`)).toBe('content');
  },
);

test('keeps the secrets through the next launch', async () => {
  const adapters = createCorruptDevice();
  await adapters.secrets.setSecret('sessionToken', 'token');

  await quarantineDatabase(adapters);
  await createTestServices(adapters);

  expect(await adapters.secrets.getSecret('sessionToken')).toBe('token');
});

test('keeps the secrets when the first launch with an empty database fails', async () => {
  const adapters = createCorruptDevice();
  await adapters.secrets.setSecret('sessionToken', 'token');
  await quarantineDatabase(adapters);
  const open = () => Promise.reject(new Error('database or disk is full'));
  await createTestServices({ ...adapters, sqlite: { ...adapters.sqlite, open } }).catch(() => {});

  await createTestServices(adapters);

  expect(await adapters.secrets.getSecret('sessionToken')).toBe('token');
});

test('moves drafts from the key-value store to the quarantine', async () => {
  const adapters = createCorruptDevice();
  writeDraft(adapters.keyValue, 'chat', 'Unsent');

  await quarantineDatabase(adapters);

  expect(readDraft(adapters.keyValue, 'chat')).toBe('');
  expect(readDataFile(adapters, 'quarantine/1/drafts.json')).toBe('{"draft.chat":"Unsent"}');
});

test('does not overwrite an earlier quarantine', async () => {
  const adapters = createCorruptDevice();
  await quarantineDatabase(adapters);
  writeFileSync(adapters.sqlite.filePath, 'corrupt again');

  await quarantineDatabase(adapters);

  expect(readDataFile(adapters, 'quarantine/1/satchel.db')).toBe(CORRUPT_CONTENT);
  expect(readDataFile(adapters, 'quarantine/2/satchel.db')).toBe('corrupt again');
});

test('leaves the database in place when a file cannot be moved', async () => {
  const adapters = createCorruptDevice();
  await adapters.files.writeBytes('artifacts/a.csv', Buffer.from('content'));
  adapters.files.movePath = () => Promise.reject(new Error('rename failed'));

  await expect(quarantineDatabase(adapters)).rejects.toThrow('rename failed');

  await expect(createTestServices(adapters)).rejects.toMatchObject({ code: 'database_corrupt' });
});
