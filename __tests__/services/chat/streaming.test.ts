import { SatchelError } from '@/types/SatchelError';

import { createTextEvent, FINISH } from './support/fakeProvider';
import {
  createConversation,
  launchChat,
  openTranscript,
  readMessages,
  readTexts,
  readUsageEvents,
  relaunchAfterKill,
  sendText,
  waitForActiveText,
  waitForReply,
} from './support/launchEngine';

/** Starts a reply that has streamed "Partial" and is still open. */
async function startStreaming() {
  const { engine, chatId } = await launchChat();
  const stream = engine.provider.queueOpenStream();
  const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });
  stream.writeEvents(createTextEvent('Partial'));
  await waitForActiveText(engine, chatId, 'Partial');
  return { engine, chatId, stream, result };
}

/** Streams 5,000 deltas, 4 every 20 ms of a fake clock, and counts the updates of the chat store. */
async function streamManyDeltas() {
  const { engine, chatId } = await launchChat();
  const stream = engine.provider.queueOpenStream();
  const deltas = Array.from({ length: 5000 }, (_, index) => `${index} `);
  const durationSeconds = 25;
  jest.useFakeTimers();
  const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });
  let updateCount = 0;
  engine.chat.store.subscribe(() => (updateCount += 1));

  for (let startIndex = 0; startIndex < deltas.length; startIndex += 4) {
    stream.writeEvents(...deltas.slice(startIndex, startIndex + 4).map(createTextEvent));
    await jest.advanceTimersByTimeAsync(20);
  }
  stream.endReply();

  const reply = await waitForReply(result);
  return { reply, deltas, updatesPerSecond: updateCount / durationSeconds };
}

afterEach(() => jest.useRealTimers());

describe('a streaming reply', () => {
  test('ends with the exact text of 5,000 deltas', async () => {
    const { reply, deltas } = await streamManyDeltas();

    expect(reply.text).toBe(deltas.join(''));
  });

  test('updates the store between 20 and 30 times a second', async () => {
    const { updatesPerSecond } = await streamManyDeltas();

    expect(updatesPerSecond).toBeGreaterThan(20);
    expect(updatesPerSecond).toBeLessThanOrEqual(30);
  });

  test('keeps the identity of earlier messages', async () => {
    const { engine, chatId } = await launchChat();
    await sendText(engine, chatId, 'First');
    const { store } = await openTranscript(engine, chatId);
    const [question, reply] = store.getState().messages;

    await sendText(engine, chatId, 'Second');

    expect(store.getState().messages).toHaveLength(4);
    expect(store.getState().messages[0]).toBe(question);
    expect(store.getState().messages[1]).toBe(reply);
  });

  test('is in the transcript before it leaves the active replies', async () => {
    const { engine, chatId, stream, result } = await startStreaming();
    const { store } = await openTranscript(engine, chatId);
    const statuses: unknown[] = [];
    engine.chat.store.subscribe(({ activeReplies }) => {
      if (!activeReplies[chatId]) statuses.push(store.getState().messages[1]?.status);
    });

    stream.endReply();
    await waitForReply(result);

    expect(statuses).toEqual(['done']);
  });

  test('measures the duration of its reasoning', async () => {
    const { engine, chatId } = await launchChat();
    const stream = engine.provider.queueOpenStream();
    jest.useFakeTimers();
    const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });

    for (const text of ['<think>a', '</think>4', '.']) {
      stream.writeEvents(createTextEvent(text));
      await jest.advanceTimersByTimeAsync(2000);
    }
    stream.endReply();

    expect((await waitForReply(result)).reasoningDurationMs).toBe(2000);
  });

  test('holds a wake lock until it ends', async () => {
    const { engine, stream, result } = await startStreaming();
    const lockCountWhileStreaming = engine.adapters.lifecycle.getWakeLockCount();

    stream.endReply();
    await waitForReply(result);

    expect([lockCountWhileStreaming, engine.adapters.lifecycle.getWakeLockCount()]).toEqual([1, 0]);
  });

  test('plays a haptic when it completes', async () => {
    const { engine, chatId } = await launchChat();

    await sendText(engine, chatId, 'Hi');

    expect(engine.adapters.device.haptics).toEqual(['completion']);
  });

  test('does not block another conversation', async () => {
    const { engine } = await startStreaming();

    const reply = await sendText(engine, await createConversation(engine), 'Hi');

    expect(reply.status).toBe('done');
  });
});

