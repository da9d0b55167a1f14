import fc from 'fast-check';

import { MAX_JOINED_HIT_COUNT } from '@/db/selectSearchMatches';
import type { SearchResult } from '@/services/chat/ConversationService';

import { launchChat, launchEngine, sendText } from './support/launchEngine';
import { seedConversation } from './support/seedConversation';

function formatExcerpt({ excerpt }: SearchResult): string {
  return excerpt.map(({ text, isMatch }) => (isMatch ? `«${text}»` : text)).join('');
}

async function searchTexts(texts: string[], query: string): Promise<string[]> {
  const engine = await launchEngine();
  await engine.database.transaction(async (session) => {
    for (const [index, text] of texts.entries()) {
      await seedConversation(session, [text], { updatedAt: -index });
    }
  });
  return (await engine.conversations.searchConversations(query)).map(formatExcerpt);
}

test.each([
  ['BUDGET', 'The budget is ready', 'The «budget» is ready'],
  ['bud', 'The budget is ready', 'The «bud»get is ready'],
  ['b', 'The budget', 'The «b»udget'],
  ['ready the', 'The budget is ready', '«The» budget is «ready»'],
  ['meteo', 'La Météo', 'La «Météo»'],
  ['météo', 'La me\u0301te\u0301o', 'La «me\u0301te\u0301o»'],
  ['É', 'un ete', 'un «e»te'],
  ['strasse', 'Die Straße', 'Die «Straße»'],
  ['москва', 'МОСКВА', '«МОСКВА»'],
  ["l'été", 'Voici l’été', 'Voici «l’été»'],
  ['京', '東京に行きます', '東«京»に行きます'],
  ['東京', '明日東京に行きます', '明日«東京»に行きます'],
  ['pdf', '请给我ＰＤＦ文件', '请给我«ＰＤＦ»文件'],
  ['서울', '나는서울에서', '나는«서울»에서'],
  ['مرحبا', 'مَرْحَبًا بك', '«مَرْحَبًا» بك'],
  ['c++', 'Learn C++ today', 'Learn «C++» today'],
  ['50%', 'Up 50% now', 'Up «50%» now'],
  ['"', 'Say "hi', 'Say «"»hi'],
  ['*', '2 * 3', '2 «*» 3'],
  ['NOT', 'It is not', 'It is «not»'],
  ['❤', 'I ❤️ it', 'I «❤️» it'],
  ['bold', '## A **bold** move', 'A «bold» move'],
])('finds %s in %s', async (query, text, expectedExcerpt) => {
  expect(await searchTexts([text, 'xyz'], query)).toEqual([expectedExcerpt]);
});

test.each([
  ['c++', 'Learn C today'],
  ['東京', '京都の東'],
  ['budget plan', 'The budget'],
  ['%', 'Anything'],
  [' ', 'Anything'],
])('does not find "%s" in %s', async (query, text) => {
  expect(await searchTexts([text], query)).toEqual([]);
});

test('truncates a long message around the match', async () => {
  const [excerpt] = await searchTexts(
    [`${'before '.repeat(99)}needle${' after'.repeat(99)}`],
    'needle',
  );

  expect(excerpt).toMatch(/^…(before ){3}«needle»( after){19}…$/);
});

test('orders results by the most recent conversation', async () => {
  expect(await searchTexts(['tea 1', 'tea 2'], 'tea')).toEqual(['«tea» 1', '«tea» 2']);
});

test('returns the latest matching message of a conversation', async () => {
  const { engine, chatId } = await launchChat();
  await sendText(engine, chatId, 'Tea');
  const { parentId } = await sendText(engine, chatId, 'More tea');
  await engine.conversations.updateConversation(chatId, { title: 'Tea time' });

  expect(await engine.conversations.searchConversations('tea')).toMatchObject([
    { messageId: parentId },
  ]);
});

test('returns the same matches when the hits exceed MAX_JOINED_HIT_COUNT', async () => {
  const { conversations, database } = await launchEngine();
  await database.transaction(async (session) => {
    await seedConversation(session, ['Coffee'], { title: 'Tea time', updatedAt: 100 });
    await seedConversation(session, ['Coffee'], { updatedAt: 101 });
    await seedConversation(session, ['Tea'], { updatedAt: 102, deletedAt: 1 });
    for (let index = 1; index <= 60; index += 1) {
      const fields = { title: 'Tea', updatedAt: 1 + (index % 3) };
      await seedConversation(session, ['Tea', 'More tea', 'Coffee'], fields);
    }
  });
  const expectedResults = await conversations.searchConversations('t');
  await database.transaction((session) =>
    seedConversation(session, Array(MAX_JOINED_HIT_COUNT).fill('Tea'), { updatedAt: 0 }),
  );

  const results = await conversations.searchConversations('t');

  expect(results).toHaveLength(50);
  expect(results).toEqual(expectedResults);
}, 60_000);

test('finds the current title only', async () => {
  const { engine, chatId } = await launchChat();
  const { conversations } = engine;
  await conversations.updateConversation(chatId, { title: 'Lisbon' });

  await conversations.updateConversation(chatId, { title: 'Porto' });

  expect(await conversations.searchConversations('lisbon')).toEqual([]);
  expect(await conversations.searchConversations('porto')).toMatchObject([{ messageId: null }]);
});

test('finds and highlights any text with that text as the query', async () => {
  const engine = await launchEngine();
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' })).map((text) => `${text} x`);

  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      const { chatId } = await engine.database.transaction((session) =>
        seedConversation(session, [text]),
      );
      const results = await engine.conversations.searchConversations(text);
      await engine.conversations.deleteConversations([chatId]);

      expect(results.map(formatExcerpt)).toEqual([expect.stringContaining('«')]);
    }),
    { seed: 20270110, numRuns: 150 },
  );
});
