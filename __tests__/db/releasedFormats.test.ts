// The fixtures were written by version 1.0.0. Every later version must open them unchanged.
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findChatId, importBytes } from '../services/backup/support';
import {
  launchEngine,
  listTitles,
  readMessages,
  readTexts,
  sendText,
  type Engine,
} from '../services/chat/support/launchEngine';
import { createTestAdapters } from '../support/createTestAdapters';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

function launchWithDatabase(): Promise<Engine> {
  const adapters = createTestAdapters();
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite'), adapters.sqlite.filePath);
  return launchEngine(adapters);
}

async function launchWithArchive(): Promise<Engine> {
  const engine = await launchEngine();
  await importBytes(engine, readFileSync(path.join(FIXTURE_DIRECTORY, 'export-v1.zip')));
  return engine;
}

describe.each([
  ['database', launchWithDatabase],
  ['archive', launchWithArchive],
])('the version 1 %s', (_, launchWithFixture) => {
  test('lists its conversations in order', async () => {
    expect(listTitles(await launchWithFixture())).toEqual([
      'Pinned',
      'Météo à 東京',
      'Fruit prices',
    ]);
  });

  test('has its reply with reasoning and a file', async () => {
    const engine = await launchWithFixture();

    expect((await readMessages(engine, findChatId(engine, 'Fruit prices')))[1]).toMatchObject({
      text: 'Here.',
      reasoning: 'Easy.',
      artifacts: [{ fileName: 'fruits.csv', preview: { rowCount: 4 } }],
    });
  });

  test('has its edited message with attachments', async () => {
    const engine = await launchWithFixture();

    expect((await readMessages(engine, findChatId(engine, 'Météo à 東京')))[0]).toMatchObject({
      text: 'Edited question',
      versionIds: [expect.any(String), expect.any(String)],
      attachments: [{ kind: 'image' }, { text: 'Exam date: 14 May' }],
    });
  });

  test('is searchable', async () => {
    expect(
      await (await launchWithFixture()).conversations.searchConversations('meteo 東京'),
    ).toHaveLength(1);
  });

  test('accepts a new message', async () => {
    const engine = await launchWithFixture();
    const chatId = findChatId(engine, 'Pinned');

    await sendText(engine, chatId, 'Next');

    expect(await readTexts(engine, chatId)).toEqual(['Pinned', 'OK', 'Next', 'OK']);
  });
});