describe('stop', () => {
  test('keeps the partial text and discards late deltas', async () => {
    const { engine, chatId, stream } = await startStreaming();

    const stopPromise = engine.chat.stopReply(chatId);
    stream.writeEvents(...['1', '2', '3'].map(createTextEvent));
    await stopPromise;

    expect((await readMessages(engine, chatId))[1]).toMatchObject({
      status: 'stopped',
      text: 'Partial',
    });
  });

  test('completes without a timer or a provider event', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueOpenStream();
    jest.useFakeTimers();
    const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });

    await engine.chat.stopReply(chatId);

    expect((await waitForReply(result)).status).toBe('stopped');
    expect(engine.provider.signals[0]?.aborted).toBe(true);
  });

  test('accepts the next message before the stop has completed', async () => {
    const { engine, chatId } = await startStreaming();

    void engine.chat.stopReply(chatId);
    await sendText(engine, chatId, 'Next');

    expect(await readTexts(engine, chatId)).toEqual(['Hi', 'Partial', 'Next', 'OK']);
  });

  test('stores no fragment of a tag', async () => {
    const { engine, chatId, stream, result } = await startStreaming();
    stream.writeEvents(createTextEvent('.<tool_ca'));
    await waitForActiveText(engine, chatId, 'Partial.');

    await engine.chat.stopReply(chatId);

    expect((await waitForReply(result)).text).toBe('Partial.');
  });

  test('records an estimate of the tokens', async () => {
    const { engine, chatId } = await startStreaming();

    await engine.chat.stopReply(chatId);

    expect(await readUsageEvents(engine)).toMatchObject([{ outputTokens: 2 }]);
  });
});

describe('a failed reply', () => {
  test('keeps its partial text with the failure', async () => {
    const { stream, result } = await startStreaming();

    stream.writeEvents(new SatchelError('reply_timeout', 'idle timeout'));

    expect(await waitForReply(result)).toMatchObject({
      status: 'error',
      text: 'Partial',
      failure: { code: 'reply_timeout' },
    });
  });

  test('records no usage when it produced nothing', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(new SatchelError('server_unreachable', 'refused'));

    const reply = await sendText(engine, chatId, 'Hi');

    expect(reply.status).toBe('error');
    expect(await readUsageEvents(engine)).toEqual([]);
  });

  test.each([
    ['reply_only_reasoning', 'length'],
    ['reply_filtered', 'content_filter'],
    ['reply_empty', 'stop'],
  ] as const)('is %s when it ends with %s and no answer', async (code, reason) => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply({ type: 'reasoning', text: 'Hmm' }, { type: 'finish', reason });

    const reply = await sendText(engine, chatId, 'Hi');

    expect(reply).toMatchObject({ status: 'error', reasoning: 'Hmm', failure: { code } });
  });
});

describe('deleting the conversation', () => {
  async function deleteWhileStreaming() {
    const { engine, chatId, stream, result } = await startStreaming();
    await engine.conversations.deleteConversations([chatId]);
    stream.writeEvents(createTextEvent(' late'), FINISH);
    const reply = result.status === 'started' ? await result.completion : undefined;
    return { engine: await relaunchAfterKill(engine), reply };
  }

  test('resolves the completion to null', async () => {
    expect((await deleteWhileStreaming()).reply).toBeNull();
  });

  test('is not undone by later events', async () => {
    const { engine } = await deleteWhileStreaming();

    expect(engine.conversations.store.getState().conversations).toEqual([]);
    expect(await engine.conversations.searchConversations('Partial')).toEqual([]);
  });

  test('keeps the usage event', async () => {
    const { engine } = await deleteWhileStreaming();

    expect(await readUsageEvents(engine)).toMatchObject([{ synced: false, outputTokens: 2 }]);
  });
});
