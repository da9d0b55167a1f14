import { readFileSync } from 'node:fs';

import { markConversationsDeleted } from '@/db/conversationRepository';

import { waitUntil } from '../../support/waitUntil';
import { createCallEvent, createTextEvent, FINISH } from './support/fakeProvider';
import {
  attachImage,
  createConversation,
  launchChat,
  launchEngine,
  listTitles,
  openTranscript,
  relaunchAfterKill,
  sendText,
  type Engine,
} from './support/launchEngine';
import { seedConversation } from './support/seedConversation';
import { VISION_MODEL } from './support/testModels';

async function launchWithConversations(conversationCount: number): Promise<Engine> {
  const engine = await launchEngine();
  await engine.database.transaction(async (session) => {
    for (let index = 0; index < conversationCount; index += 1) {
      await seedConversation(session, [], { title: `Chat ${index}`, updatedAt: index });
    }
  });
  await engine.conversations.refreshAllConversations();
  return engine;
}

async function launchWithFiles() {
  const { engine, chatId } = await launchChat(VISION_MODEL);
  engine.provider.queueReply(createCallEvent(), FINISH);
  await sendText(engine, chatId, 'Zanzibar', [await attachImage(engine)]);
  return { engine, chatId };
}

async function listStoredFiles({ adapters: { files } }: Engine): Promise<string[]> {
  return [
    ...(await files.listDirectory('artifacts')),
    ...(await files.listDirectory('attachments')),
  ];
}

function getOldestId(engine: Engine): string {
  return engine.conversations.store.getState().conversations.at(-1)?.id ?? '';
}

describe('the list', () => {
  test('moves a conversation to the top when it gets a message', async () => {
    const engine = await launchWithConversations(3);

    await sendText(engine, getOldestId(engine), 'Hi');

    expect(listTitles(engine)).toEqual(['Chat 0', 'Chat 2', 'Chat 1']);
  });

  test('puts pinned conversations first', async () => {
    const engine = await launchWithConversations(3);

    await engine.conversations.updateConversation(getOldestId(engine), { isPinned: true });

    expect(listTitles(engine)).toEqual(['Chat 0', 'Chat 2', 'Chat 1']);
  });

  test('keeps its order after a rename', async () => {
    const engine = await launchWithConversations(2);

    await engine.conversations.updateConversation(getOldestId(engine), { title: ' Trip ' });

    expect(listTitles(engine)).toEqual(['Chat 1', 'Trip']);
  });

  test('loads one page at a time', async () => {
    const engine = await launchWithConversations(45);
    const firstPage = engine.conversations.store.getState();

    await engine.conversations.loadMore();

    const { conversations, hasMore } = engine.conversations.store.getState();
    expect([firstPage.conversations.length, firstPage.hasMore]).toEqual([30, true]);
    expect([conversations.length, hasMore]).toEqual([45, false]);
  });

  test('counts the files of each conversation', async () => {
    const { engine } = await launchWithFiles();

    expect(engine.conversations.store.getState().conversations).toMatchObject([
      { artifactCount: 1 },
    ]);
  });
});

describe('a transcript', () => {
  async function openLongTranscript() {
    const engine = await launchEngine();
    const texts = Array.from({ length: 120 }, (_, index) => String(index));
    const { chatId, messageIds } = await engine.database.transaction((session) =>
      seedConversation(session, texts),
    );
    const transcript = await openTranscript(engine, chatId);
    const getTexts = () => transcript.store.getState().messages.map(({ text }) => text);
    return { transcript, texts, messageIds, getTexts };
  }

  test('opens with the newest page', async () => {
    const { transcript, texts, getTexts } = await openLongTranscript();

    expect(getTexts()).toEqual(texts.slice(-50));
    expect(transcript.store.getState().hasEarlier).toBe(true);
  });

  test('loads overlapping requests for earlier pages without duplicates', async () => {
    const { transcript, texts, getTexts } = await openLongTranscript();

    await Promise.all([1, 2, 3].map(transcript.loadEarlier));

    expect(getTexts()).toEqual(texts);
    expect(transcript.store.getState().hasEarlier).toBe(false);
  });

  test('loads the pages up to a revealed message', async () => {
    const { transcript, texts, messageIds, getTexts } = await openLongTranscript();

    await transcript.revealMessage(messageIds[10] ?? '');

    expect(getTexts()).toEqual(texts.slice(6));
  });

  test('shows a file that was saved from a reply', async () => {
    const { engine, chatId } = await launchChat();
    const reply = await sendText(engine, chatId, 'Hi');
    const { store } = await openTranscript(engine, chatId);

    await engine.artifacts.saveReply(reply, 'docx');

    const artifact = await waitUntil(() => store.getState().messages[1]?.artifacts[0]);
    expect(artifact.kind).toBe('docx');
  });

  test('becomes missing when its conversation is deleted', async () => {
    const { engine, chatId } = await launchChat();
    const { store } = await openTranscript(engine, chatId);

    await engine.conversations.deleteConversations([chatId]);

    expect(store.getState().status).toBe('missing');
  });
});

describe('deletion', () => {
  test('removes the files and the draft', async () => {
    const { engine, chatId } = await launchWithFiles();
    engine.conversations.saveDraft(chatId, 'Draft');

    await engine.conversations.deleteConversations([chatId]);

    expect(await listStoredFiles(engine)).toEqual([]);
    expect(engine.conversations.getDraft(chatId)).toBe('');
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

    expect(readFileSync(engine.adapters.sqlite.filePath, 'latin1')).not.toMatch(/nzibar/);
  });
});

test('launch deletes only the files that have no row', async () => {
  const { engine } = await launchWithFiles();
  const expectedFiles = await listStoredFiles(engine);
  await engine.adapters.files.writeBytes('artifacts/orphan.csv', new Uint8Array(1));
  await attachImage(engine);

  expect(await listStoredFiles(await relaunchAfterKill(engine))).toEqual(expectedFiles);
});

test('a draft survives a restart', async () => {
  const { engine, chatId } = await launchChat();

  engine.conversations.saveDraft(chatId, 'Unsent');

  expect((await relaunchAfterKill(engine)).conversations.getDraft(chatId)).toBe('Unsent');
});

test('a draft keeps its attachments apart from those of other conversations', async () => {
  const { engine, chatId } = await launchChat();
  const image = await attachImage(engine);

  engine.conversations.saveDraftAttachments(chatId, [image]);
  engine.conversations.saveDraftAttachments(await createConversation(engine), []);

  expect(engine.conversations.getDraftAttachments(chatId)).toEqual([image]);
});

describe('sharing as Markdown', () => {
  async function shareMarkdown(question: string, answer: string): Promise<string> {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createTextEvent(answer), FINISH);
    await sendText(engine, chatId, question);
    await engine.conversations.shareConversation(chatId, 'markdown');
    return new TextDecoder().decode(engine.adapters.sharing.sharedFiles[0]?.bytes);
  }

  test('includes the title and the authors, without reasoning', async () => {
    expect(await shareMarkdown('2*2?', '<think>Easy</think>4')).toBe(
      '# 2\\*2?\n\n## You\n\n2*2?\n\n## Tool model\n\n4\n',
    );
  });

  test('closes a code block that a message left open', async () => {
    expect(await shareMarkdown('Code', '```js\nlet a')).toMatch(/let a\n```\n$/);
  });
});
