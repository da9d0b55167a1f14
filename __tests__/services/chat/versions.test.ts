import { createCallEvent, createTextEvent, FINISH } from './support/fakeProvider';
import {
  createDocument,
  launchChat,
  openTranscript,
  readMessages,
  readTexts,
  sendText,
  waitForReply,
} from './support/launchEngine';
import { SMALL_MODEL } from './support/testModels';

/** Two turns, the first with a file, whose first question was then edited. */
async function editFirstQuestion() {
  const { engine, chatId } = await launchChat();
  engine.provider.queueReply(createTextEvent('File'), createCallEvent(), FINISH);
  const { parentId } = await sendText(engine, chatId, 'First', [createDocument('notes')]);
  const originalId = parentId ?? '';
  await sendText(engine, chatId, 'Second');
  const transcript = await openTranscript(engine, chatId);
  await waitForReply(await engine.chat.editMessage(originalId, 'Edited'));
  return {
    engine,
    chatId,
    originalId,
    transcript,
    getMessages: () => transcript.store.getState().messages,
  };
}

test('an edit replaces the visible turn and everything after it', async () => {
  const { originalId, getMessages } = await editFirstQuestion();

  expect(getMessages()).toMatchObject([
    { text: 'Edited', versionIds: [originalId, getMessages()[0]?.id] },
    { text: 'OK' },
  ]);
});

test('an edit sends the attachments of the original and none of the later turns', async () => {
  const { engine } = await editFirstQuestion();

  expect(engine.provider.requests[2]?.messages.slice(1)).toEqual([
    { role: 'user', text: '<document name="notes.txt">\nnotes\n</document>\n\nEdited' },
  ]);
});

test('selecting the earlier version restores its later turns and files', async () => {
  const { engine, originalId, getMessages } = await editFirstQuestion();

  await engine.conversations.selectVersion(originalId);

  expect(getMessages()).toMatchObject([
    { text: 'First' },
    { text: 'File', artifacts: [{ fileName: 'fruits.csv' }] },
    { text: 'Second' },
    { text: 'OK' },
  ]);
});

test('a new message follows the selected version', async () => {
  const { engine, chatId, originalId } = await editFirstQuestion();
  await engine.conversations.selectVersion(originalId);

  await sendText(engine, chatId, 'Third');

  expect(await readTexts(engine, chatId)).toEqual(['First', 'File', 'Second', 'OK', 'Third', 'OK']);
});

test('revealing a search result switches to its version', async () => {
  const { engine, transcript, getMessages } = await editFirstQuestion();
  const [result] = await engine.conversations.searchConversations('Second');

  await transcript.revealMessage(result?.messageId ?? '');

  expect(getMessages().map(({ text }) => text)).toEqual(['First', 'File', 'Second', 'OK']);
});

test('regenerating adds a version of the reply', async () => {
  const { engine, chatId } = await launchChat();
  const original = await sendText(engine, chatId, 'Hi');
  engine.provider.queueReply(createTextEvent('Hello'), FINISH);

  const reply = await waitForReply(await engine.chat.regenerateReply(original.id));

  expect(await readMessages(engine, chatId)).toMatchObject([
    { text: 'Hi' },
    { text: 'Hello', versionIds: [original.id, reply.id] },
  ]);
});

test('continuing extends the same reply and adds its tokens', async () => {
  const { engine, chatId } = await launchChat();
  const usage = { type: 'usage', outputTokens: 5 } as const;
  engine.provider.queueReply(createTextEvent('One'), usage, { type: 'finish', reason: 'length' });
  engine.provider.queueReply(createTextEvent(' two'), usage, FINISH);
  const { id } = await sendText(engine, chatId, 'Count');

  await waitForReply(await engine.chat.continueReply(id));

  expect(await readMessages(engine, chatId)).toMatchObject([
    { text: 'Count' },
    { id, text: 'One two', status: 'done', finishReason: 'stop', outputTokens: 10 },
  ]);
});

describe('continuing a reply that filled the context', () => {
  async function continueLongReply(earlierTexts: string[] = []) {
    const { engine, chatId } = await launchChat(SMALL_MODEL);
    for (const text of earlierTexts) await sendText(engine, chatId, text);
    const replyText = `${'word '.repeat(1200)}last`;
    engine.provider.queueReply(createTextEvent(replyText), { type: 'finish', reason: 'length' });
    const { id } = await sendText(engine, chatId, 'Write a story');
    const reply = await waitForReply(await engine.chat.continueReply(id));
    return { reply, request: engine.provider.requests.at(-1) };
  }

  test('sends the question and the end of the reply', async () => {
    const { request } = await continueLongReply();

    expect(request?.messages).toMatchObject([
      { role: 'system' },
      { role: 'user', text: 'Write a story' },
      { role: 'assistant', text: expect.stringMatching(/word last$/) },
      { role: 'user' },
    ]);
  });

  test('stores how many earlier messages it omitted', async () => {
    const { reply } = await continueLongReply(['word '.repeat(500)]);

    expect(reply.omittedMessageCount).toBe(2);
  });
});
