import { AppError } from '@/types/AppError';

import { createTestAccount } from '../../support/accountFixtures';
import { createTextEvent, FINISH } from './support/fakeProvider';
import {
  attachImage,
  createConversation,
  createDocument,
  launchChat,
  launchEngine,
  listTitles,
  readMessages,
  readTexts,
  readUsageEvents,
  relaunchAfterKill,
  sendText,
  waitForReply,
} from './support/launchEngine';
import { IMAGE_CHAT_MODEL, SMALL_MODEL, TOOL_MODEL, VISION_MODEL } from './support/testModels';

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
    ['  Plan a\ntrip ', 'Plan a trip'],
    ['word '.repeat(30), `${'word '.repeat(12).trim()}…`],
    ['😀'.repeat(70), `${'😀'.repeat(60)}…`],
  ])('titles an untitled conversation (%#)', async (text, title) => {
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

describe('the request', () => {
  test('leaves out earlier reasoning', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createTextEvent('<think>secret</think>4'), FINISH);
    await sendText(engine, chatId, 'First');

    await sendText(engine, chatId, 'Second');

    const texts = engine.provider.requests[1]?.messages.slice(1).map(({ text }) => text);
    expect(texts).toEqual(['First', '4', 'Second']);
  });

  test("uses the conversation's preset and settings", async () => {
    const { engine, chatId } = await launchChat();
    const preset = await engine.presets.createPreset({ name: 'Poet', systemPrompt: 'Rhyme.' });
    const settings = { temperature: 0, maxOutputTokens: 256 };
    await engine.conversations.updateConversation(chatId, { presetId: preset.id, ...settings });

    await sendText(engine, chatId, 'Hi');

    expect(engine.provider.requests[0]).toMatchObject({
      ...settings,
      messages: [{ text: expect.stringMatching(/^Rhyme\./) }, { text: 'Hi' }],
    });
  });

  test('includes the text of an earlier document', async () => {
    const { engine, chatId } = await launchChat();
    await sendText(engine, chatId, 'Read this', [createDocument('Exam date: 14 May')]);

    await sendText(engine, chatId, 'When is it?');

    expect(engine.provider.requests[1]?.messages[1]?.text).toContain('Exam date: 14 May');
  });

  test('includes an image for a vision model', async () => {
    const { engine, chatId } = await launchChat(VISION_MODEL);

    await sendText(engine, chatId, '', [await attachImage(engine, 'jpeg')]);

    expect(engine.provider.requests[0]?.messages[1]).toMatchObject({
      images: [{ mimeType: 'image/jpeg', base64: btoa('jpeg') }],
    });
  });

  test('skips an earlier image whose file is gone', async () => {
    const { engine, chatId } = await launchChat(VISION_MODEL);
    await sendText(engine, chatId, 'Look', [await attachImage(engine)]);
    await engine.adapters.files.deletePath('attachments');

    await sendText(engine, chatId, 'Again');

    expect(engine.provider.requests[1]?.messages[1]).toEqual({ role: 'user', text: 'Look' });
  });

  test('stores on the reply how many messages it omitted', async () => {
    const { engine, chatId } = await launchChat(SMALL_MODEL);
    await sendText(engine, chatId, 'x'.repeat(3000));

    const reply = await sendText(engine, chatId, 'y'.repeat(3000));

    expect(reply.omittedMessageCount).toBe(2);
  });
});

describe('a prompt that the provider finds too long', () => {
  const TOO_LONG = new AppError('reply_prompt_too_long', 'context_length_exceeded');

  test('is sent again without its older turns', async () => {
    const { engine, chatId } = await launchChat();
    for (const text of ['First', 'Second']) await sendText(engine, chatId, text);
    engine.provider.queueReply(TOO_LONG);

    const reply = await sendText(engine, chatId, 'Third');

    const texts = engine.provider.requests[3]?.messages.slice(1).map(({ text }) => text);
    expect(texts).toEqual(['Second', 'OK', 'Third']);
    expect(reply).toMatchObject({ status: 'done', omittedMessageCount: 2 });
  });

  test('fails instead of dropping the turn that it continues', async () => {
    const { engine, chatId } = await launchChat();
    const { id } = await sendText(engine, chatId, 'Hi');
    engine.provider.queueReply(TOO_LONG);

    const reply = await waitForReply(await engine.chat.continueReply(id));

    expect(reply).toMatchObject({ text: 'OK', failure: { code: 'reply_prompt_too_long' } });
  });

  test('fails when only the last turn is left', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(TOO_LONG);

    expect((await sendText(engine, chatId, 'Hi')).failure?.code).toBe('reply_prompt_too_long');
  });
});

describe('a blocked message', () => {
  test('is neither saved nor sent when the model is unavailable', async () => {
    const { engine, chatId } = await launchChat();
    engine.models.getAvailability = () => ({ isAvailable: false, reason: 'needs_tokens' });

    const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });

    expect(result).toEqual({
      status: 'blocked',
      reason: { type: 'unavailable', reason: 'needs_tokens' },
    });
    expect(engine.provider.requests).toEqual([]);
    expect(await readTexts(engine, chatId)).toEqual([]);
  });

  test('keeps its draft when it is too long', async () => {
    const { engine, chatId } = await launchChat(SMALL_MODEL);
    const text = 'word '.repeat(3000);
    engine.conversations.saveDraft(chatId, text);

    const result = await engine.chat.sendMessage(chatId, { text });

    expect(result).toMatchObject({ reason: { failure: { code: 'message_too_long' } } });
    expect(engine.conversations.getDraft(chatId)).toBe(text);
  });

  test('asks for a model when the conversation has none', async () => {
    const engine = await launchEngine();
    engine.models.getDefaultModel = () => undefined;

    const result = await engine.chat.sendMessage(await createConversation(engine), { text: 'Hi' });

    expect(result).toMatchObject({ reason: { type: 'noModel' } });
  });

  test('waits for the OpenRouter notice to be accepted', async () => {
    const { engine, chatId } = await launchChat(IMAGE_CHAT_MODEL);
    engine.preferences.setState({ hasAcceptedOpenRouterNotice: false });

    const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });

    expect(result).toMatchObject({ reason: { type: 'openRouterNotice' } });
  });

  test('reports an image for a model without vision', async () => {
    const { engine, chatId } = await launchChat();
    const attachments = [await attachImage(engine)];

    const result = await engine.chat.sendMessage(chatId, { text: 'Hi', attachments });

    expect(result).toMatchObject({ reason: { failure: { code: 'vision_required' } } });
  });

  test('reports whitespace as empty', async () => {
    const { engine, chatId } = await launchChat();

    const result = await engine.chat.sendMessage(chatId, { text: ' \n' });

    expect(result).toMatchObject({ reason: { failure: { code: 'message_empty' } } });
  });

  test('is the second of two simultaneous sends', async () => {
    const { engine, chatId } = await launchChat();

    const results = await Promise.all([
      engine.chat.sendMessage(chatId, { text: 'Hi' }),
      engine.chat.sendMessage(chatId, { text: 'Hi' }),
    ]);

    expect(results).toMatchObject([
      { status: 'started' },
      { reason: { failure: { code: 'reply_in_progress' } } },
    ]);
  });
});
