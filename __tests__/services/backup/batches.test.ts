import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { selectConversationSizes } from '@/db/selectConversationSizes';
import { groupIntoBatches, MAX_BATCH_BYTES } from '@/services/backup/groupIntoBatches';
import type { ArchivedConversation, Manifest } from '@/services/backup/archiveFormat';

import { createCallEvent, FINISH } from '../chat/support/fakeProvider';
import {
  createDocument,
  launchChat,
  launchEngine,
  readTexts,
  sendText,
  waitForReply,
} from '../chat/support/launchEngine';
import { seedConversation } from '../chat/support/seedConversation';
import { exportBytes, importBytes, readVisibleData } from './support';

function editJsonEntry<Json>(
  bytes: Uint8Array,
  entryName: string,
  applyEdit: (json: Json) => void,
): Uint8Array {
  const entries = unzipSync(bytes);
  const json = JSON.parse(strFromU8(entries[entryName] ?? new Uint8Array()));
  applyEdit(json);
  return zipSync({ ...entries, [entryName]: strToU8(JSON.stringify(json)) });
}

/** The archived messages are First, OK, Edited, OK; the first two are an inactive version. */
async function exportEditedChat(): Promise<{ bytes: Uint8Array; chatId: string }> {
  const { engine, chatId } = await launchChat();
  const { parentId } = await sendText(engine, chatId, 'First');
  await waitForReply(await engine.chat.editMessage(parentId ?? '', 'Edited'));
  return { bytes: await exportBytes(engine), chatId };
}

test('groupIntoBatches fills a batch up to MAX_BATCH_BYTES and isolates a larger item', () => {
  const [half, double] = [MAX_BATCH_BYTES / 2, MAX_BATCH_BYTES * 2];

  const batches = groupIntoBatches([half, half, 1, double, 0], (bytes) => bytes);

  expect(batches).toEqual([[half, half], [1], [double], [0]]);
});

test('selectConversationSizes counts text, attachments and artifact content', async () => {
  const { engine, chatId } = await launchChat();
  const text = 'a'.repeat(5000);
  engine.provider.queueReply(
    createCallEvent({ kind: 'csv', fileName: 'a.csv', content: text }),
    FINISH,
  );
  await sendText(engine, chatId, text, [createDocument(text)]);

  const sizes = await engine.database.read(selectConversationSizes);

  expect(sizes.get(chatId)).toBeGreaterThan(3 * text.length);
});

test('restores conversations that span several batches', async () => {
  const source = await launchEngine();
  await source.database.transaction(async (session) => {
    for (const messageCount of [0, 2, 300, 2, 300, 700, 1]) {
      const texts = Array.from({ length: messageCount }, (_, index) => `${index} `.repeat(20));
      await seedConversation(session, texts, { title: `${messageCount} messages` });
    }
  });
  await source.conversations.refreshAllConversations();
  const target = await launchEngine();

  await importBytes(target, await exportBytes(source));

  expect(await readVisibleData(target)).toEqual(await readVisibleData(source));
});

test('skips the repetition of an id in the manifest', async () => {
  const { bytes, chatId } = await exportEditedChat();
  const editedBytes = editJsonEntry<Manifest>(bytes, 'manifest.json', ({ conversationIds }) => {
    conversationIds.push(chatId);
  });

  const summary = await importBytes(await launchEngine(), editedBytes);

  expect(summary).toEqual({ importedCount: 1, skippedCount: 1 });
});

test.each([
  ['no active message', [], ['First', 'OK']],
  ['two active branches', [0, 1, 2, 3], ['Edited', 'OK']],
  ['an inactive parent', [3], ['Edited', 'OK']],
  ['an inactive leaf', [0], ['First', 'OK']],
])('activates one whole branch of a conversation with %s', async (_, activeIndexes, expected) => {
  const { bytes, chatId } = await exportEditedChat();
  const entryName = `conversations/${chatId}.json`;
  const editedBytes = editJsonEntry<ArchivedConversation>(bytes, entryName, ({ messages }) => {
    messages.forEach((message, index) => {
      message.isActive = activeIndexes.some((activeIndex) => activeIndex === index);
    });
  });
  const engine = await launchEngine();

  await importBytes(engine, editedBytes);

  expect(await readTexts(engine, chatId)).toEqual(expected);
});

test('stores an archived null character as U+FFFD', async () => {
  const { bytes, chatId } = await exportEditedChat();
  const entryName = `conversations/${chatId}.json`;
  const editedBytes = editJsonEntry<ArchivedConversation>(bytes, entryName, ({ messages }) => {
    for (const message of messages) message.text = 'a\0b';
  });
  const engine = await launchEngine();

  await importBytes(engine, editedBytes);

  expect(await readTexts(engine, chatId)).toEqual(['a\uFFFDb', 'a\uFFFDb']);
});
