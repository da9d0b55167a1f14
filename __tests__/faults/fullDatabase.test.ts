import { sql } from 'drizzle-orm';

import { createTextEvent, FINISH } from '../services/chat/support/fakeProvider';
import {
  launchChat,
  readMessages,
  readTexts,
  readUsageEvents,
  relaunchAfterKill,
  waitForReply,
  type Engine,
} from '../services/chat/support/launchEngine';

const LONG_TEXT = 'word '.repeat(10_000);

/** SQLite then fails every write that needs a new page, exactly as it does on a full disk. */
async function setDiskFull({ database }: Engine, isFull: boolean): Promise<void> {
  const pageCount = isFull ? 1 : 1_000_000;
  await database.read((session) => session.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`)));
}

async function fillDiskDuringReply() {
  const { engine, chatId } = await launchChat();
  const stream = engine.provider.queueOpenStream();
  const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });
  await setDiskFull(engine, true);
  stream.writeEvents(createTextEvent(LONG_TEXT), FINISH);
  stream.endReply();
  await waitForReply(result);
  return { engine, chatId };
}

test('a message that cannot be saved is blocked and not sent', async () => {
  const { engine, chatId } = await launchChat();
  await setDiskFull(engine, true);

  const result = await engine.chat.sendMessage(chatId, { text: LONG_TEXT });

  expect(result).toMatchObject({ status: 'blocked', reason: { failure: { code: 'disk_full' } } });
  expect(engine.provider.requests).toEqual([]);
  expect(await readTexts(engine, chatId)).toEqual([]);
});

test('a reply that cannot be saved stays visible with the cause', async () => {
  const { engine, chatId } = await fillDiskDuringReply();

  expect((await readMessages(engine, chatId))[1]).toMatchObject({
    text: LONG_TEXT,
    status: 'error',
    failure: { code: 'disk_full' },
  });
});

test('the reply and its usage are saved once there is space', async () => {
  jest.useFakeTimers();
  const { engine, chatId } = await fillDiskDuringReply();

  await setDiskFull(engine, false);
  await jest.advanceTimersByTimeAsync(5000);

  const relaunchedEngine = await relaunchAfterKill(engine);
  jest.useRealTimers();
  expect(await readTexts(relaunchedEngine, chatId)).toEqual(['Hi', LONG_TEXT]);
  expect(await readUsageEvents(relaunchedEngine)).toHaveLength(1);
});
