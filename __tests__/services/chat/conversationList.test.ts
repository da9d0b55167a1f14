import { launchEngine, listTitles, sendText, type Engine } from './support/launchEngine';
import { launchWithFiles } from './support/launchWithFiles';
import { seedConversation } from './support/seedConversation';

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

function getOldestConversationId(engine: Engine): string {
  return engine.conversations.store.getState().conversations.at(-1)?.id ?? '';
}

test('moves a conversation to the top when it receives a message', async () => {
  const engine = await launchWithConversations(3);

  await sendText(engine, getOldestConversationId(engine), 'Hi');

  expect(listTitles(engine)).toEqual(['Chat 0', 'Chat 2', 'Chat 1']);
});

test('puts pinned conversations first', async () => {
  const engine = await launchWithConversations(3);

  await engine.conversations.updateConversation(getOldestConversationId(engine), {
    isPinned: true,
  });

  expect(listTitles(engine)).toEqual(['Chat 0', 'Chat 2', 'Chat 1']);
});

test('keeps its order after a rename', async () => {
  const engine = await launchWithConversations(2);

  await engine.conversations.updateConversation(getOldestConversationId(engine), {
    title: ' Trip ',
  });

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

  expect(engine.conversations.store.getState().conversations).toMatchObject([{ artifactCount: 1 }]);
});
