import { readFileSync } from 'node:fs';

import { markConversationsDeleted } from '@/db/conversationRepository';

import {
  attachImage,
  createConversation,
  relaunchAfterKill,
  type Engine,
} from './support/launchEngine';
import { launchWithFiles } from './support/launchWithFiles';

async function listStoredFiles({ adapters: { files } }: Engine): Promise<string[]> {
  return [
    ...(await files.listDirectory('artifacts')),
    ...(await files.listDirectory('attachments')),
  ];
}

describe('deletion', () => {
  test('removes the artifact and attachment files', async () => {
    const { engine, chatId } = await launchWithFiles();

    await engine.conversations.deleteConversations([chatId]);

    expect(await listStoredFiles(engine)).toEqual([]);
  });

  test("keeps other conversations' files", async () => {
    const { engine } = await launchWithFiles();

    await engine.conversations.deleteConversations([await createConversation(engine)]);

    expect(await listStoredFiles(engine)).toHaveLength(2);
  });

  test('is completed at launch after an interruption', async () => {
    const { engine, chatId } = await launchWithFiles();
    await engine.database.transaction((session) => markConversationsDeleted(session, [chatId], 1));

    expect(await listStoredFiles(await relaunchAfterKill(engine))).toEqual([]);
  });

  test('of all conversations leaves no text in the database file', async () => {
    const { engine } = await launchWithFiles();

    await engine.conversations.deleteAllConversations();
    await engine.dispose();

    // The suffix also matches the term in the search index, which is lower-case.
    expect(readFileSync(engine.adapters.sqlite.filePath, 'latin1')).not.toMatch(/nzibar/);
  });
});

test('launch deletes only the files that have no row', async () => {
  const { engine } = await launchWithFiles();
  const expectedFiles = await listStoredFiles(engine);
  await engine.adapters.files.writeBytes('artifacts/orphan.csv', new Uint8Array(1));
  await attachImage(engine);

  expect(expectedFiles).toHaveLength(2);
  expect(await listStoredFiles(await relaunchAfterKill(engine))).toEqual(expectedFiles);
});
