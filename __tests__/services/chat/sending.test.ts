import { createTestAccount } from '../../support/accountFixtures';
import { createTextEvent, FINISH } from './support/fakeProvider';
import {
  launchChat,
  listTitles,
  readMessages,
  readTexts,
  readUsageEvents,
  relaunchAfterKill,
  sendText,
} from './support/launchEngine';
import { TOOL_MODEL } from './support/testModels';

afterEach(() => jest.restoreAllMocks());

describe('a sent message', () => {
  test('is stored with its reply', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createTextEvent('4'), { type: 'usage', outputTokens: 7 }, FINISH);

    await sendText(engine, chatId, 'What is 2+2?');

    expect(await readMessages(engine, chatId)).toMatchObject([
      { seq: 1, role: 'user', text: 'What is 2+2?', status: 'done' },
      { seq: 2, role: 'assistant', text: '4', status: 'done', outputTokens: 7, artifacts: [] },
    ]);
  });

  test('keeps its order when the clock moves backwards', async () => {
    const { engine, chatId } = await launchChat();
    const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

    for (const [index, text] of texts.entries()) {
      jest.spyOn(Date, 'now').mockReturnValue(1e12 - index * 60_000);
      await sendText(engine, chatId, text);
    }

    const storedTexts = await readTexts(await relaunchAfterKill(engine), chatId);
    expect(storedTexts).toEqual(texts.flatMap((text) => [text, 'OK']));
  });

  test('keeps the text after a null character', async () => {
    const { engine, chatId } = await launchChat();

    await sendText(engine, chatId, "a\0'); DROP TABLE messages; --");

    expect((await readTexts(engine, chatId))[0]).toBe("a\uFFFD'); DROP TABLE messages; --");
  });

  test.each([
    ['collapsed whitespace', '  Plan a\ntrip ', 'Plan a trip'],
    ['a long text, truncated between words', 'word '.repeat(30), `${'word '.repeat(12).trim()}…`],
    ['a long word, truncated between code points', '😀'.repeat(70), `${'😀'.repeat(60)}…`],
  ])('titles an untitled conversation with %s', async (_name, text, title) => {
    const { engine, chatId } = await launchChat();

    await sendText(engine, chatId, text);
    await sendText(engine, chatId, 'Second');

    expect(listTitles(engine)).toEqual([title]);
  });

  test('records a usage event with the id of its request and the current account', async () => {
    const { engine, chatId } = await launchChat();
    const account = createTestAccount();
    engine.account.store.setState({ status: 'signedIn', account });
    engine.provider.queueReply(createTextEvent('4'), { type: 'usage', outputTokens: 7 }, FINISH);

    await sendText(engine, chatId, 'Hi');

    const id = engine.provider.requests[0]?.requestId;
    expect(await readUsageEvents(engine)).toMatchObject([
      { id, accountId: account.id, modelId: TOOL_MODEL.id, outputTokens: 7, synced: false },
    ]);
  });
});
