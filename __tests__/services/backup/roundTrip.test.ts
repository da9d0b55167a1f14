import { randomBytes } from 'node:crypto';

import { strFromU8, unzipSync, zipSync } from 'fflate';

import { createCallEvent, createTextEvent, FINISH } from '../chat/support/fakeProvider';
import {
  launchChat,
  launchEngine,
  listTitles,
  readMessages,
  readTexts,
  sendText,
  waitForActiveText,
} from '../chat/support/launchEngine';
import { IMAGE_MODEL } from '../chat/support/testModels';
import {
  exportBytes,
  findChatId,
  importBytes,
  launchWithSampleData,
  readVisibleData,
} from './support';

async function launchWithImport(bytes: Uint8Array) {
  const engine = await launchEngine();
  await importBytes(engine, bytes);
  return engine;
}

describe('export', () => {
  test.each([
    ['each conversation as Markdown', ' Fruit prices.md', 'Here.\n\n*File: fruits.csv*'],
    ['each artifact under its file name', '/fruits.csv', 'banana,0.50'],
  ])('contains %s', async (_name, pathSuffix, expectedText) => {
    const entries = unzipSync(await exportBytes(await launchWithSampleData()));

    const texts = Object.entries(entries)
      .filter(([path]) => path.endsWith(pathSuffix))
      .map(([, bytes]) => strFromU8(bytes));
    expect(texts).toEqual([expect.stringContaining(expectedText)]);
  });

  test('contains no secret', async () => {
    const engine = await launchWithSampleData();
    await engine.adapters.secrets.setSecret('openRouterKey', 'sk-or-secret');

    const entries = Object.values(unzipSync(await exportBytes(engine)));

    expect(entries.map((bytes) => strFromU8(bytes)).join('')).not.toContain('sk-or-secret');
  });

  test('omits a deleted conversation', async () => {
    const source = await launchWithSampleData();
    await source.conversations.deleteConversations([findChatId(source, 'Fruit prices')]);

    const target = await launchWithImport(await exportBytes(source));

    expect(listTitles(target)).toEqual(['Pinned', 'Météo à 東京']);
  });

  test('stores a streaming reply as stopped', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueOpenStream().writeEvents(createTextEvent('Partial'));
    await engine.chat.sendMessage(chatId, { text: 'Hi' });
    await waitForActiveText(engine, chatId, 'Partial');

    const target = await launchWithImport(await exportBytes(engine));

    expect((await readMessages(target, chatId))[1]?.status).toBe('stopped');
  });

  test('keeps the record of an artifact whose file is missing', async () => {
    const source = await launchWithSampleData();
    await source.adapters.files.deletePath('artifacts');

    const target = await launchWithImport(await exportBytes(source));

    expect(await target.artifacts.listArtifacts(['csv'], 10)).toHaveLength(1);
  });

  test('writes a large file in chunks', async () => {
    const { engine, chatId } = await launchChat(IMAGE_MODEL);
    const bytes = new Uint8Array(randomBytes(5_000_000));
    engine.provider.queueReply(
      { type: 'media', kind: 'image', mimeType: 'image/png', bytes },
      FINISH,
    );
    await sendText(engine, chatId, 'Noise');
    const appendBytes = jest.spyOn(engine.adapters.files, 'appendBytes');

    await exportBytes(engine);

    const chunkLengths = appendBytes.mock.calls.map(([, chunk]) => chunk.length);
    const totalLength = chunkLengths.reduce((sum, length) => sum + length, 0);
    expect(totalLength).toBeGreaterThan(bytes.length);
    expect(Math.max(...chunkLengths)).toBeLessThan(2_000_000);
  });

  test('reports its progress', async () => {
    const engine = await launchWithSampleData();
    const progressValues: unknown[] = [];
    engine.backup.store.subscribe(({ operation }) => progressValues.push(operation?.progress));

    await exportBytes(engine);

    expect(progressValues).toEqual([0, 0.33, 0.66, 1, undefined]);
  });

  test('leaves no partial archive on a full disk', async () => {
    const engine = await launchWithSampleData();
    engine.adapters.files.setFreeBytes(100);

    await expect(exportBytes(engine)).rejects.toMatchObject({ code: 'disk_full' });

    expect(await engine.adapters.files.listDirectory('tmp')).toEqual([]);
  });

  test('rejects with backup_empty when there is no conversation', async () => {
    await expect(exportBytes(await launchEngine())).rejects.toMatchObject({ code: 'backup_empty' });
  });
});

describe('import', () => {
  test('restores everything that the exporting device shows', async () => {
    const source = await launchWithSampleData();

    const target = await launchWithImport(await exportBytes(source));

    expect(await readVisibleData(target)).toEqual(await readVisibleData(source));
  });

  test('is idempotent', async () => {
    const source = await launchWithSampleData();
    const bytes = await exportBytes(source);
    const target = await launchWithImport(bytes);

    const summary = await importBytes(target, bytes);

    expect(summary).toEqual({ importedCount: 0, skippedCount: 3 });
    expect(await readVisibleData(target)).toEqual(await readVisibleData(source));
  });

  test('makes the text searchable', async () => {
    const target = await launchWithImport(await exportBytes(await launchWithSampleData()));

    expect(await target.conversations.searchConversations('edited')).toHaveLength(1);
  });

  test('restores a file that is itself a ZIP', async () => {
    const { engine, chatId } = await launchChat();
    const content = { sheets: [{ name: 'Budget', rows: [['Rent', 900]] }] };
    engine.provider.queueReply(
      createCallEvent({ kind: 'xlsx', fileName: 'a.xlsx', content }),
      FINISH,
    );
    const { artifacts } = await sendText(engine, chatId, 'Spreadsheet');

    const target = await launchWithImport(await exportBytes(engine));

    expect(artifacts).toHaveLength(1);
    expect(await readVisibleData(target)).toEqual(await readVisibleData(engine));
  });

  test('reads an archive that was extracted and compressed again', async () => {
    const source = await launchWithSampleData();
    const entries = Object.entries(unzipSync(await exportBytes(source))).flatMap(
      ([name, bytes]) => [
        [`satchel/${name.normalize('NFD')}`, bytes],
        [`__MACOSX/satchel/${name.replace(/[^/]+$/, '._$&')}`, new Uint8Array(4)],
      ],
    );

    const target = await launchWithImport(zipSync(Object.fromEntries(entries)));

    expect(await readVisibleData(target)).toEqual(await readVisibleData(source));
  });

  test('extends a conversation with the messages of a later export', async () => {
    const { engine, chatId } = await launchChat();
    await sendText(engine, chatId, 'First');
    const target = await launchWithImport(await exportBytes(engine));
    await sendText(engine, chatId, 'Second');

    await importBytes(target, await exportBytes(engine));

    expect(await readTexts(target, chatId)).toEqual(['First', 'OK', 'Second', 'OK']);
  });

  test('keeps both continuations, as versions, when the devices have diverged', async () => {
    const { engine, chatId } = await launchChat();
    await sendText(engine, chatId, 'First');
    const target = await launchWithImport(await exportBytes(engine));
    const sourceReply = await sendText(engine, chatId, 'On the source');
    const targetReply = await sendText(target, chatId, 'On the target');

    await importBytes(target, await exportBytes(engine));

    expect((await readMessages(target, chatId)).slice(2)).toMatchObject([
      { text: 'On the target', versionIds: [targetReply.parentId, sourceReply.parentId] },
      { text: 'OK' },
    ]);
  });

  test('resolves to null when the user cancels', async () => {
    expect(await (await launchEngine()).backup.importConversations()).toBeNull();
  });
});
