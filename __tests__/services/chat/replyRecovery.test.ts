import { waitUntil } from '../../support/waitUntil';
import { createTextEvent } from './support/fakeProvider';
import {
  launchChat,
  readMessages,
  readUsageEvents,
  relaunchAfterKill,
} from './support/launchEngine';

afterEach(() => jest.useRealTimers());

describe('after a kill', () => {
  async function killAfterOneSecond() {
    const { engine, chatId } = await launchChat();
    const stream = engine.provider.queueOpenStream();
    jest.useFakeTimers();
    await engine.chat.sendMessage(chatId, { text: 'Hi' });
    stream.writeEvents(...Array.from({ length: 200 }, () => createTextEvent('a ')));
    await jest.advanceTimersByTimeAsync(1000);
    const { requestId } = await waitUntil(() => engine.provider.requests[0]);
    return { engine: await relaunchAfterKill(engine), chatId, requestId };
  }

  test('the reply is stopped, with the text of up to a second earlier', async () => {
    const { engine, chatId } = await killAfterOneSecond();

    expect((await readMessages(engine, chatId))[1]).toMatchObject({
      status: 'stopped',
      text: 'a '.repeat(200),
    });
  });

  test("the reply's tokens are recorded once, under its request id", async () => {
    const { engine, requestId } = await killAfterOneSecond();

    const usageEvents = await readUsageEvents(await relaunchAfterKill(engine));

    expect(usageEvents).toMatchObject([{ id: requestId, outputTokens: 200 }]);
  });

  test('the recovered text is searchable', async () => {
    const { engine } = await killAfterOneSecond();

    expect(await engine.conversations.searchConversations('a')).toHaveLength(1);
  });
});
